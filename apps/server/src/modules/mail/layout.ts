import type { Locale } from '@center/core/contracts';
import escapeHtml from 'escape-html';

import type { Mail } from '../../gateways/mail';

interface Letter {
  to: string;
  locale: Locale;
  subject: string;
  body: string;
  code?: string;
  link: { label: string; url: string };
  footer: string;
}

const STYLES = {
  page: 'margin:0;padding:24px 16px;background:#E2E2EF;color:#111827;font:16px/1.5 Inter,Arial,sans-serif',
  card: 'max-width:440px;margin:auto;padding:24px;border-radius:24px;background:#fff',
  center: 'margin:0;color:#0F766E;font-size:18px',
  code: 'font-size:32px;font-weight:700;letter-spacing:6px',
  button:
    'display:inline-block;padding:12px 24px;border-radius:16px;background:#0F766E;color:#fff;font-weight:700;text-decoration:none',
  footer: 'margin-bottom:0;color:#4B5563;font-size:13px',
};

const asHtml = (text: string): string => escapeHtml(text).replaceAll('\n', '<br>');

/** The same letter as plain text and as HTML. */
export function layOut(centerName: string, letter: Letter): Mail {
  const { to, locale, subject, body, code, link, footer } = letter;
  const paragraphs = [body, code, `${link.label}: ${link.url}`, footer, centerName];
  return {
    to,
    subject,
    text: paragraphs.filter(Boolean).join('\n\n'),
    html: `<!doctype html>
<html lang="${locale}">
<body style="${STYLES.page}">
<div style="${STYLES.card}">
<h1 style="${STYLES.center}">${asHtml(centerName)}</h1>
<p>${asHtml(body)}</p>
${code ? `<p style="${STYLES.code}">${code}</p>` : ''}
<p><a href="${escapeHtml(link.url)}" style="${STYLES.button}">${asHtml(link.label)}</a></p>
<p style="${STYLES.footer}">${asHtml(footer)}</p>
</div>
</body>
</html>`,
  };
}

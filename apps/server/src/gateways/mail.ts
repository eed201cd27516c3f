import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

// Nodemailer's own limits run to minutes, longer than a sign-in code is worth waiting for.
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, ...TIMEOUTS }, { from });
  return async ({ to, ...content }) => {
    // As a plain string, an address with a comma in it would be read as several.
    await transport.sendMail({ ...content, to: { name: '', address: to } });
  };
}

/** The demo's mailer. */
export const printMail: Mailer = async ({ to, subject, text }) => {
  console.log(`\nMail to ${to}: ${subject}\n${text.replace(/^(?=.)/gm, '  ')}\n`);
};

/** The mail server says that this address will never take it, so trying again is pointless. */
export function isRecipientRefused(
  error: Error & { command?: string; responseCode?: number },
): boolean {
  return error.command === 'RCPT TO' && (error.responseCode ?? 0) >= 500;
}

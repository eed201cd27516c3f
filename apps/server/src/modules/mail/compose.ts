import { MINUTE, toIso } from '@center/core';
import { renderNotice } from '@center/core/language';
import { and, eq, gt } from 'drizzle-orm';

import type { Context } from '../../context';
import { notifications, profiles, signInCodes } from '../../db/schema';
import type { Mail } from '../../gateways/mail';
import { CODE_LIFETIME_MS } from '../auth/codes';
import { layOut } from './layout';
import type { MailOrder } from './outbox';
import { MAIL_TEXTS } from './texts';

/** Null when there is nothing left to say: the row is gone, expired or muted. */
type Composer = (ctx: Context, id: string) => Promise<Mail | null>;

const TARGET_PATHS = { session: 'classes', post: 'posts', purchase: 'receipts' };

const composeSignIn: Composer = async ({ db, clock, secrets, center, publicUrl }, id) => {
  const [pending] = await db
    .select()
    .from(signInCodes)
    .where(and(eq(signInCodes.id, id), gt(signInCodes.expires_at, toIso(clock.now()))));
  if (!pending) return null;
  const texts = MAIL_TEXTS[pending.locale];
  const code = secrets.signInCode(id);
  // In the fragment, the token reaches no server log, and a mail scanner's visit cannot spend it.
  const url = `${publicUrl}/app/sign-in#token=${secrets.seal('link', id)}`;
  return layOut(center.name, {
    to: pending.email,
    locale: pending.locale,
    subject: texts.codeSubject(code, center.name),
    body: texts.codeIntro,
    code,
    link: { label: texts.signIn, url },
    footer: texts.codeFooter(CODE_LIFETIME_MS / MINUTE),
  });
};

const composeNotification: Composer = async ({ db, center, publicUrl }, id) => {
  const [row] = await db
    .select({
      item: notifications,
      to: profiles.email,
      locale: profiles.locale,
      muted: profiles.muted_categories,
    })
    .from(notifications)
    .innerJoin(profiles, eq(profiles.id, notifications.profile_id))
    .where(eq(notifications.id, id));
  if (!row || row.muted.includes(row.item.category)) return null;
  const { item, to, locale } = row;
  const texts = MAIL_TEXTS[locale];
  const { title, body } = renderNotice(item.notice, locale, center.time_zone);
  const path = item.target_type
    ? `${TARGET_PATHS[item.target_type]}/${item.target_id}`
    : 'notifications';
  return layOut(center.name, {
    to,
    locale,
    subject: title,
    body,
    link: { label: texts.open, url: `${publicUrl}/app/${path}` },
    footer: texts.noticeFooter,
  });
};

export const COMPOSERS: Record<MailOrder['kind'], Composer> = {
  sign_in: composeSignIn,
  notification: composeNotification,
};

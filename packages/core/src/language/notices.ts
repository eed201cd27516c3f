import type { Notice } from '../contracts/notifications';
import { formatsFor } from './formats';
import { type Locale, localName } from './locale';
import { NOTICE_TEXTS, type WordingKey } from './noticeTexts';

export interface NoticeText {
  title: string;
  body: string;
}

type SystemNotice = Exclude<Notice, { key: 'announcement' }>;

function wordingKey(notice: SystemNotice): WordingKey {
  switch (notice.key) {
    case 'added_by_staff':
      return notice.waitlisted ? 'added_to_waitlist' : 'added';
    case 'class_changed':
      return notice.previous_starts_at ? 'class_moved' : 'class_changed';
    case 'booking_dropped':
      return `dropped_${notice.cause}`;
    default:
      return notice.key;
  }
}

function valuesOf(notice: SystemNotice, locale: Locale, zone: string): Record<string, string> {
  if (notice.key === 'refunded') return { name: localName(notice.product, locale) };
  if (!('starts_at' in notice)) return {};

  const { day, time } = formatsFor(locale, zone);
  const values = {
    name: localName(notice.discipline, locale),
    day: day(notice.starts_at),
    time: time(notice.starts_at),
  };
  if (notice.key === 'class_cancelled') return { ...values, reason: notice.reason };
  if (notice.key !== 'class_changed') return values;

  const { coach_name: coach, room } = notice;
  const before = notice.previous_starts_at ?? notice.starts_at;
  return { ...values, coach, room, oldDay: day(before), oldTime: time(before) };
}

/** A notification in the reader's language. What staff typed stays as typed. */
export function renderNotice(notice: Notice, locale: Locale, zone: string): NoticeText {
  if (notice.key === 'announcement') return { title: notice.title, body: notice.body };

  const values = valuesOf(notice, locale, zone);
  const fill = (text: string): string =>
    text.replace(/{(\w+)}/g, (hole, name: string) => values[name] ?? hole);
  const [title, body] = NOTICE_TEXTS[locale][wordingKey(notice)];
  return { title: fill(title), body: fill(body) };
}

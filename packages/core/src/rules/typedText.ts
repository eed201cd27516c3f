import { DateTime } from 'luxon';

import type { LocalDate } from './time';

const DATE_FORMATS = ['d/M/yyyy', 'yyyy/M/d', 'ddMMyyyy'];

/** Reads `5/3/1990`, `05-03-1990`, `5.3.1990`, `05031990` and `1990-03-05`: day first. */
export function parseTypedDate(text: string): LocalDate | null {
  const slashed = text.trim().replace(/[\s./-]+/g, '/');
  for (const format of DATE_FORMATS) {
    const date = DateTime.fromFormat(slashed, format, { zone: 'utc', locale: 'en' }).toISODate();
    if (date) return date;
  }
  return null;
}

const TIME = /^(\d{1,2}?)[:.,'’h]?([0-5]\d)?h?(?:([ap])\.?m\.?)?$/;

/** `HH:mm` from `19:30`, `19.30`, `1930`, `19h` or `7:30 pm`. */
export function parseTypedTime(text: string): string | null {
  const squeezed = text
    .toLowerCase()
    .replace(/(\d)\s+(?=\d)/, '$1:')
    .replace(/\s/g, '');
  const [, hours, minutes = '00', half] = TIME.exec(squeezed) ?? [];
  if (!hours || Number(hours) > (half ? 12 : 23)) return null;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** Drops the spaces, dots, hyphens and brackets that people put in a number; `00` becomes `+`. */
export function parseTypedPhone(text: string): string | null {
  const phone = text.replace(/[\s().-]/g, '').replace(/^00/, '+');
  return /^\+?\d{6,15}$/.test(phone) ? phone : null;
}

const PRICE = /^(\d+|[1-9]\d{0,2}(?:[.,]\d{3})+)(?:[.,'’](\d{1,2}))?$/;

/** Cents from `49,90`, `49.90 €`, `49'9` or `1.200`: three digits after a mark are thousands. */
export function parseTypedPrice(text: string): number | null {
  const [, euros, cents = ''] = PRICE.exec(text.replace(/\s|€|eur(os?)?/gi, '')) ?? [];
  return euros ? Number(euros.replace(/\D/g, '') + cents.padEnd(2, '0')) : null;
}

/** Lower case without accents or the Catalan middle dot, so "marcelli" finds "Marcel·lí". */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f·]/g, '')
    .toLowerCase();
}

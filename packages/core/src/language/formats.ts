import { localDate, localTime, type LocalDate } from '../rules/time';
import type { Locale } from './locale';

/** Epoch milliseconds, an ISO instant, or a local date such as '2027-04-06'. */
export type Moment = number | string;

export interface Formats {
  /** dimarts, 6 d’abril */
  day(moment: Moment): string;
  /** dt., 6 d’abr. */
  shortDay(moment: Moment): string;
  /** dimarts */
  weekday(moment: Moment): string;
  /** dt. */
  shortWeekday(moment: Moment): string;
  /** 6 d’abril del 2027 */
  date(moment: Moment): string;
  /** 6 d’abr. */
  shortDate(moment: Moment): string;
  /** abril del 2027 */
  month(moment: Moment): string;
  /** 19:00 */
  time(moment: Moment): string;
  /** 19:00 – 20:30, never split across lines */
  timeRange(start: Moment, end: Moment): string;
  /** 5 – 11 d’abril, or 29 de març – 4 d’abr. */
  dayRange(first: Moment, last: Moment): string;
  /** 6 d’abr. – 5 de maig del 2027, or one date when both are the same day */
  dateRange(first: Moment, last: Moment): string;
  /** 49,90 € */
  price(cents: number): string;
}

export const LOCALE_TAGS: Record<Locale, string> = { es: 'es-ES', ca: 'ca-ES', en: 'en-GB' };

/** No-break spaces alone would still let a line end at the dash, so a word joiner follows it. */
const UNBROKEN_DASH = '\u00a0–\u2060\u00a0';

/** The date at the center. */
export function dateOf(moment: Moment, zone: string): LocalDate {
  return typeof moment === 'string' && moment.length === 10 ? moment : localDate(moment, zone);
}

/** Intl is slow to build and to use, so each formatter is made when needed and asked once per date. */
function dateFormat(
  locale: Locale,
  zone: string,
  options: Intl.DateTimeFormatOptions,
): (moment: Moment) => string {
  let formatter: Intl.DateTimeFormat | undefined;
  const byDate: Record<LocalDate, string> = {};
  return (moment) => {
    const date = dateOf(moment, zone);
    // A local date parses as midnight UTC, and reading it in UTC gives that same day back.
    formatter ??= new Intl.DateTimeFormat(LOCALE_TAGS[locale], { ...options, timeZone: 'UTC' });
    return (byDate[date] ??= formatter.format(new Date(date)));
  };
}

// Ranges are joined by hand because Hermes has no formatRange.
function createFormats(locale: Locale, zone: string): Formats {
  const format = dateFormat.bind(null, locale, zone);
  const dayNumber = format({ day: 'numeric' });
  const dayAndMonth = format({ day: 'numeric', month: 'long' });
  const shortDate = format({ day: 'numeric', month: 'short' });
  const mediumDate = format({ day: 'numeric', month: 'short', year: 'numeric' });
  const date = format({ day: 'numeric', month: 'long', year: 'numeric' });
  const month = format({ month: 'long', year: 'numeric' });
  const year = format({ year: 'numeric' });
  const time = (moment: Moment): string => localTime(moment, zone);
  const euros = new Intl.NumberFormat(LOCALE_TAGS[locale], { style: 'currency', currency: 'EUR' });

  return {
    day: format({ weekday: 'long', day: 'numeric', month: 'long' }),
    shortDay: format({ weekday: 'short', day: 'numeric', month: 'short' }),
    weekday: format({ weekday: 'long' }),
    shortWeekday: format({ weekday: 'short' }),
    date,
    shortDate,
    month,
    time,
    timeRange: (start, end) => `${time(start)}${UNBROKEN_DASH}${time(end)}`,
    dayRange: (first, last) =>
      month(first) === month(last)
        ? `${dayNumber(first)} – ${dayAndMonth(last)}`
        : `${shortDate(first)} – ${shortDate(last)}`,
    dateRange: (first, last) => {
      if (date(first) === date(last)) return date(first);
      const start = year(first) === year(last) ? shortDate(first) : mediumDate(first);
      return `${start} – ${mediumDate(last)}`;
    },
    price: (cents) => euros.format(cents / 100),
  };
}

const made: Record<string, Formats> = {};

/** Dates, times and prices in one language, on the clock of one zone. */
export function formatsFor(locale: Locale, zone: string): Formats {
  return (made[`${locale} ${zone}`] ??= createFormats(locale, zone));
}

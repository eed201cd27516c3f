import { DateTime, IANAZone } from 'luxon';

/** Epoch milliseconds, or an ISO 8601 instant as the API sends it. */
export type Instant = number | string;
/** A calendar date in the center's zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const DAYS_KEPT = 10_000;

/** Asking Intl for an offset is slow, above all on Hermes, and on most days it does not change. */
class RememberingZone extends IANAZone {
  private readonly byDay = new Map<number, number>();

  override offset(at: number): number {
    const day = Math.floor(at / DAY);
    const offset = this.offsetAsDayBegins(day);
    return offset === this.offsetAsDayBegins(day + 1) ? offset : super.offset(at);
  }

  private offsetAsDayBegins(day: number): number {
    if (this.byDay.size > DAYS_KEPT) this.byDay.clear();
    const offset = this.byDay.get(day) ?? super.offset(day * DAY);
    this.byDay.set(day, offset);
    return offset;
  }
}

const zones = new Map<string, RememberingZone>();

function zoneNamed(name: string): RememberingZone {
  const zone = zones.get(name) ?? new RememberingZone(name);
  zones.set(name, zone);
  return zone;
}

export function toMillis(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

export function toIso(instant: Instant): string {
  return new Date(instant).toISOString();
}

/** The instant at which clocks in UTC read what the center's read at `instant`. */
function wallClock(instant: Instant, zone: string): number {
  const at = toMillis(instant);
  return at + zoneNamed(zone).offset(at) * MINUTE;
}

export function localDate(instant: Instant, zone: string): LocalDate {
  return toIso(wallClock(instant, zone)).slice(0, 10);
}

/** Minutes since the center's clocks read 00:00. */
export function minuteOfDay(instant: Instant, zone: string): number {
  return Math.floor((wallClock(instant, zone) % DAY) / MINUTE);
}

/** The center's wall time, as `HH:mm`. */
export function localTime(instant: Instant, zone: string): string {
  return toIso(wallClock(instant, zone)).slice(11, 16);
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return toIso(Date.parse(date) + days * DAY).slice(0, 10);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** The Monday of the date's week. */
export function weekStart(date: LocalDate): LocalDate {
  return addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
}

export function weekDates(date: LocalDate): LocalDate[] {
  const monday = weekStart(date);
  return Array.from({ length: 7 }, (_, index) => addDays(monday, index));
}

export function startOfDay(date: LocalDate, zone: string): number {
  return DateTime.fromISO(date, { zone: zoneNamed(zone) }).toMillis();
}

/** The day's last millisecond. */
export function endOfDay(date: LocalDate, zone: string): number {
  return startOfDay(addDays(date, 1), zone) - 1;
}

/** When the center's clocks read `HH:mm` on that date, or null if they skip it that spring. */
export function atWallTime(date: LocalDate, time: string, zone: string): number | null {
  const at = DateTime.fromISO(`${date}T${time}`, { zone: zoneNamed(zone) }).toMillis();
  return localTime(at, zone) === time.slice(0, 5) ? at : null;
}

/** The same wall time some calendar days later, or earlier if `days` is negative. */
export function shiftDays(instant: Instant, days: number, zone: string): number {
  return DateTime.fromMillis(toMillis(instant), { zone: zoneNamed(zone) })
    .plus({ days })
    .toMillis();
}

/** `count` weekly starts at the wall time of `first`, after `skipped` weeks; null if one does not exist. */
export function weeklyStarts(
  first: Instant,
  count: number,
  zone: string,
  skipped = 0,
): number[] | null {
  const starts = Array.from({ length: count }, (_, week) =>
    shiftDays(first, 7 * (skipped + week), zone),
  );
  return starts.every((start) => localTime(start, zone) === localTime(first, zone)) ? starts : null;
}

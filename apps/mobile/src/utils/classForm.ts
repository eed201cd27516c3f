import { addDays, atWallTime, HOUR, localDate, localTime, type LocalDate } from '@center/core';
import type { ClassSession } from '@center/core/contracts';
import { newClassInput } from '@center/core/contracts/timetable';
import { z } from 'zod';

const { shape } = newClassInput;
const filled = z.string().min(1);

/** The server's schema, with numbers as they are typed and the start as the pickers give it. */
export const classFormSchema = newClassInput.omit({ starts_at: true }).extend({
  discipline_id: filled,
  day: filled,
  time: filled,
  duration_min: z.string().transform(Number).pipe(shape.duration_min),
  capacity: z.string().transform(Number).pipe(shape.capacity),
  repeat_weeks: shape.repeat_weeks.unwrap(),
});

export type ClassFormValues = z.input<typeof classFormSchema>;
export type ClassDraft = z.output<typeof classFormSchema>;
type ClassStart = Pick<ClassDraft, 'day' | 'time' | 'repeat_weeks'>;

export type StartProblem = { kind: 'in_the_past' } | { kind: 'skipped'; day: LocalDate };

/** A new class, at the next full hour of the day that staff were looking at. */
export function blankClass(day: string | undefined, now: number, zone: string): ClassFormValues {
  const soon = now + HOUR;
  const today = localDate(soon, zone);
  const isLaterDay = day !== undefined && z.iso.date().safeParse(day).success && day > today;
  return {
    discipline_id: '',
    day: isLaterDay ? day : today,
    time: `${localTime(soon, zone).slice(0, 2)}:00`,
    duration_min: '60',
    repeat_weeks: 1,
    coach_name: '',
    room: '',
    capacity: '20',
    level: 'all',
    description: '',
  };
}

export function valuesOfClass(session: ClassSession, zone: string): ClassFormValues {
  const { discipline_id, coach_name, room, level, starts_at } = session;
  return {
    discipline_id,
    coach_name,
    room,
    level,
    day: localDate(starts_at, zone),
    time: localTime(starts_at, zone),
    duration_min: String(session.duration_min),
    repeat_weeks: 1,
    capacity: String(session.capacity),
    description: session.description ?? '',
  };
}

export function weeklyDays({ day, repeat_weeks }: ClassStart): LocalDate[] {
  return Array.from({ length: repeat_weeks }, (_, week) => addDays(day, 7 * week));
}

export function startProblem(start: ClassStart, now: number, zone: string): StartProblem | null {
  const skipped = weeklyDays(start).find((day) => atWallTime(day, start.time, zone) === null);
  if (skipped) return { kind: 'skipped', day: skipped };
  const isPast = `${start.day}T${start.time}` <= `${localDate(now, zone)}T${localTime(now, zone)}`;
  return isPast ? { kind: 'in_the_past' } : null;
}

/** The start goes as a wall time, which the server reads in the center's zone. */
export function requestOf({ day, time, ...fields }: ClassDraft): z.output<typeof newClassInput> {
  return { ...fields, starts_at: `${day}T${time}:00` };
}

/** Only what differs, so that saving undoes nothing that a colleague changed meanwhile. */
export function changesBetween(
  before: ClassFormValues,
  after: ClassDraft,
): Partial<z.output<typeof newClassInput>> {
  const original: Record<string, unknown> = requestOf(classFormSchema.parse(before));
  return Object.fromEntries(
    Object.entries(requestOf(after)).filter(([field, value]) => value !== original[field]),
  );
}

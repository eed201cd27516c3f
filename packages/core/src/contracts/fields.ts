import { z } from 'zod';

import { LOCALES } from '../language/locale';
import { parseTypedDate } from '../rules/typedText';
import type { ValidationKey } from './refusals';

export function problem(key: ValidationKey): { error: string } {
  return { error: key };
}

// What the server sends is described, not checked again.
export const id = z.string().meta({ format: 'uuid' });
export const instant = z.string().meta({ format: 'date-time' });
export const date = z.string().meta({ format: 'date' });

export const localeSchema = z.enum(LOCALES);
export type { Locale } from '../language/locale';

export const localizedNameSchema = z.object({
  name_es: z.string(),
  name_ca: z.string(),
  name_en: z.string(),
});
export type LocalizedName = z.infer<typeof localizedNameSchema>;

/** All that one member is told about another. */
export const faceSchema = z.object({
  display_name: z.string().nullable(),
  avatar_url: z.string().nullable(),
});
export type Face = z.infer<typeof faceSchema>;

export const idInput = z.guid().toLowerCase();
export const idParams = z.object({ id: idInput });

/** A request sent again with the same id gets the first one's answer, and does nothing twice. */
export const request_id = idInput.optional();

/** PostgreSQL stores neither NUL nor half a surrogate pair. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Characters as people and PostgreSQL count them: an emoji is one. */
function characters(value: string): number {
  return [...value].length;
}

export function textOrEmpty(max: number, tooLong: ValidationKey = 'too_long'): z.ZodString {
  return z
    .string(problem('required'))
    .trim()
    .refine((value) => characters(value) <= max, problem(tooLong))
    .refine((value) => !UNSTORABLE.test(value), problem('invalid_text'))
    .meta({ maxLength: max });
}

export function text(max: number): z.ZodString {
  return textOrEmpty(max).min(1, problem('required'));
}

/** A field that may be cleared: blank and null both mean none. */
export function clearable<T>(schema: z.ZodType<T, string>): z.ZodType<T | null, string | null> {
  const blankToNull = z
    .string()
    .nullable()
    .transform((value) => value?.trim() || null);
  return blankToNull.pipe(schema.nullable());
}

export function wholeNumber(min: number, max: number, key: ValidationKey): z.ZodInt {
  return z.int(problem(key)).min(min, problem(key)).max(max, problem(key));
}

/** Text that `parse` turns into its one clean spelling, or refuses with null. */
export function typed(
  parse: (value: string) => string | null,
  key: ValidationKey,
): z.ZodType<string, string> {
  return z
    .string(problem(key))
    .max(60, problem(key))
    .transform(parse)
    .pipe(z.string(problem(key)));
}

export const displayNameInput = textOrEmpty(40, 'name_length')
  .overwrite((name) => name.replace(/\s+/g, ' '))
  .refine((name) => characters(name) >= 2, problem('name_length'));

export const emailInput = z
  .string(problem('invalid_email'))
  .trim()
  .toLowerCase()
  .max(254, problem('invalid_email'))
  .pipe(z.email(problem('invalid_email')));

function isInRange(isoDate: string): boolean {
  return isoDate >= '1900' && isoDate < '2200';
}

export const dateInput = typed(parseTypedDate, 'invalid_date').refine(
  isInRange,
  problem('invalid_date'),
);

/** An instant, or without an offset a wall time at the center. */
export const dateTimeInput = z
  .union([
    z.iso.datetime({ offset: true, local: true }),
    z.iso.datetime({ offset: true, precision: -1 }),
  ])
  .refine(isInRange, problem('invalid_date'));

export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(50),
});
export type PageQuery = z.output<typeof pageQuery>;

export function listOf<T extends z.ZodType>(item: T): z.ZodObject<{ items: z.ZodArray<T> }> {
  return z.object({ items: z.array(item) });
}

export function pageOf<T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; next_cursor: z.ZodOptional<z.ZodString> }> {
  return listOf(item).extend({ next_cursor: z.string().optional() });
}

export interface Page<T> {
  items: T[];
  next_cursor?: string;
}

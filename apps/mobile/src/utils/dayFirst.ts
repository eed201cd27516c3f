import type { LocalDate } from '@center/core';

/** A date as it is typed into a form: 05/03/1990. */
export function dayFirst(day: LocalDate): string {
  return day.split('-').reverse().join('/');
}

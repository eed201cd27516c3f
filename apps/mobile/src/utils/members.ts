import { addDays, DELETION_DUE_DAYS, localDate, type LocalDate } from '@center/core';

export function deletionDueOn(requestedAt: string, zone: string): LocalDate {
  return addDays(localDate(requestedAt, zone), DELETION_DUE_DAYS);
}

import { addDays, DELETION_DUE_DAYS, localDate, type LocalDate } from '@center/core';
import type { Profile } from '@center/core/contracts';

/** Someone who was sold a plan at the desk has no name until their first sign-in. */
export function nameOf({ display_name, email }: Pick<Profile, 'display_name' | 'email'>): string {
  return display_name ?? email;
}

export function deletionDueOn(requestedAt: string, zone: string): LocalDate {
  return addDays(localDate(requestedAt, zone), DELETION_DUE_DAYS);
}

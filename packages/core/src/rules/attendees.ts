import type { Attendee } from '../contracts/classes';
import type { Locale } from '../contracts/fields';
import type { Profile } from '../contracts/profile';

const collators = new Map<Locale, Intl.Collator>();

/** For staff. Someone who was sold a plan at the desk has no name until their first sign-in. */
export function nameOf({ display_name, email }: Pick<Profile, 'display_name' | 'email'>): string {
  return display_name ?? email;
}

export function compareNames(a: string, b: string, locale: Locale): number {
  const collator = collators.get(locale) ?? new Intl.Collator(locale);
  collators.set(locale, collator);
  return collator.compare(a, b);
}

/** Me, then the visible members by name as the reader's language sorts, then the nameless. */
export function inAttendeeOrder(attendees: readonly Attendee[], locale: Locale): Attendee[] {
  const rank = ({ is_me, display_name }: Attendee): number => (is_me ? 0 : display_name ? 1 : 2);
  return [...attendees].sort(
    (a, b) => rank(a) - rank(b) || compareNames(a.display_name ?? '', b.display_name ?? '', locale),
  );
}

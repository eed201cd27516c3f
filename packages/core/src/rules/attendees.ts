import type { Attendee } from '../contracts/classes';
import type { Locale } from '../contracts/fields';

const collators = new Map<Locale, Intl.Collator>();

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

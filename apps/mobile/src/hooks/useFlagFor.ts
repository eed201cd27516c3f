import { useState } from 'react';

/**
 * A flag that drops by itself when its subject changes. A question about leaving a waitlist must
 * not stay open once the member has a place: yes would give that place away.
 */
export function useFlagFor(subject: string): [boolean, (raised: boolean) => void] {
  const [raisedFor, setRaisedFor] = useState<string | null>(null);
  if (raisedFor !== null && raisedFor !== subject) setRaisedFor(null);
  return [raisedFor === subject, (raised) => setRaisedFor(raised ? subject : null)];
}

import { useDeferredValue } from 'react';

/**
 * False while `subject` is first painted and true right after, so that what is out of view can
 * wait and a tap shows its result sooner.
 */
export function useSecondPass(subject: string): boolean {
  return useDeferredValue<string | null>(subject, null) === subject;
}

import type { PropsWithChildren, ReactNode } from 'react';

/** On a phone, the navigator itself hides a covered screen. */
export function Scene({ children }: PropsWithChildren): ReactNode {
  return children;
}

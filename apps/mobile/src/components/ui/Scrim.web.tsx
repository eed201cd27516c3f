import { useEffect, useState, type ReactElement } from 'react';

import type { ScrimProps } from './Scrim';

/** Not a `Pressable`, whose tab index of -1 still makes it a stop of the modal's focus trap. */
export function Scrim({ onPress }: ScrimProps): ReactElement {
  // The modal notes who had the focus too late when one of its fields takes it on mounting.
  const [opener] = useState(() => document.querySelector<HTMLElement>(':focus'));
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);

  return <div className="absolute inset-0" onClick={onPress} />;
}

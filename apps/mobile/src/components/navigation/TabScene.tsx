import { useIsFocused } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { useDeferredValue, useState, type PropsWithChildren, type ReactElement } from 'react';

import { useGate } from '@hooks/useGate';

import { Scene } from './Scene';

/** A covered tab is drawn in the background, once the stored data is there, and yields to taps. */
export function TabScene({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  const isRestoring = useIsRestoring();
  const gate = useGate();
  const isDrawnAhead = useDeferredValue(!isRestoring && !gate, false);

  // A tab that is opened and covered again before its turn comes must keep its state.
  const [wasOpened, setOpened] = useState(isFocused);
  if (isFocused && !wasOpened) setOpened(true);

  return <Scene>{(wasOpened || isDrawnAhead) && children}</Scene>;
}

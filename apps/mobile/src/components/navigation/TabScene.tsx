import { useIsFocused } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { useDeferredValue, type PropsWithChildren, type ReactElement } from 'react';

import { useGate } from '@hooks/useGate';

import { Scene } from './Scene';

/** A covered tab is drawn in the background, once the stored data is there, and yields to taps. */
export function TabScene({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  const isRestoring = useIsRestoring();
  const gate = useGate();
  const isDrawnAhead = useDeferredValue(!isRestoring && !gate, false);

  return <Scene>{(isFocused || isDrawnAhead) && children}</Scene>;
}

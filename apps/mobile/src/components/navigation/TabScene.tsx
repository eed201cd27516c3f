import { useIsFocused } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import {
  startTransition,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { useGate } from '@hooks/useGate';

import { Scene } from './Scene';

/** One tab at a time, so that a tap never waits for them all. */
const TURN_MS = 150;

/** A covered tab is drawn in the background when its turn comes, and is then one frame away. */
export function TabScene({ turn, children }: PropsWithChildren<{ turn: number }>): ReactElement {
  const isFocused = useIsFocused();
  const isRestoring = useIsRestoring();
  const gate = useGate();
  const [isDrawn, setDrawn] = useState(isFocused);
  if (isFocused && !isDrawn) setDrawn(true);

  useEffect(() => {
    if (isDrawn || isRestoring || gate) return;
    const timer = setTimeout(() => startTransition(() => setDrawn(true)), turn * TURN_MS);
    return () => clearTimeout(timer);
  }, [isDrawn, isRestoring, gate, turn]);

  return <Scene>{isDrawn && children}</Scene>;
}

import { useIsRestoring } from '@tanstack/react-query';
import {
  startTransition,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { useGate } from '@hooks/useGate';
import { useWasSeen } from '@hooks/useWasSeen';

import { Scene } from './Scene';

/** One tab at a time, so that a tap never waits for them all. */
const TURN_MS = 150;

/** A covered tab is drawn in the background when its turn comes, and is then one frame away. */
export function TabScene({ turn, children }: PropsWithChildren<{ turn: number }>): ReactElement {
  const wasSeen = useWasSeen();
  const isRestoring = useIsRestoring();
  const gate = useGate();
  const [hadTurn, setHadTurn] = useState(false);
  const isDrawn = wasSeen || hadTurn;

  useEffect(() => {
    if (isDrawn || isRestoring || gate) return;
    const timer = setTimeout(() => startTransition(() => setHadTurn(true)), turn * TURN_MS);
    return () => clearTimeout(timer);
  }, [isDrawn, isRestoring, gate, turn]);

  return <Scene>{isDrawn && children}</Scene>;
}

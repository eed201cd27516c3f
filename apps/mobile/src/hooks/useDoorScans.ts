import { SECOND } from '@center/core';
import type { DoorAnswer } from '@center/core/contracts';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';

import { doorService, type Pairing } from '@services/door.service';

import { troubleOf, type DoorTrouble } from './useDoorPairing';

const ANSWER_SHOWN_MS = 4 * SECOND;
/** A code unseen for this long has been taken away, and showing it again is a new scan. */
const OUT_OF_VIEW_MS = 2 * SECOND;

export type ScanOutcome = DoorAnswer | { result: DoorTrouble };

interface DoorScans {
  /** Never changes for one pairing: the web camera keeps the first function it is given. */
  scan: (payload: string) => void;
  isChecking: boolean;
  outcome: ScanOutcome | null;
}

/** Asks the server about each scan. The latest answer stays for a few seconds. */
export function useDoorScans(pairing: Pairing): DoorScans {
  const inView = useRef({ payload: '', seenAt: 0 });
  const { mutate, reset, data, error, isPending } = useMutation({
    mutationFn: (payload: string) => doorService.verify(pairing, payload),
    // Who came in is not kept once the screen has reset.
    gcTime: 0,
  });

  // A camera reports a code several times a second for as long as it is held up.
  const scan = useCallback(
    (payload: string) => {
      const last = inView.current;
      inView.current = { payload, seenAt: Date.now() };
      if (payload !== last.payload || Date.now() - last.seenAt > OUT_OF_VIEW_MS) mutate(payload);
    },
    [mutate],
  );

  useEffect(() => {
    if (!data && !error) return;
    const timer = setTimeout(() => {
      // A code that got no answer and is still held up deserves another try.
      if (error) inView.current.payload = '';
      reset();
    }, ANSWER_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [data, error, reset]);

  const outcome = data ?? (error && { result: troubleOf(error) });
  return { scan, isChecking: isPending, outcome };
}

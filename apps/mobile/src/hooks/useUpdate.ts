import { useEffect } from 'react';
import { create } from 'zustand';

import { releases } from '@gateways/releases';

const useUpdateStore = create<{ install: (() => void) | null }>(() => ({ install: null }));

releases.watch((install) => useUpdateStore.setState({ install }));

/** The function that switches to a newer release, once one is ready. */
export function useReadyUpdate(): (() => void) | null {
  return useUpdateStore(({ install }) => install);
}

/** For a screen that nobody attends to: switches in the first idle moment. */
export function useUnattendedUpdate(isIdle: boolean): void {
  const install = useReadyUpdate();
  useEffect(() => {
    if (isIdle) install?.();
  }, [install, isIdle]);
}

import { useEffect, useState } from 'react';

import { restoreSession } from '@services/session.service';
import { useCenterStore } from '@stores/center.store';
import { useClockStore } from '@stores/clock.store';
import { useLanguageStore } from '@stores/language.store';

/** True once storage has been read, or has failed to be. Nothing here waits on the network. */
export function useStartup(): boolean {
  const [isRestored, setRestored] = useState(false);
  const hasLanguage = useLanguageStore((state) => state.ready);

  useEffect(() => {
    void Promise.allSettled([
      restoreSession(),
      useClockStore.persist.rehydrate(),
      useCenterStore.persist.rehydrate(),
    ]).then(() => setRestored(true));
  }, []);

  return isRestored && hasLanguage;
}

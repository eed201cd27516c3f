import { HOUR } from '@center/core';
import { focusManager } from '@tanstack/react-query';

import type { Releases } from './releases';

function switchTo(worker: ServiceWorker): void {
  // Another tab may have switched already.
  if (worker.state !== 'installed') return window.location.reload();
  navigator.serviceWorker.addEventListener('controllerchange', () => window.location.reload());
  worker.postMessage({ type: 'SKIP_WAITING' });
}

function wasReloaded(): boolean {
  const [load] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  return load?.type === 'reload';
}

async function register(onReady: (install: () => void) => void): Promise<void> {
  const registration = await navigator.serviceWorker.register('/app/sw.js');

  function offer(): void {
    const { waiting } = registration;
    if (waiting && navigator.serviceWorker.controller) onReady(() => switchTo(waiting));
  }
  const offerOnceStored = (): void =>
    registration.installing?.addEventListener('statechange', offer);
  registration.addEventListener('updatefound', offerOnceStored);
  offerOnceStored();
  if (registration.waiting && wasReloaded()) switchTo(registration.waiting);
  else offer();

  const check = (): void => void registration.update().catch(() => undefined);
  focusManager.subscribe((isFocused) => isFocused && check());
  setInterval(check, HOUR);
}

/**
 * A running page keeps its release, whole, so no reload ever takes away a code or a typed form.
 * The next takes over when asked to, on a reload, or once every tab has closed.
 */
export const releases: Releases = {
  watch(onReady) {
    // Service workers need https or localhost, and Metro's development server has none to give.
    if (!__DEV__ && window.isSecureContext) register(onReady).catch(() => undefined);
  },
};

import type { OtherTabs } from './otherTabs';

export const otherTabs: OtherTabs = {
  // Web Locks need https or localhost, and the demo is also opened over a local network.
  takeTurns: async (task) =>
    window.isSecureContext ? navigator.locks.request('session', task) : task(),

  restartWhenTheyChange(storageKey) {
    window.addEventListener('storage', ({ key }) => {
      if (key === storageKey) window.location.reload();
    });
  },
};

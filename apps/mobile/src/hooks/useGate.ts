import { useSessionStore } from '@stores/session.store';

/** What stands between the person holding the phone and the member's screens. */
export type Gate = 'Welcome' | 'Lock' | 'FirstRun';

export function useGate(): Gate | null {
  return useSessionStore(({ profile, locked }) => {
    if (!profile) return 'Welcome';
    if (locked) return 'Lock';
    return profile.display_name === null ? 'FirstRun' : null;
  });
}

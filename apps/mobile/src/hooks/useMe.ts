import type { Profile, ProfileChanges } from '@center/core/contracts';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { accountService } from '@services/account.service';
import { saveAccount } from '@services/session.service';
import { useSessionStore } from '@stores/session.store';

export const meKeys = { profile: ['profile', 'me'] as const };

/** The signed-in member, from storage: it never loads and works offline. */
export function useMe(): Profile {
  const profile = useSessionStore((session) => session.profile);
  if (!profile) throw new Error('useMe is for screens behind the sign-in.');
  return profile;
}

async function keepProfile(profile: Profile): Promise<void> {
  // A slow reply can arrive after its member has signed out.
  if (useSessionStore.getState().profile?.id === profile.id) await saveAccount({ profile });
}

export function useMeSync(): void {
  useQuery({
    queryKey: meKeys.profile,
    queryFn: async ({ signal }) => {
      const profile = await accountService.me();
      if (!signal.aborted) await keepProfile(profile);
      return profile;
    },
  });
}

export function useUpdateMe(): UseMutationResult<Profile, Error, ProfileChanges> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: accountService.update,
    onSuccess: async (profile) => {
      // A fetch that left before the change would bring the old profile back.
      await client.cancelQueries({ queryKey: meKeys.profile });
      await keepProfile(profile);
    },
  });
}

import type { Entitlement } from '@center/core/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { accountService } from '@services/account.service';
import { saveAccount, saveQrSecret } from '@services/session.service';
import { serverNow } from '@stores/clock.store';
import { useSessionStore } from '@stores/session.store';

export const accessKeys = { all: ['access'] as const };

/** From storage: they never load and work offline. */
export function useEntitlements(): Entitlement[] {
  return useSessionStore((session) => session.entitlements);
}

/** Fetches what the door code is made of into storage, again at each return to the foreground. */
export function useAccessSync(): UseQueryResult<null> {
  return useQuery({
    queryKey: accessKeys.all,
    queryFn: async ({ signal }) => {
      const { qr_secret, entitlements } = await accountService.access();
      // Signing out aborts the query.
      if (!signal.aborted) {
        await Promise.all([
          saveAccount({ entitlements, accessFetchedAt: serverNow() }),
          saveQrSecret(qr_secret),
        ]);
      }
      return null;
    },
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });
}

import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { push } from '@gateways/push';
import { inboxService } from '@services/inbox.service';

import { inboxKeys, useInbox, useNoticeText, useOpenNotice } from './useInbox';
import { useMe } from './useMe';

/** Whether the phone lets us notify. Asked again in the foreground, as after a visit to Settings. */
export function usePushPermission(): UseQueryResult<boolean> {
  return useQuery({
    queryKey: ['push-permission'],
    queryFn: async () => {
      const token = await push.register();
      // Reminders need no server, and the next return to the foreground registers again.
      if (token) inboxService.registerDevice(token).catch(() => undefined);
      return token !== null;
    },
    refetchOnWindowFocus: 'always',
  });
}

/** Shows what reaches the inbox while the app runs, but not what was waiting at launch. */
function useNewsAlerts(): void {
  const { data, isFetchedAfterMount, isStale, isSuccess } = useInbox();
  // What storage restored is stale. A screen may have fetched the inbox before this was mounted.
  const isFromServer = isFetchedAfterMount || !isStale;
  const muted = useMe().muted_categories;
  const textOf = useNoticeText();
  const known = useRef<Set<string>>(null);

  useEffect(() => {
    if (!isFromServer || !isSuccess) return;
    for (const { id, read, category, notice, target_type, target_id } of data.items) {
      // Newest first, so whatever follows a known item is an older page.
      if (!known.current || known.current.has(id)) break;
      if (read || muted.includes(category)) continue;
      // The inbox has it even if the system will not show it.
      push
        .show({ ...textOf(notice), target: { id, target_type, target_id } })
        .catch(() => undefined);
    }
    known.current = new Set(data.items.map(({ id }) => id));
  }, [data, isFromServer, isSuccess, muted, textOf]);
}

export function usePush(): void {
  const client = useQueryClient();
  const open = useOpenNotice();
  usePushPermission();
  useNewsAlerts();

  useEffect(() => push.onOpen(open), [open]);
  useEffect(
    () => push.onReceive(() => void client.invalidateQueries({ queryKey: inboxKeys.all })),
    [client],
  );
}

import type { InboxItem, Notice } from '@center/core/contracts';
import { renderNotice, type NoticeText } from '@center/core/language';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import type { PushTarget } from '@gateways/pushGateway';
import { navigate } from '@routes/navigation';
import { inboxService, type InboxPage } from '@services/inbox.service';
import { useLocale } from '@stores/language.store';

import { useCenter } from './useCenter';

export const inboxKeys = { all: ['notifications'] as const };

interface Inbox {
  items: InboxItem[];
  unread: number;
}

function joinPages({ pages }: InfiniteData<InboxPage>): Inbox {
  return { items: pages.flatMap((page) => page.items), unread: pages[0]?.unread_count ?? 0 };
}

export function useInbox(): UseInfiniteQueryResult<Inbox> {
  return useInfiniteQuery({
    queryKey: inboxKeys.all,
    queryFn: ({ pageParam }) => inboxService.page(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: joinPages,
    meta: { persist: true },
  });
}

/** Marks one item as read, or with null all of them. */
export function useMarkRead(): UseMutationResult<unknown, Error, string | null> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (id) => (id ? inboxService.markRead(id) : inboxService.markAllRead()),
    onSuccess: () => client.invalidateQueries({ queryKey: inboxKeys.all }),
  });
}

export function useNoticeText(): (notice: Notice) => NoticeText {
  const locale = useLocale();
  const zone = useCenter().time_zone;
  return useCallback((notice) => renderNotice(notice, locale, zone), [locale, zone]);
}

const TARGET_SCREENS = { session: 'ClassDetail', post: 'PostDetail', purchase: 'Receipt' } as const;

/** Follows a notification to what it is about. That screen says so if it is gone. */
export function useOpenNotice(): (target: PushTarget) => void {
  const { mutate: markRead } = useMarkRead();
  return useCallback(
    ({ id, target_type, target_id }) => {
      if (id) markRead(id);
      if (target_type && target_id) navigate(TARGET_SCREENS[target_type], { id: target_id });
      else navigate('Notifications');
    },
    [markRead],
  );
}

import { MINUTE } from '@center/core';
import type { ReactElement } from 'react';

import { InboxRow } from '@components/inbox/InboxRow';
import { DetailHeader } from '@components/ui/DetailHeader';
import { EmptyState } from '@components/ui/EmptyState';
import { IconButton } from '@components/ui/IconButton';
import { InlineError } from '@components/ui/InlineError';
import { ListScreen } from '@components/ui/ListScreen';
import { QueryView } from '@components/ui/QueryView';
import { useWording } from '@contexts/Wording';
import { useInbox, useMarkRead, useOpenNotice } from '@hooks/useInbox';
import { useNow } from '@hooks/useNow';

export function NotificationsScreen(): ReactElement {
  const { t } = useWording();
  const inbox = useInbox();
  const markRead = useMarkRead();
  const open = useOpenNotice();
  const now = useNow(MINUTE);
  const unread = inbox.data?.unread ?? 0;

  return (
    <ListScreen
      header={
        <DetailHeader
          title={t('inbox.title')}
          subtitle={inbox.data && t('inbox.unreadCount', { count: unread })}
          trailing={
            unread > 0 && (
              <IconButton
                icon="checkmark-done"
                variant="onBrand"
                label={t('inbox.markAllRead')}
                onPress={() => markRead.mutate(null)}
              />
            )
          }
        />
      }
      data={inbox.data?.items}
      pages={inbox}
      onRefresh={inbox.refetch}
      renderItem={({ item }) => <InboxRow item={item} now={now} onOpen={open} />}
      ListEmptyComponent={
        <QueryView query={inbox}>
          {() => (
            <EmptyState icon="notifications" title={t('inbox.empty')} hint={t('inbox.emptyHint')} />
          )}
        </QueryView>
      }
    >
      {markRead.isError && <InlineError error={markRead.error} />}
    </ListScreen>
  );
}

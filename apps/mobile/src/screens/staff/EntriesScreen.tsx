import { MINUTE } from '@center/core';
import type { ReactElement } from 'react';

import { EntryCard } from '@components/members/EntryCard';
import { Button } from '@components/ui/Button';
import { DetailHeader } from '@components/ui/DetailHeader';
import { EmptyState } from '@components/ui/EmptyState';
import { ListScreen } from '@components/ui/ListScreen';
import { QueryView } from '@components/ui/QueryView';
import { useWording } from '@contexts/Wording';
import { useEntries } from '@hooks/useMembers';
import { useNow } from '@hooks/useNow';
import { navigate } from '@routes/navigation';

export function EntriesScreen(): ReactElement {
  const { t } = useWording();
  const now = useNow(MINUTE);
  const entries = useEntries();

  return (
    <ListScreen
      header={<DetailHeader title={t('desk.entries.title')} />}
      footer={
        <Button
          variant="secondary"
          icon="search"
          label={t('desk.entries.findMember')}
          onPress={() => navigate('Members')}
        />
      }
      data={entries.data}
      pages={entries}
      onRefresh={entries.refetch}
      renderItem={({ item }) => <EntryCard entry={item} now={now} />}
      ListEmptyComponent={
        <QueryView query={entries}>
          {() => (
            <EmptyState
              icon="enter"
              title={t('desk.entries.empty')}
              hint={t('desk.entries.emptyHint')}
            />
          )}
        </QueryView>
      }
    />
  );
}

import { useState, type ReactElement } from 'react';

import { FlaggedPostCard } from '@components/community/FlaggedPostCard';
import { DetailHeader } from '@components/ui/DetailHeader';
import { EmptyState } from '@components/ui/EmptyState';
import { ListScreen } from '@components/ui/ListScreen';
import { OfflineNotice } from '@components/ui/OfflineNotice';
import { QueryView } from '@components/ui/QueryView';
import { Segmented } from '@components/ui/Segmented';
import { useWording } from '@contexts/Wording';
import { useFlaggedPosts } from '@hooks/useModeration';

const STATES = ['reported', 'hidden'] as const;

export function PostReviewScreen(): ReactElement {
  const { t } = useWording();
  const [state, setState] = useState<(typeof STATES)[number]>('reported');
  const posts = useFlaggedPosts(state);

  return (
    <ListScreen
      header={<DetailHeader title={t('community.review.title')} />}
      data={posts.data}
      pages={posts}
      onRefresh={posts.refetch}
      renderItem={({ item }) => <FlaggedPostCard post={item} />}
      ListEmptyComponent={
        <QueryView query={posts}>
          {() => (
            <EmptyState
              icon="shield-checkmark"
              title={t(`community.review.state.${state}.empty`)}
              hint={t(`community.review.state.${state}.hint`)}
            />
          )}
        </QueryView>
      }
    >
      <Segmented
        label={t('community.review.title')}
        options={STATES.map((value) => ({
          value,
          label: t(`community.review.state.${value}.tab`),
        }))}
        value={state}
        onChange={setState}
      />
      {posts.data && <OfflineNotice />}
    </ListScreen>
  );
}

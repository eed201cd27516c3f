import type { ReactElement } from 'react';

import { MembersOnly } from '@components/community/MembersOnly';
import { PostCard } from '@components/community/PostCard';
import { EmptyState } from '@components/ui/EmptyState';
import { IconButton } from '@components/ui/IconButton';
import { InlineError } from '@components/ui/InlineError';
import { ListHeader } from '@components/ui/ListHeader';
import { ListScreen } from '@components/ui/ListScreen';
import { OfflineNotice } from '@components/ui/OfflineNotice';
import { QueryView } from '@components/ui/QueryView';
import { useWording } from '@contexts/Wording';
import { useOnline } from '@hooks/useOnline';
import { absenceOf, useFeed } from '@hooks/usePosts';
import { useWasSeen } from '@hooks/useWasSeen';
import { navigate } from '@routes/navigation';

export function CommunityScreen(): ReactElement {
  const { t } = useWording();
  const online = useOnline();
  const feed = useFeed();
  const wasSeen = useWasSeen();
  const isLocked = absenceOf(feed) === 'locked';
  const posts = isLocked ? undefined : feed.data;
  const compose = {
    label: t('community.compose.title'),
    onPress: () => navigate('Compose'),
    disabled: !online,
  };

  return (
    <ListScreen
      testID="feed"
      data={posts}
      pages={feed}
      onRefresh={feed.refetch}
      // Posts are tall and hold photos, so fewer than usual are built at once and kept mounted.
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={wasSeen ? 5 : 1}
      renderItem={({ item }) => <PostCard post={item} />}
      ListEmptyComponent={
        isLocked ? (
          <MembersOnly />
        ) : (
          <QueryView query={feed}>
            {() => (
              <EmptyState
                icon="people"
                title={t('community.empty')}
                hint={t('community.emptyHint')}
                action={{ ...compose, label: t('community.writeFirst') }}
              />
            )}
          </QueryView>
        )
      }
    >
      <ListHeader
        icon="people"
        title={t('community.title')}
        trailing={
          posts && <IconButton icon="add" variant="filled" testID="new-post" {...compose} />
        }
      />
      {posts && <OfflineNotice message={t('community.offline')} />}
      {posts && online && <InlineError error={feed.error} />}
    </ListScreen>
  );
}

import type { ReactElement } from 'react';

import { CommentForm } from '@components/community/CommentForm';
import { CommentRow } from '@components/community/CommentRow';
import { MembersOnly } from '@components/community/MembersOnly';
import { PostActions } from '@components/community/PostActions';
import { PostCard } from '@components/community/PostCard';
import { DetailHeader } from '@components/ui/DetailHeader';
import { EmptyState } from '@components/ui/EmptyState';
import { ListScreen } from '@components/ui/ListScreen';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { SectionTitle } from '@components/ui/SectionTitle';
import { SkeletonCards } from '@components/ui/Skeleton';
import { Text } from '@components/ui/Text';
import { useWording } from '@contexts/Wording';
import { useComments } from '@hooks/useComments';
import { absenceOf, usePost } from '@hooks/usePosts';
import type { ScreenProps } from '@routes/defineScreen';
import { navigate } from '@routes/navigation';

export function PostDetailScreen({ route }: ScreenProps<{ id: string }>): ReactElement {
  const { t } = useWording();
  const { id } = route.params;
  const query = usePost(id);
  const comments = useComments(id);
  const post = query.data;
  const absence = absenceOf(query);
  const title = t('community.postTitle');

  if (absence) {
    return (
      <Screen header={<DetailHeader title={title} />}>
        {absence === 'locked' ? (
          <MembersOnly />
        ) : (
          <EmptyState
            icon="eye-off"
            tone="neutral"
            title={t('community.gone')}
            hint={t('community.goneHint')}
            action={{ label: t('community.toFeed'), onPress: () => navigate('Community') }}
          />
        )}
      </Screen>
    );
  }

  return (
    <ListScreen
      header={<DetailHeader title={title} trailing={post && <PostActions post={post} />} />}
      footer={post && <CommentForm postId={id} />}
      data={post && comments.data}
      pages={comments}
      onRefresh={() => Promise.all([query.refetch(), comments.refetch()])}
      renderItem={({ item }) => <CommentRow comment={item} />}
      ListEmptyComponent={
        post && (
          <QueryView query={comments} skeleton={<SkeletonCards count={1} />}>
            {() => <Text variant="small">{t('community.comments.emptyHint')}</Text>}
          </QueryView>
        )
      }
    >
      <QueryView query={query} skeleton={<SkeletonCards count={1} />}>
        {(loaded) => (
          <>
            <PostCard post={loaded} whole />
            <SectionTitle title={t('community.comments.count', { count: loaded.comment_count })} />
          </>
        )}
      </QueryView>
    </ListScreen>
  );
}

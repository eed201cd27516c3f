import type { Post } from '@center/core/contracts';
import { memo, type ReactElement } from 'react';

import { Card } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useOnline } from '@hooks/useOnline';
import { useLike } from '@hooks/usePosts';
import { navigate } from '@routes/navigation';

import { PostContent } from './PostContent';

const COUNTER = 'min-w-11 flex-row items-center gap-1.5 px-2';

function LikeButton({ post }: { post: Post }): ReactElement {
  const { t } = useWording();
  const { liked, count, toggle } = useLike(post);
  const online = useOnline();
  const color = liked ? 'danger' : 'muted';
  return (
    <Touchable
      aria-label={t(liked ? 'community.unlike' : 'community.like', { count })}
      disabled={!online}
      onPress={toggle}
      className={`${COUNTER} ${online ? '' : 'opacity-40'}`}
    >
      <Icon name={liked ? 'heart' : 'heart-outline'} size={24} color={color} />
      <Text variant="label" color={color}>
        {count}
      </Text>
    </Touchable>
  );
}

interface Props {
  post: Post;
  /** On the post's own screen, where its comments follow. */
  whole?: boolean;
}

export const PostCard = memo(function PostCard({ post, whole }: Props): ReactElement {
  const { t } = useWording();
  return (
    <Card testID="post">
      <PostContent post={post} whole={whole} />
      <View className="-m-2 flex-row gap-2">
        <LikeButton post={post} />
        {!whole && (
          <Touchable
            aria-label={t('community.comments.count', { count: post.comment_count })}
            onPress={() => navigate('PostDetail', { id: post.id })}
            className={COUNTER}
          >
            <Icon name="chatbubble-outline" size={22} color="muted" />
            <Text variant="label" color="muted">
              {post.comment_count}
            </Text>
          </Touchable>
        )}
      </View>
    </Card>
  );
});

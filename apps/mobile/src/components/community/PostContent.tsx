import type { Post } from '@center/core/contracts';
import type { ReactElement } from 'react';

import { Pill } from '@components/ui/Pill';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { navigate } from '@routes/navigation';

import { Byline } from './Byline';
import { PostPhotos } from './PostPhotos';

const PREVIEW_LINES = 6;

interface Props {
  post: Post;
  /** Without it, a preview that opens the post. */
  whole?: boolean;
}

export function PostContent({ post, whole }: Props): ReactElement {
  const { t } = useWording();
  const content = (
    <View className="gap-3">
      <Byline
        of={post}
        trailing={post.hidden && <Pill tone="danger" label={t('community.review.isHidden')} />}
      />
      {post.text ? (
        <Text selectable={whole} numberOfLines={whole ? undefined : PREVIEW_LINES}>
          {post.text}
        </Text>
      ) : null}
      {post.photo_urls.length > 0 && <PostPhotos urls={post.photo_urls} whole={whole} />}
    </View>
  );
  if (whole) return content;
  return <Touchable onPress={() => navigate('PostDetail', { id: post.id })}>{content}</Touchable>;
}

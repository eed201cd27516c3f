import { DAY, MINUTE, toMillis } from '@center/core';
import type { Post } from '@center/core/contracts';
import type { ReactElement, ReactNode } from 'react';

import { Avatar } from '@components/ui/Avatar';
import { ListRow } from '@components/ui/ListRow';
import { useWording } from '@contexts/Wording';
import { useNow } from '@hooks/useNow';

interface Props {
  of: Pick<Post, 'author' | 'created_at'>;
  trailing?: ReactNode;
}

/** Who wrote a post or a comment, and when. */
export function Byline({ of: { author, created_at }, trailing }: Props): ReactElement {
  const { t, format } = useWording();
  const now = useNow(MINUTE);
  const isRecent = now - toMillis(created_at) < 7 * DAY;
  const day = isRecent ? format.relativeDay(created_at, now) : format.date(created_at);
  return (
    <ListRow
      leading={<Avatar name={author.display_name} url={author.avatar_url} />}
      title={author.display_name ?? t('common.member')}
      subtitle={`${day} · ${format.time(created_at)}`}
      trailing={trailing}
    />
  );
}

import type { InboxItem } from '@center/core/contracts';
import { memo, type ReactElement } from 'react';

import { Card } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { Pill } from '@components/ui/Pill';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useNoticeText } from '@hooks/useInbox';

import { CATEGORY_LOOKS } from './categoryLooks';

interface Props {
  item: InboxItem;
  now: number;
  onOpen: (item: InboxItem) => void;
}

export const InboxRow = memo(function InboxRow({ item, now, onOpen }: Props): ReactElement {
  const { t, format } = useWording();
  const { title, body } = useNoticeText()(item.notice);

  return (
    <Card testID="inbox-item" className="flex-row items-start" onPress={() => onOpen(item)}>
      <IconTile {...CATEGORY_LOOKS[item.category]} />
      <View className="flex-1 gap-1">
        <Text weight={item.read ? 'regular' : 'bold'}>{title}</Text>
        <Text variant="small" color={item.read ? 'muted' : 'ink'}>
          {body}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="caption">
            {format.relativeDay(item.created_at, now)} · {format.time(item.created_at)}
          </Text>
          {!item.read && <Pill label={t('inbox.unread')} />}
        </View>
      </View>
    </Card>
  );
});

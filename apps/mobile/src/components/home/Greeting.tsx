import type { ReactElement } from 'react';

import { Avatar } from '@components/ui/Avatar';
import { Card } from '@components/ui/Card';
import { IconButton } from '@components/ui/IconButton';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import { useWelcomeMessage } from '@hooks/useDashboard';
import { useInbox } from '@hooks/useInbox';
import { useMe } from '@hooks/useMe';
import { navigate } from '@routes/navigation';

export function Greeting(): ReactElement {
  const { t } = useWording();
  const { display_name, avatar_url } = useMe();
  const message = useWelcomeMessage();
  const unread = useInbox().data?.unread ?? 0;

  return (
    <Card className="flex-row items-center">
      <Avatar name={display_name} url={avatar_url} size={48} />
      <View className="flex-1">
        <Text variant="title" role="heading" numberOfLines={2}>
          {t('home.greeting', { name: display_name?.split(' ')[0] ?? '' })}
        </Text>
        <Text testID="welcome-message" variant="small" className="min-h-5">
          {message}
        </Text>
      </View>
      <IconButton
        testID="open-inbox"
        icon="notifications-outline"
        label={t('home.inbox', { count: unread })}
        badge={unread > 0}
        onPress={() => navigate('Notifications')}
      />
    </Card>
  );
}

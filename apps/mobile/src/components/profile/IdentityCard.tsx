import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@components/ui/Avatar';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { useMe } from '@hooks/useMe';

export function IdentityCard(): ReactElement {
  const { display_name, avatar_url, email } = useMe();
  return (
    <Card className="flex-row items-center">
      <Avatar name={display_name} url={avatar_url} size={64} />
      <View className="flex-1">
        <Text variant="title" role="heading">
          {display_name}
        </Text>
        <Text variant="small">{email}</Text>
      </View>
    </Card>
  );
}

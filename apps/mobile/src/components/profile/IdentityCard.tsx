import type { ReactElement } from 'react';

import { AvatarEditor } from '@components/photos/AvatarEditor';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { useMe } from '@hooks/useMe';

export function IdentityCard(): ReactElement {
  const { display_name, email } = useMe();
  return (
    <Card className="flex-row items-center">
      <AvatarEditor />
      <View className="flex-1">
        <Text variant="title" role="heading">
          {display_name}
        </Text>
        <Text variant="small">{email}</Text>
      </View>
    </Card>
  );
}

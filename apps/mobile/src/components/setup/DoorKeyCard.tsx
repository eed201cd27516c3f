import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';

import { Banner } from '@components/ui/Banner';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { SectionTitle } from '@components/ui/SectionTitle';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import type { KeyedDoor } from '@hooks/useSetup';
import { showToast } from '@utils/toast';

export function DoorKeyCard({ door }: { door: KeyedDoor }): ReactElement {
  const { t } = useWording();

  async function copy(): Promise<void> {
    if (await setStringAsync(door.key)) showToast(t('desk.doors.copied'));
  }

  return (
    <Card>
      <SectionTitle title={t('desk.doors.keyOf', { door: door.id })} />
      <Banner message={t('desk.doors.shownOnce')} />
      <View className="bg-inset rounded-2xl p-3.5">
        <Text selectable variant="strong" testID="door-key" className="text-center">
          {door.key}
        </Text>
      </View>
      <Button variant="secondary" icon="copy" label={t('desk.doors.copy')} onPress={copy} />
    </Card>
  );
}

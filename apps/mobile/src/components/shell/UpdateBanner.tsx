import type { ReactElement } from 'react';

import { Banner } from '@components/ui/Banner';
import { View } from '@components/ui/View';
import { columns } from '@constants/theme';
import { useWording } from '@contexts/Wording';
import { useReadyUpdate } from '@hooks/useUpdate';

export function UpdateBanner(): ReactElement | null {
  const { t } = useWording();
  const install = useReadyUpdate();
  if (!install) return null;
  return (
    <View className={`${columns.regular} px-4 py-2`}>
      <Banner
        tone="info"
        icon="sparkles"
        message={t('navigation.update.ready')}
        action={{ label: t('navigation.update.install'), onPress: install }}
      />
    </View>
  );
}

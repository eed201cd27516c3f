import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@components/ui/Banner';
import { columns } from '@constants/theme';
import { useReadyUpdate } from '@hooks/useUpdate';

export function UpdateBanner(): ReactElement | null {
  const { t } = useTranslation();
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

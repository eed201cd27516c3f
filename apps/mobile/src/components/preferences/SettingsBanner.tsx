import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { Banner } from '@components/ui/Banner';
import type { Tone } from '@constants/theme';

/** The state of a permission, with the way to the system's settings where there is one. */
export function SettingsBanner(banner: { message: string; tone: Tone }): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('common.openSettings'), onPress: () => void Linking.openSettings() };
  return <Banner {...banner} action={Platform.OS === 'web' ? undefined : action} />;
}

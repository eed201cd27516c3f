import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { Banner } from '@components/ui/Banner';
import type { Tone } from '@constants/theme';
import { useWording } from '@contexts/Wording';

/** The state of a permission, with the way to the system's settings where there is one. */
export function SettingsBanner(banner: { message: string; tone: Tone }): ReactElement {
  const { t } = useWording();
  const action = { label: t('common.openSettings'), onPress: () => void Linking.openSettings() };
  return <Banner {...banner} action={Platform.OS === 'web' ? undefined : action} />;
}

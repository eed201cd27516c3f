import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { columns } from '@constants/theme';
import { useWording } from '@contexts/Wording';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { View } from './View';

interface Props {
  title: string;
  subtitle?: string;
  /** A pill beside the title, which leaves the subtitle the whole width. */
  badge?: ReactNode;
  trailing?: ReactNode;
  onBack?: () => void;
}

/** The teal band of a screen that was opened from another. Goes in a screen's `header`. */
export function DetailHeader({ title, subtitle, badge, trailing, onBack }: Props): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View className="bg-brand" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      {isFocused && <StatusBar style="light" />}
      <View className={`${columns.regular} flex-row items-center gap-1 py-3 pl-1.5 pr-4`}>
        <IconButton
          icon="arrow-back"
          variant="onBrand"
          label={t('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="max-w-full grow basis-32">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text
                variant="title"
                color="white"
                role="heading"
                numberOfLines={2}
                className="shrink"
              >
                {title}
              </Text>
              {badge}
            </View>
            {subtitle ? (
              <Text variant="small" color="white">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {trailing}
        </View>
      </View>
    </View>
  );
}

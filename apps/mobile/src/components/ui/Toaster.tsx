import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, shadows } from '@constants/theme';
import type { ToastTone } from '@utils/toast';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { View } from './View';

function toastOf(tone: ToastTone, icon: IconName): ToastConfig[string] {
  return function ToastCard({ text1, isVisible }: ToastConfigParams<unknown>) {
    return (
      <View role="status" aria-live="polite" className="pointer-events-none w-full max-w-md px-4">
        {isVisible && (
          <View
            className="flex-row items-center gap-2.5 rounded-2xl border-l-[6px] bg-white p-3.5"
            style={[shadows.overlay, { borderColor: colors[tone] }]}
          >
            <Icon name={icon} size={22} color={tone} />
            <Text variant="label" className="flex-1">
              {text1}
            </Text>
          </View>
        )}
      </View>
    );
  };
}

const TOASTS = {
  success: toastOf('success', 'checkmark-circle'),
  info: toastOf('info', 'information-circle'),
  danger: toastOf('danger', 'alert-circle'),
};

/** Where `showToast` draws. Mounted once, after the navigator. */
export function Toaster(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={TOASTS} topOffset={top + 12} swipeable={false} />;
}

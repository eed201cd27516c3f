import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { colors } from '@constants/theme';
import { useWording } from '@contexts/Wording';
import { brighten } from '@gateways/brightness';
import { stayAwake } from '@gateways/stayAwake';
import { useWhileShown } from '@hooks/useWhileShown';

import { CodeCountdown } from './CodeCountdown';

/** A door code at error correction M is a version 4 symbol. */
const MODULES = 33;
const QUIET_MODULES = 4;
const MODULE_SIZE = { min: 5, max: 10 };
/** The gutters, and the banner, header and tab bar that the code must fit between. */
const ROOM_TAKEN = { across: 32, down: 270 };

/** Whole points, so that no module's edge is blurred. */
function useModuleSize(): number {
  const { width, height } = useWindowDimensions();
  const room = Math.min(width - ROOM_TAKEN.across, height - ROOM_TAKEN.down);
  const fitting = Math.floor(room / (MODULES + 2 * QUIET_MODULES));
  return Math.min(Math.max(fitting, MODULE_SIZE.min), MODULE_SIZE.max);
}

export function DoorQr({ code }: { code: string }): ReactElement {
  const { t } = useWording();
  const moduleSize = useModuleSize();
  useWhileShown(brighten);
  useWhileShown(stayAwake);

  return (
    <View className="items-center pb-5 pt-2">
      <View
        accessible
        testID="door-code"
        role="img"
        aria-label={t('access.codeLabel')}
        accessibilityIgnoresInvertColors
        className="bg-white"
        style={{ padding: QUIET_MODULES * moduleSize }}
      >
        <QRCode
          value={code}
          size={MODULES * moduleSize}
          color={colors.black}
          backgroundColor={colors.white}
        />
      </View>
      <View className="max-w-full flex-row items-center gap-3 px-4">
        <CodeCountdown />
        <View className="shrink">
          <Text variant="strong">{t('access.holdUp')}</Text>
          <Text variant="caption">{t('access.renews')}</Text>
        </View>
      </View>
    </View>
  );
}

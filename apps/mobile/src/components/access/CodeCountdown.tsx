import { DOOR_WINDOW_MS, SECOND } from '@center/core';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';

import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { colors } from '@constants/theme';
import { useWording } from '@contexts/Wording';
import { useNow } from '@hooks/useNow';

function Ring(): ReactElement {
  const { t } = useWording();
  const now = useNow(SECOND);
  const seconds = Math.ceil((DOOR_WINDOW_MS - (now % DOOR_WINDOW_MS)) / SECOND);
  return (
    <View accessible role="timer" aria-label={t('access.secondsLeft', { count: seconds })}>
      {/* Left to play, the ring would count on its own and drift from the clock in the background. */}
      <CountdownCircleTimer
        key={seconds}
        duration={DOOR_WINDOW_MS / SECOND}
        initialRemainingTime={seconds}
        size={54}
        strokeWidth={6}
        rotation="counterclockwise"
        colors={colors.brand}
        trailColor={colors.line}
      >
        {() => (
          <Text testID="code-seconds" variant="heading" allowFontScaling={false}>
            {seconds}
          </Text>
        )}
      </CountdownCircleTimer>
    </View>
  );
}

/** It ticks only while it can be seen. */
export function CodeCountdown(): ReactNode {
  return useIsFocused() && <Ring />;
}

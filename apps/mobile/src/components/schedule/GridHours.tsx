import { memo, type ReactElement } from 'react';

import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';
import { useWording } from '@contexts/Wording';
import type { GridRow } from '@utils/weekLayout';

export const AXIS_WIDTH = 26;
const LABEL_SIZE = { fontSize: 11, lineHeight: 14 };

const twoDigits = (hour: number): string => String(hour).padStart(2, '0');

/** The ruled paper under the week's blocks, which also gives the grid its height. */
export const GridHours = memo(function GridHours({ rows }: { rows: GridRow[] }): ReactElement {
  const { t } = useWording();
  return (
    <View aria-hidden>
      {rows.map(({ from, to, height }) =>
        to - from > 1 ? (
          <View
            key={from}
            className="bg-neutral-soft my-[6px] justify-center rounded-lg"
            style={{ height: height - 12, marginLeft: AXIS_WIDTH }}
          >
            <Text
              color="muted"
              maxFontSizeMultiplier={1.3}
              className="text-center"
              style={LABEL_SIZE}
            >
              {t('schedule.fold', { hours: `${twoDigits(from)}:00 – ${twoDigits(to)}:00` })}
            </Text>
          </View>
        ) : (
          <View
            key={from}
            className="border-line border-t"
            style={{ height, marginLeft: AXIS_WIDTH }}
          >
            <Text
              color="muted"
              maxFontSizeMultiplier={1.3}
              className="absolute -left-[26px] -top-[8px] w-[26px] text-center"
              style={LABEL_SIZE}
            >
              {twoDigits(from)}
            </Text>
          </View>
        ),
      )}
    </View>
  );
});

import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { BRAND_MARK } from '@constants/brandMark';
import { colors, shadows } from '@constants/theme';

import { View } from './View';

/** The belt knot on its teal disc. */
export function BrandMark({ size = 96 }: { size?: number }): ReactElement {
  return (
    <View
      aria-hidden
      className="bg-brand items-center justify-center rounded-full"
      style={[shadows.raised, { width: size, height: size }]}
    >
      <Svg
        viewBox={BRAND_MARK.viewBox}
        width={size * 0.76}
        height={size * 0.76}
        fill={colors.white}
        stroke={colors.brand}
        strokeWidth={BRAND_MARK.gap}
        strokeLinejoin="round"
      >
        {BRAND_MARK.shapes.map((shape) => (
          <Path key={shape} d={shape} />
        ))}
      </Svg>
    </View>
  );
}

import type { ScheduledClass } from '@center/core/contracts';
import type { ReactElement } from 'react';

import { Avatar } from '@components/ui/Avatar';
import { Text } from '@components/ui/Text';
import { View } from '@components/ui/View';

const SIZE = 30;
const RING = 'rounded-full border-2 border-white';
const COUNT_SIZE = { fontSize: 11, lineHeight: SIZE, width: SIZE };

/** The first members with a place, and how many more there are. */
export function Faces({ session }: { session: ScheduledClass }): ReactElement | null {
  const { faces, capacity, spots_left } = session;
  if (faces.length === 0) return null;
  const others = capacity - spots_left - faces.length;

  return (
    <View aria-hidden className="-ml-0.5 flex-row">
      {faces.map((face, index) => (
        <View key={index} className={`${RING} ${index > 0 ? '-ml-[5px]' : ''}`}>
          <Avatar name={face.display_name} url={face.avatar_url} size={SIZE} />
        </View>
      ))}
      {others > 0 && (
        <View className={`${RING} bg-neutral -ml-[5px]`}>
          <Text
            weight="bold"
            color="white"
            allowFontScaling={false}
            className="text-center"
            style={COUNT_SIZE}
          >
            +{others}
          </Text>
        </View>
      )}
    </View>
  );
}

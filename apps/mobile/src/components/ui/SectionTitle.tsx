import type { ReactElement, ReactNode } from 'react';

import { Text } from './Text';
import { View } from './View';

interface Props {
  title: string;
  trailing?: ReactNode;
}

export function SectionTitle({ title, trailing }: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="heading" role="heading" aria-level={2} className="flex-1">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { View } from './View';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** More rows inside the same card. */
  children?: ReactNode;
}

/** The floating card that opens a tab. */
export function ListHeader({ icon, title, subtitle, trailing, children }: Props): ReactElement {
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View className="max-w-full grow flex-row items-center gap-2.5">
          <View className="hidden min-[360px]:flex">
            <IconTile icon={icon} />
          </View>
          <Text variant="title" role="heading" className="shrink">
            {title}
          </Text>
        </View>
        {trailing}
      </View>
      {subtitle ? <Text variant="small">{subtitle}</Text> : null}
      {children}
    </Card>
  );
}

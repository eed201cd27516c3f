import type { ReactElement, ReactNode } from 'react';

import type { Tone } from '@constants/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

interface Props {
  title: string;
  /** Names the title, from above: "Room". */
  caption?: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of an icon tile, such as an avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  className?: string;
  testID?: string;
}

/** A row inside a card. */
export function ListRow({
  title,
  caption,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  className = '',
  ...rest
}: Props): ReactElement {
  const Row = rest.onPress ? Touchable : View;
  return (
    <Row className={`flex-row items-center gap-3 ${className}`} {...rest}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      {/* Where both do not fit, what trails goes under the text instead of breaking its words. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-28">
          {caption ? <Text variant="caption">{caption}</Text> : null}
          <Text variant="strong">{title}</Text>
          {subtitle ? <Text variant="small">{subtitle}</Text> : null}
        </View>
        {trailing}
      </View>
      {rest.onPress && <Icon name="chevron-forward" color="muted" />}
    </Row>
  );
}

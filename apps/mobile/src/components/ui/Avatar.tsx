import { memo, type ReactElement } from 'react';

import { colors } from '@constants/theme';
import { initialsOf } from '@utils/initials';
import { mediaUrl } from '@utils/mediaUrl';

import { Icon } from './Icon';
import { Picture } from './Picture';
import { Text } from './Text';
import { View } from './View';

const GROUNDS = [colors.brand, colors.info, colors.accent, colors.warning, colors.success];

function groundOf(name: string): string | undefined {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return GROUNDS[sum % GROUNDS.length];
}

interface Props {
  /** Without a name, the avatar is a grey silhouette. */
  name: string | null;
  /** An `avatar_url` as the server sends it. */
  url?: string | null;
  size?: number;
}

/** Decorative: the name is always written or announced beside it. */
export const Avatar = memo(function Avatar({ name, url, size = 40 }: Props): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: name ? groundOf(name) : colors.line }}
    >
      {name ? (
        <Text
          weight="bold"
          color="white"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {initialsOf(name)}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="placeholder" />
      )}
      {url ? <Picture uri={mediaUrl(url, 'small')} label="" /> : null}
    </View>
  );
});

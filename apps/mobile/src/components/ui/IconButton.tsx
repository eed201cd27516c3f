import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { View } from './View';

const VARIANTS = {
  soft: { box: 'bg-neutral-soft', ink: 'ink' },
  plain: { box: '', ink: 'muted' },
  filled: { box: 'bg-brand', ink: 'white' },
  onBrand: { box: '', ink: 'white' },
} as const;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** An amber dot for news. Say what it means in the label too. */
  badge?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({ icon, label, variant = 'soft', badge, ...rest }: Props): ReactElement {
  const { box, ink } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      className={`w-[44px] items-center justify-center rounded-xl ${box} ${rest.disabled ? 'opacity-40' : ''}`}
      {...rest}
    >
      <Icon name={icon} size={22} color={ink} />
      {badge && (
        <View className="bg-warning absolute right-1.5 top-1.5 h-3.5 w-3.5 rounded-full border-2 border-white" />
      )}
    </Touchable>
  );
}

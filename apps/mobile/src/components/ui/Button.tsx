import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors, shadows } from '@constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { box: 'border-brand bg-brand', ink: 'white' },
  secondary: { box: 'border-brand-soft bg-brand-soft', ink: 'brand-ink' },
  ghost: { box: 'border-transparent', ink: 'brand-ink' },
  /** Opens a question before something is lost. */
  danger: { box: 'border-danger/25 bg-white', ink: 'danger' },
  /** Answers that question. */
  destructive: { box: 'border-danger bg-danger', ink: 'white' },
} as const;

const DISABLED = { box: 'border-line bg-line', ink: 'muted' } as const;

interface Props {
  label: string;
  onPress?: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Smaller, for use inside a row or a banner. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  className?: string;
  /** For when the visible label says too little out of context. */
  'aria-label'?: string;
  testID?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  loading,
  disabled,
  className = '',
  ...rest
}: Props): ReactElement {
  const { box, ink } = disabled ? DISABLED : VARIANTS[variant];
  const size = compact ? 'px-3 py-1.5' : 'px-5 py-3';
  return (
    <Touchable
      disabled={disabled || loading}
      aria-busy={loading}
      className={`flex-row items-center justify-center gap-2 rounded-2xl border-2 ${size} ${box} ${className}`}
      style={variant === 'primary' && !disabled ? shadows.raised : undefined}
      {...rest}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} color={ink} />
      )}
      <Text
        variant={compact ? 'label' : 'strong'}
        weight="bold"
        color={ink}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

import type { ReactElement } from 'react';

import { cssOf } from '@utils/cssOf';

import type { TouchableProps } from './Touchable';

export function Touchable({
  className = '',
  style,
  testID,
  onPress,
  onPressIn,
  onPressOut,
  disabled,
  ...shared
}: TouchableProps): ReactElement {
  // A disabled button loses the focus, which one that is only busy should keep.
  const isBusy = shared['aria-busy'];
  return (
    <button
      type="button"
      className={`view min-h-11 touch-manipulation select-none enabled:active:opacity-70 ${className}`}
      style={cssOf(style)}
      data-testid={testID}
      onPointerDown={onPressIn}
      onPointerUp={onPressOut}
      disabled={disabled && !isBusy}
      aria-disabled={disabled}
      onClick={() => disabled || onPress?.()}
      {...shared}
    />
  );
}

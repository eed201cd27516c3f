import type { ReactElement } from 'react';

import { cssOf } from '@utils/cssOf';

import type { TouchableProps } from './Touchable';

export function Touchable({
  className = '',
  style,
  testID,
  onPress,
  onPressIn,
  ...shared
}: TouchableProps): ReactElement {
  return (
    <button
      type="button"
      className={`view min-h-11 touch-manipulation select-none enabled:active:opacity-70 ${className}`}
      style={cssOf(style)}
      data-testid={testID}
      onPointerDown={onPressIn}
      onClick={() => onPress?.()}
      {...shared}
    />
  );
}

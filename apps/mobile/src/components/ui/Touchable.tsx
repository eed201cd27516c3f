import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** What every control is made of: a button with a pressed state and a 44-point height. */
export function Touchable({ className = '', ...rest }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`web:select-none min-h-11 active:opacity-70 ${className}`}
      {...rest}
    />
  );
}

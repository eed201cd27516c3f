import type { KeyboardEvent, ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

/** In a browser Space presses only buttons, while people expect it to tick a choice too. */
const TICKS_ON_SPACE = Platform.select({
  web: {
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) event.currentTarget.click();
    },
  },
});

/** What every control is made of: a button with a pressed state and a 44-point height. */
export function Touchable({ className = '', ...rest }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`web:select-none min-h-11 active:opacity-70 ${className}`}
      {...('aria-checked' in rest && TICKS_ON_SPACE)}
      {...rest}
    />
  );
}

import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import type { ViewProps } from './View';

export interface TouchableProps
  extends
    Pick<ViewProps, 'aria-label' | 'children' | 'className' | 'role' | 'style' | 'testID'>,
    Pick<PressableProps, 'aria-busy' | 'aria-checked' | 'aria-selected' | 'aria-valuetext'> {
  onPress?: () => void;
  /** When the finger lands, which may yet turn out to be a scroll. */
  onPressIn?: () => void;
  onPressOut?: () => void;
  disabled?: boolean;
  /** The language of its text, where that is not the app's. */
  lang?: string;
}

/** What every control is made of: a button with a pressed state and a 44-point height. */
export function Touchable({ className = '', lang, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityLanguage={lang}
      className={`min-h-11 active:opacity-70 ${className}`}
      {...rest}
    />
  );
}

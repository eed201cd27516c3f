import type { ComponentType } from 'react';
import { Text, type TextProps } from 'react-native';

/** What a phone's text and a page's element both understand. */
export type BareTextProps = Pick<
  TextProps,
  | 'adjustsFontSizeToFit'
  | 'allowFontScaling'
  | 'aria-hidden'
  | 'aria-live'
  | 'children'
  | 'className'
  | 'maxFontSizeMultiplier'
  | 'numberOfLines'
  | 'role'
  | 'selectable'
  | 'style'
  | 'testID'
> & { 'aria-level'?: number };

export const BareText: ComponentType<BareTextProps> = Text;

import type { CSSProperties } from 'react';
import { StyleSheet, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

/**
 * A phone's style as a page's. Only properties that CSS has are carried over, so shorthands such
 * as `paddingHorizontal` belong in `className`.
 */
export function cssOf(style: StyleProp<ViewStyle | TextStyle>): CSSProperties | undefined {
  if (!style) return undefined;
  const css = (Array.isArray(style) ? StyleSheet.flatten(style) : style) as CSSProperties;
  // To CSS, a bare number is a multiple of the font size.
  return css.lineHeight ? { ...css, lineHeight: `${css.lineHeight}px` } : css;
}

import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

/** Most text is only styled, and a plain element costs a fraction of react-native-web's. */
export function BareText(props: TextProps): ReactElement {
  const { className, style, children, allowFontScaling, maxFontSizeMultiplier, ...others } = props;
  if (Object.keys(others).length > 0) return <Text {...props} />;

  const { lineHeight, ...css } = StyleSheet.flatten(style) as CSSProperties;
  return (
    <div
      dir="auto"
      className={`bare-text ${className}`}
      style={{ ...css, lineHeight: lineHeight && `${lineHeight}px` }}
    >
      {children}
    </div>
  );
}

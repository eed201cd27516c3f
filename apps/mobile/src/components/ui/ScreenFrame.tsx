import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { columns, shadows } from '@constants/theme';

import { View } from './View';

export interface FrameProps {
  /** A `DetailHeader`, which stays put and runs under the status bar. A `ListHeader` is content. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard: the place of the screen's main action. */
  footer?: ReactNode;
  testID?: string;
}

/** The canvas, safe areas and keyboard room that `Screen` and `ListScreen` share. */
export function ScreenFrame({
  header,
  footer,
  testID,
  children,
}: FrameProps & { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = isAboveTabBar ? 0 : insets.bottom;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <KeyboardAvoidingView behavior="padding" className="bg-canvas flex-1" testID={testID}>
      {header}
      <View
        className="flex-1"
        style={[sides, { paddingTop: header ? 0 : insets.top, paddingBottom: footer ? 0 : bottom }]}
      >
        {children}
      </View>
      {footer ? (
        <View className="bg-white" style={[shadows.bar, sides, { paddingBottom: bottom }]}>
          <View className={`${columns.regular} gap-2 p-4`}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

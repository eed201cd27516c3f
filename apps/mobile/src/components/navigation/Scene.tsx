import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

/**
 * On the web a covered screen stays in the page. This takes it out of sight and out of the
 * keyboard's way and, unlike `display` or `visibility`, keeps its layout for its return.
 */
export function Scene({ children }: PropsWithChildren): ReactElement {
  const covered = useIsFocused() ? '' : 'web:[content-visibility:hidden]';
  return <View className={`flex-1 ${covered}`}>{children}</View>;
}

import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { View } from '@components/ui/View';
import { useWasSeen } from '@hooks/useWasSeen';

/**
 * A covered screen stays in the page, out of sight and out of the keyboard's way. One that was
 * drawn ahead is laid out meanwhile. One that has been seen keeps its layout and costs nothing.
 */
export function Scene({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  const covered = useWasSeen() ? '[content-visibility:hidden]' : 'invisible';
  return <View className={`flex-1 ${isFocused ? '' : covered}`}>{children}</View>;
}

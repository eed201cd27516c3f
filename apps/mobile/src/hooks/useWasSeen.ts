import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

/** False for a screen that has only been drawn ahead, and true just after it is first opened. */
export function useWasSeen(): boolean {
  const navigation = useNavigation();
  const [wasSeen, setSeen] = useState(() => navigation.isFocused());
  useFocusEffect(useCallback(() => startTransition(() => setSeen(true)), []));
  return wasSeen;
}

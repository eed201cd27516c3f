import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** False for a screen that has only been drawn ahead, and true from when it is first opened. */
export function useWasSeen(): boolean {
  const isFocused = useIsFocused();
  const [wasSeen, setSeen] = useState(isFocused);
  if (isFocused && !wasSeen) setSeen(true);
  return wasSeen;
}

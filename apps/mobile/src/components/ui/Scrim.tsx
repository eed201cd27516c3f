import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

export interface ScrimProps {
  onPress: () => void;
}

/** What lies behind a sheet or a dialog. Only a finger or a mouse can reach it. */
export function Scrim({ onPress }: ScrimProps): ReactElement {
  return <Pressable accessible={false} className="absolute inset-0" onPress={onPress} />;
}

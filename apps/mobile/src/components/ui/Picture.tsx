import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface PictureProps {
  uri: string;
  /** Empty for one that only decorates. */
  label: string;
  fit?: 'cover' | 'contain';
  /** Called once it has loaded, with its width over its height. */
  onShape?: (shape: number) => void;
}

/** Fills its parent. Members' faces and photos are never written to the phone's disk. */
export function Picture({ uri, label, fit = 'cover', onShape }: PictureProps): ReactElement {
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      alt={label}
      cachePolicy="memory"
      contentFit={fit}
      onLoad={({ source }) => onShape?.(source.width / source.height)}
      style={StyleSheet.absoluteFill}
    />
  );
}

import type { ReactElement } from 'react';

import type { PictureProps } from './Picture';

export function Picture({ uri, label, fit = 'cover', onShape }: PictureProps): ReactElement {
  return (
    <img
      key={uri}
      src={uri}
      alt={label}
      loading="lazy"
      decoding="async"
      draggable={false}
      className="absolute inset-0 h-full w-full"
      style={{ objectFit: fit }}
      onLoad={({ currentTarget: image }) => onShape?.(image.naturalWidth / image.naturalHeight)}
      // Offline, what lies under it looks better than a browser's torn picture.
      onError={({ currentTarget: image }) => (image.hidden = true)}
    />
  );
}

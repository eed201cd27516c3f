import { MAX_PHOTO_SIDE } from '@center/core';
import { useState } from 'react';

import { encodeForUpload } from '@gateways/photoEncoder';
import { choosePhotos, type PhotoSource } from '@gateways/photoPicker';

export type PhotoProblem = `${PhotoSource}Denied` | 'unavailable' | 'unreadable' | 'tooMany';

export interface PhotoPicker {
  pick: (source: PhotoSource) => Promise<void>;
  isPreparing: boolean;
  /** Why the last pick gave fewer photos than were wanted. */
  problem?: PhotoProblem;
}

/** Takes up to `room` photos and hands over each, as a JPEG that is ready to upload. */
export function usePhotoPicker(
  room: number,
  onPhoto: (uri: string) => void,
  longestSide = MAX_PHOTO_SIDE,
): PhotoPicker {
  const [isPreparing, setPreparing] = useState(false);
  const [problem, setProblem] = useState<PhotoProblem>();

  async function pick(source: PhotoSource): Promise<void> {
    setProblem(undefined);
    const chosen = await choosePhotos(source, room).catch(() => null);
    if (chosen === null) return setProblem('unavailable');
    if (chosen === 'denied') return setProblem(`${source}Denied`);
    if (chosen.length > room) setProblem('tooMany');

    setPreparing(true);
    // One at a time: a decoded photo takes some 50 MB.
    for (const uri of chosen.slice(0, room)) {
      await encodeForUpload(uri, longestSide).then(onPhoto, () => setProblem('unreadable'));
    }
    setPreparing(false);
  }

  return { pick, isPreparing, problem };
}

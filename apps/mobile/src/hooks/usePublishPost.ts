import type { Post } from '@center/core/contracts';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { uploadPhoto } from '@services/api';
import { isRefusal } from '@services/apiError';
import { communityService } from '@services/community.service';

import { postKeys } from './usePosts';
import { useRequestId } from './useRequestId';

interface Draft {
  text: string;
  /** Addresses on this device. */
  photos: string[];
}

/** A retry sends only the photos that have not arrived, and never makes a second post. */
export function usePublishPost(): UseMutationResult<Post, Error, Draft> {
  const client = useQueryClient();
  const { idFor } = useRequestId();
  const uploaded = useRef(new Map<string, string>());

  return useMutation({
    async mutationFn(draft) {
      const photo_urls: string[] = [];
      for (const uri of draft.photos) {
        const url = uploaded.current.get(uri) ?? (await uploadPhoto(uri)).url;
        uploaded.current.set(uri, url);
        photo_urls.push(url);
      }
      return communityService.publish({ text: draft.text, photo_urls, request_id: idFor(draft) });
    },
    onError(error) {
      // The server keeps an unposted photo for a day only.
      if (isRefusal(error, 'foreign_photo')) uploaded.current.clear();
    },
    onSuccess: () => void client.invalidateQueries({ queryKey: postKeys.feed }),
  });
}

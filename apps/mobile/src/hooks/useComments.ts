import type { PostComment } from '@center/core/contracts';
import {
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { communityService } from '@services/community.service';

import { usePagedList } from './usePagedList';
import { postKeys, usePostsChange } from './usePosts';
import { useRequestId } from './useRequestId';

export function useComments(postId: string): UseInfiniteQueryResult<PostComment[]> {
  return usePagedList(
    postKeys.comments(postId),
    (cursor) => communityService.comments(postId, cursor),
    { staleTime: 0 },
  );
}

export function useAddComment(postId: string): UseMutationResult<PostComment, Error, string> {
  const client = useQueryClient();
  const { idFor, forget } = useRequestId();
  return useMutation({
    mutationFn: (text) => communityService.comment(postId, text, idFor(text)),
    onSuccess() {
      forget();
      void client.invalidateQueries({ queryKey: postKeys.one(postId) });
    },
  });
}

export function useDeleteComment(
  id: string,
  onDone: () => void,
): UseMutationResult<unknown, Error, void> {
  return usePostsChange(() => communityService.removeComment(id), onDone);
}

import type { FlaggedPost } from '@center/core/contracts';
import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';

import { communityService, type ReviewState } from '@services/community.service';

import { usePagedList } from './usePagedList';
import { postKeys, usePostsChange } from './usePosts';
import { useStaffWrite, type StaffWrite } from './useStaffWrite';

export function useFlaggedPosts(state: ReviewState): UseInfiniteQueryResult<FlaggedPost[]> {
  return usePagedList(postKeys.flagged(state), (cursor) => communityService.flagged(state, cursor));
}

export function useReportPost(
  id: string,
  onDone: () => void,
): UseMutationResult<unknown, Error, string> {
  return usePostsChange((reason) => communityService.report(id, reason), onDone);
}

export function useSetHidden(id: string): StaffWrite<boolean> {
  return useStaffWrite((hidden) => communityService.setHidden(id, hidden), ['posts']);
}

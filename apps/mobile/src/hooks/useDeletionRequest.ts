import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { profileService } from '@services/profile.service';

import { meKeys } from './useMe';

/** Asks for deletion with true, and withdraws the request with false. */
export function useDeletionRequest(): UseMutationResult<unknown, Error, boolean> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: profileService.setDeletionRequest,
    onSuccess: () => client.invalidateQueries({ queryKey: meKeys.profile }),
  });
}

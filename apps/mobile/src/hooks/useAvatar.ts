import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { uploadPhoto } from '@services/api';

import { useUpdateMe } from './useMe';

/** Makes a prepared photo the member's avatar, or with null removes it. */
export function useSetAvatar(
  onSuccess: () => void,
): UseMutationResult<unknown, Error, string | null> {
  const { mutateAsync: updateMe } = useUpdateMe();
  return useMutation({
    mutationFn: async (uri) => updateMe({ avatar_url: uri && (await uploadPhoto(uri)).url }),
    onSuccess,
  });
}

import type { LiveTopic } from '@center/core/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRefreshTopics } from './useRefreshTopics';

export type StaffWrite<Input = void, Output = unknown> = UseMutationResult<Output, Error, Input>;

/** A change by staff, which stays pending until the screens that it makes stale have caught up. */
export function useStaffWrite<Input = void, Output = unknown>(
  write: (input: Input) => Promise<Output>,
  stale: LiveTopic[],
): StaffWrite<Input, Output> {
  const refresh = useRefreshTopics(...stale);
  return useMutation({ mutationFn: (input) => write(input), onSuccess: refresh });
}

import type { Profile } from '@center/core/contracts';

import { useMe, useUpdateMe } from './useMe';
import { useOnline } from './useOnline';

type Setting = 'muted_categories' | 'show_in_attendee_lists';

interface ProfileSetting<Value> {
  value: Value;
  change(value: Value): void;
  error: Error | null;
  disabled: boolean;
}

/** A switch kept in the profile: it moves at once, and moves back if the server refuses. */
export function useProfileSetting<Name extends Setting>(name: Name): ProfileSetting<Profile[Name]> {
  const me = useMe();
  const { mutate, variables, isPending, error } = useUpdateMe();
  const shown: Profile = isPending ? Object.assign({}, me, variables) : me;
  return {
    value: shown[name],
    change: (value) => mutate({ [name]: value }),
    error,
    disabled: !useOnline(),
  };
}

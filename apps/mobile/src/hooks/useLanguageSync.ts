import { useEffect } from 'react';

import { rememberLanguage, useLanguageStore } from '@stores/language.store';

import { useMe, useUpdateMe } from './useMe';
import { useOnline } from './useOnline';

/**
 * Remembers the profile's language, and tells the profile about a choice made here as soon as
 * there is a connection. A choice is sent once, so two phones never undo each other in a loop.
 */
export function useLanguageSync(): void {
  const { id, locale } = useMe();
  const online = useOnline();
  const { mutate } = useUpdateMe();
  const unsent = useLanguageStore(({ chosen, sentTo }) => (sentTo === id ? null : chosen));

  useEffect(() => rememberLanguage({ profile: locale }), [locale]);

  useEffect(() => {
    if (!unsent || !online) return;
    const onSuccess = (): void => rememberLanguage({ sentTo: id });
    mutate({ locale: unsent }, { onSuccess });
  }, [id, mutate, online, unsent]);
}

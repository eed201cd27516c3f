import { chooseLocale, type Locale } from '@center/core/language';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Remembered {
  /** Picked on this phone. */
  chosen: Locale | null;
  /** The profile's language when it was last seen, so that a cold start need not wait for it. */
  profile: Locale | null;
  /** The id of the profile that has been told about `chosen`. */
  sentTo: string | null;
}

interface LanguageState extends Remembered {
  /** The language on screen. */
  locale: Locale;
  /** False until storage has been read. Nothing with words is drawn before then. */
  ready: boolean;
}

const NOTHING_REMEMBERED: Remembered = { chosen: null, profile: null, sentTo: null };

function localeOf({ chosen, profile }: Remembered): Locale {
  // In a browser, asking for the device's languages is slow enough to delay the door code.
  const device = (chosen ?? profile) ? [] : getLocales().map((tag) => tag.languageTag);
  return chooseLocale({ chosen, profile, device });
}

export const useLanguageStore = create<LanguageState>()(
  persist(
    (): LanguageState => ({
      ...NOTHING_REMEMBERED,
      locale: 'en',
      ready: false,
    }),
    {
      name: 'language',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ chosen, profile, sentTo }): Remembered => ({ chosen, profile, sentTo }),
      onRehydrateStorage: () => () => rememberLanguage({ ready: true }),
    },
  ),
);

export function rememberLanguage(change: Partial<Omit<LanguageState, 'locale'>>): void {
  useLanguageStore.setState((state) => ({ ...change, locale: localeOf({ ...state, ...change }) }));
}

export function chooseLanguage(chosen: Locale): void {
  rememberLanguage({ chosen, sentTo: null });
}

export function useLocale(): Locale {
  return useLanguageStore((state) => state.locale);
}

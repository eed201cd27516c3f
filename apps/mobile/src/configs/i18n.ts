// Hermes has no Intl.PluralRules, and i18next looks for it as it starts.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';

import { ca } from '@locales/ca';
import { catalanArticles } from '@locales/catalanArticles';
import { en } from '@locales/en';
import { es } from '@locales/es';
import { useLanguageStore } from '@stores/language.store';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance().use(initReactI18next).use(catalanArticles);

if (Platform.OS === 'web') {
  i18n.on('languageChanged', (language) => {
    document.documentElement.lang = language;
  });
}

void i18n.init({
  lng: useLanguageStore.getState().locale,
  fallbackLng: 'en',
  resources: { en: { translation: en }, es: { translation: es }, ca: { translation: ca } },
  initAsync: false,
  postProcess: catalanArticles.name,
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});

useLanguageStore.subscribe(({ locale }) => {
  if (locale !== i18n.language) void i18n.changeLanguage(locale);
});

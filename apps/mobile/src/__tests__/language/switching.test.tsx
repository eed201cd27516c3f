import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { i18n } from '@configs/i18n';
import { useConnectionStore } from '@stores/connection.store';
import { chooseLanguage, useLanguageStore } from '@stores/language.store';

import { api } from '../support/fakeApi';
import { goOffline, hearLive, renderApp } from '../support/render';
import { MEMBER } from '../support/samples';

const sentLocales = () => api.requests('PATCH /me').map(({ body }) => body.locale);

test('without a choice on this phone, the profile’s language is used and nothing is sent', async () => {
  await renderApp('preferences', { profile: { locale: 'es' } });
  await screen.findByText('Preferencias');
  expect(screen.getByRole('radio', { name: 'Español' })).toBeChecked();
  expect(sentLocales()).toEqual([]);
});

test('a choice made offline applies at once, and reaches the profile with the connection', async () => {
  await renderApp('preferences');
  await screen.findByText('Preferences');
  await goOffline();
  await userEvent.press(screen.getByTestId('language-ca'));
  expect(screen.getByText('Preferències')).toBeOnTheScreen();
  expect(sentLocales()).toEqual([]);

  act(() => useConnectionStore.setState({ connected: true }));
  await waitFor(() => expect(sentLocales()).toEqual(['ca']));
});

test('a choice made before signing in is sent once, and outlasts another phone’s', async () => {
  chooseLanguage('ca');
  await renderApp('preferences');
  await waitFor(() => expect(useLanguageStore.getState().sentTo).toBe(MEMBER.id));

  api.answer('GET /me', { ...MEMBER, locale: 'es' });
  await hearLive('profile');
  await waitFor(() => expect(useLanguageStore.getState().profile).toBe('es'));
  expect(screen.getByText('Preferències')).toBeOnTheScreen();
  expect(sentLocales()).toEqual(['ca']);
});

test.each([
  ['a stored choice', JSON.stringify({ state: { chosen: 'ca' }, version: 0 }), 'ca'],
  ['unreadable storage', '{', 'en'],
])('after %s the language is right by the time anything is drawn', async (_, stored, locale) => {
  useLanguageStore.setState({ ready: false });
  await AsyncStorage.setItem('language', stored);
  const whenReady = new Set();
  const stop = useLanguageStore.subscribe(({ ready }) => ready && whenReady.add(i18n.language));
  await useLanguageStore.persist.rehydrate();
  stop();
  expect([...whenReady]).toEqual([locale]);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import { authService } from '@services/auth.service';
import { beginSession } from '@services/session.service';
import { useConnectionStore } from '@stores/connection.store';
import { SIGNED_OUT, useSessionStore } from '@stores/session.store';

import { api } from '../support/fakeApi';
import { renderApp } from '../support/render';
import { MEMBER, QR_SECRET } from '../support/samples';

const SIGN_IN = {
  profile: MEMBER,
  qr_secret: QR_SECRET,
  access_token: 'access-1',
  refresh_token: 'refresh-1',
  sign_out_token: 'sign-out-1',
};

const secrets = () =>
  Promise.all(['tokens', 'qr-secret'].map((key) => SecureStore.getItemAsync(key)));
const plainStorage = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

/** Starts the app with nothing in memory, on the storage that an earlier sign-in left. */
async function relaunch(meanwhile = async () => {}) {
  await beginSession(SIGN_IN);
  useSessionStore.setState(SIGNED_OUT);
  await meanwhile();
  await renderApp('access', { profile: null });
}

test('a sign-in outlives a restart, with its secrets in secure storage only', async () => {
  await relaunch();
  expect(await screen.findByTestId('door-code')).toBeOnTheScreen();
  expect(await plainStorage()).not.toMatch(new RegExp(`access-1|refresh-1|${QR_SECRET}`));
});

test('secure storage that throws at launch leads to sign-in', async () => {
  await relaunch(async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt'));
  });
  expect(await screen.findByTestId('email-input')).toBeOnTheScreen();
});

test('a corrupt account leads to sign-in', async () => {
  await relaunch(() => AsyncStorage.setItem('account', '{"prof'));
  expect(await screen.findByTestId('email-input')).toBeOnTheScreen();
});

test('a keychain that outlived an uninstall is emptied', async () => {
  await relaunch(() => AsyncStorage.clear());
  expect(await screen.findByTestId('email-input')).toBeOnTheScreen();
  expect(await secrets()).toEqual([null, null]);
});

test('secure storage that cannot be written still lets a member in', async () => {
  api.answer('POST /auth/code');
  api.answer('POST /auth/verify', SIGN_IN);
  await renderApp('access', { profile: null });
  jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('Keystore fault'));

  fireEvent.changeText(await screen.findByTestId('email-input'), MEMBER.email);
  fireEvent.press(screen.getByTestId('send-code'));
  fireEvent.changeText(await screen.findByTestId('code-input'), '123456');

  expect(await screen.findByTestId('door-code')).toBeOnTheScreen();
});

test('signing out clears the phone and ends its registration, without waiting', async () => {
  api.answer('POST /auth/sign-out', () => new Promise(() => undefined));
  await relaunch();
  await screen.findByTestId('door-code');

  await act(authService.leave);

  expect(screen.getByTestId('email-input')).toBeOnTheScreen();
  expect(await secrets()).toEqual([null, null]);
  expect(await plainStorage()).not.toContain(MEMBER.email);
  expect(api.requests('POST /auth/sign-out')[0].body).toEqual({ sign_out_token: 'sign-out-1' });
});

test('a sign-out made offline keeps only its own token, and is sent once there is a connection', async () => {
  await relaunch();
  await screen.findByTestId('door-code');
  api.drop('POST /auth/sign-out');

  await act(authService.leave);
  await waitFor(() => expect(api.requests('POST /auth/sign-out')).not.toEqual([]));
  expect(await secrets()).toEqual([null, null]);
  expect(await plainStorage()).toContain('sign-out-1');
  expect(await plainStorage()).not.toMatch(new RegExp(`access-1|refresh-1|${QR_SECRET}`));

  const heard = jest.fn();
  api.answer('POST /auth/sign-out', ({ body }) => heard(body));
  await waitFor(async () => {
    act(() => useConnectionStore.setState({ connected: true, reachable: true }));
    expect(await plainStorage()).not.toContain('sign-out-1');
  });
  expect(heard).toHaveBeenCalledWith({ sign_out_token: 'sign-out-1' });
});

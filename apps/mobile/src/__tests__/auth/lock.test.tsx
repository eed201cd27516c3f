import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as LocalAuthentication from 'expo-local-authentication';

import { useSessionStore } from '@stores/session.store';

import { api } from '../support/fakeApi';
import { renderApp } from '../support/render';
import { MEMBER, QR_SECRET } from '../support/samples';

jest.mock('expo-local-authentication');

const { authenticateAsync, hasHardwareAsync, isEnrolledAsync } = jest.mocked(LocalAuthentication);

const failure = (error) => ({ success: false, error });
const SUCCESS = { success: true } as const;

const openLocked = () => renderApp('access', { lockEnabled: true });
const tryAgain = () =>
  act(async () => fireEvent.press(screen.getByRole('button', { name: 'Unlock' })));

beforeEach(() => {
  authenticateAsync.mockReset();
  hasHardwareAsync.mockResolvedValue(true);
  isEnrolledAsync.mockResolvedValue(true);
});

describe('a cold start with the lock on', () => {
  test('shows nothing of the member’s until a match, which needs no network', async () => {
    let answer;
    authenticateAsync.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    await openLocked();
    await screen.findByText('Unlock with your fingerprint or face');
    expect(screen.queryByText(/n[uú]ria/i, { includeHiddenElements: true })).toBeNull();
    expect(api.requests('GET /me')).toEqual([]);
    api.drop();

    await act(async () => answer(SUCCESS));

    expect(await screen.findByTestId('door-code')).toBeOnTheScreen();
    expect(authenticateAsync).toHaveBeenCalledTimes(1);
    expect(authenticateAsync.mock.calls[0][0]).toMatchObject({ disableDeviceFallback: true });
  });

  test('falls back to the e-mail code after three failures, and keeps the lock', async () => {
    authenticateAsync
      .mockResolvedValueOnce(failure('authentication_failed'))
      .mockResolvedValueOnce(failure('user_cancel'))
      .mockRejectedValueOnce(new Error('Sensor fault'));
    api.answer('POST /auth/code');
    api.answer('POST /auth/verify', {
      profile: MEMBER,
      qr_secret: QR_SECRET,
      access_token: 'a2',
      refresh_token: 'r2',
    });
    await openLocked();

    await screen.findByText(/2 tries left/);
    await tryAgain();
    await screen.findByText(/1 try left/);
    await tryAgain();

    expect(await screen.findByTestId('email-input')).toHaveDisplayValue('');
    fireEvent.changeText(screen.getByTestId('email-input'), MEMBER.email);
    fireEvent.press(screen.getByTestId('send-code'));
    fireEvent.changeText(await screen.findByTestId('code-input'), '123456');
    expect(await screen.findByTestId('door-code')).toBeOnTheScreen();
    expect(useSessionStore.getState().lockEnabled).toBe(true);
  });

  test.each(['lockout', 'not_enrolled', 'not_available'])(
    'goes to e-mail at once on %s',
    async (error) => {
      authenticateAsync.mockResolvedValue(failure(error));
      await openLocked();
      expect(await screen.findByText(/Sign in with an e-mail code/)).toBeOnTheScreen();
      expect(screen.queryByTestId('door-code')).toBeNull();
    },
  );

  test('does not count a prompt that the system interrupted', async () => {
    authenticateAsync.mockResolvedValueOnce(failure('system_cancel'));
    authenticateAsync.mockResolvedValueOnce(failure('authentication_failed'));
    await openLocked();
    await waitFor(() => expect(authenticateAsync).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Unlock', busy: false });
    await tryAgain();
    expect(await screen.findByText(/2 tries left/)).toBeOnTheScreen();
  });
});

test('a lock chosen on another phone does not lock this one', async () => {
  await renderApp('access', { profile: { biometric_enabled: true } });
  expect(await screen.findByTestId('door-code')).toBeOnTheScreen();
  expect(authenticateAsync).not.toHaveBeenCalled();
});

describe('the switch in Preferences', () => {
  const toggle = () => screen.getByTestId('biometric-switch');

  async function turnOn() {
    await renderApp('preferences');
    await waitFor(() => expect(toggle().props.disabled).toBe(false));
    fireEvent(toggle(), 'valueChange', true);
  }

  test('turns on after a match, and tells the profile', async () => {
    authenticateAsync.mockResolvedValue(SUCCESS);
    await turnOn();
    await waitFor(() => expect(toggle().props.value).toBe(true));
    await waitFor(() =>
      expect(api.requests('PATCH /me').at(-1)?.body).toEqual({ biometric_enabled: true }),
    );
  });

  test('stays off without a match', async () => {
    authenticateAsync.mockResolvedValue(failure('user_cancel'));
    await turnOn();
    expect(await screen.findByText(/the lock stays off/)).toBeOnTheScreen();
    expect(toggle().props.value).toBe(false);
  });

  test('is disabled, and says why, when nothing is enrolled', async () => {
    isEnrolledAsync.mockResolvedValue(false);
    await renderApp('preferences');
    expect(await screen.findByText(/Add a fingerprint or face/)).toBeOnTheScreen();
    expect(toggle().props.disabled).toBe(true);
  });
});

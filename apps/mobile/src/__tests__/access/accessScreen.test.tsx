import { signDoorCode } from '@center/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { aBooking, aClass, JUDO } from '../schedule/samples';
import { api } from '../support/fakeApi';
import { renderApp } from '../support/render';
import { MEMBER, MEMBERSHIP, NOW, QR_SECRET } from '../support/samples';

jest.mock('expo-brightness');
jest.mock('expo-keep-awake');
jest.useFakeTimers({ now: NOW });

const HOUR = 3_600_000;

const plan = (first, last, kind = 'membership') => ({
  ...MEMBERSHIP,
  id: first,
  kind,
  valid_from: `2027-${first}T00:00:00.000+01:00`,
  valid_to: `2027-${last}T23:59:59.999+01:00`,
});

const shownCode = () => screen.UNSAFE_queryByType(QRCode)?.props.value;
const codeAt = (time) => signDoorCode(MEMBER.id, QR_SECRET, time);
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

const appStateListeners = new Set<(state) => void>();
const moveApp = (state) => act(async () => [...appStateListeners].forEach((hear) => hear(state)));

/** With nothing ever answered, all that shows comes from storage. */
async function openWithoutSignal(options = {}) {
  const never = () => new Promise(() => undefined);
  for (const endpoint of ['GET /me', 'GET /me/access'] as const) api.answer(endpoint, never);
  await renderApp('access', options);
  await screen.findByTestId('access-status');
  api.drop();
}

let brightness;

beforeEach(() => {
  jest.clearAllMocks();
  brightness = 0.3;
  jest.mocked(Brightness.getBrightnessAsync).mockImplementation(async () => brightness);
  jest
    .mocked(Brightness.setBrightnessAsync)
    .mockImplementation(async (to) => void (brightness = to));
  jest.mocked(activateKeepAwakeAsync).mockResolvedValue();
  jest.mocked(AppState.addEventListener).mockImplementation((_, hear) => {
    appStateListeners.add(hear);
    return { remove: () => appStateListeners.delete(hear) };
  });
});

afterEach(() => jest.setSystemTime(NOW));

describe('the code', () => {
  test('changes exactly on the 30 s boundary, with the ring', async () => {
    await openWithoutSignal();

    await pass(NOW + 29_999 - Date.now());
    expect(shownCode()).toBe(codeAt(NOW));
    expect(screen.getByRole('timer')).toHaveAccessibleName('New code in 1 second');

    await pass(1);
    expect(shownCode()).toBe(codeAt(NOW + 30_000));
    expect(screen.getByRole('timer')).toHaveAccessibleName('New code in 30 seconds');
  });

  test('is right at once after 95 s in which no timer ran', async () => {
    await openWithoutSignal();
    await moveApp('background');
    jest.setSystemTime(NOW + 95_000);

    await moveApp('active');

    expect(shownCode()).toBe(codeAt(NOW + 95_000));
    expect(screen.getByTestId('code-seconds')).toHaveTextContent('25');
  });

  test('takes a new secret on returning to the foreground', async () => {
    await renderApp('access');
    await screen.findByTestId('door-code');
    const qr_secret = 'ab'.repeat(32);
    api.answer('GET /me/access', { qr_secret, entitlements: [MEMBERSHIP] });

    await moveApp('background');
    await moveApp('active');

    await waitFor(() => expect(shownCode()).toBe(signDoorCode(MEMBER.id, qr_secret, NOW)));
  });

  test.each([
    ['goes with a plan that ends', [plan('02-09', '03-10')], 'Expired', false],
    [
      'stays for a queued renewal',
      [plan('02-09', '03-10'), plan('03-11', '03-25')],
      'Active',
      true,
    ],
    ['comes with a plan that starts', [plan('03-11', '03-25')], 'Active', true],
  ])('at midnight, offline, %s', async (_, entitlements, status, hasCode) => {
    await openWithoutSignal({ entitlements });
    const midnight = NOW + 14 * HOUR;
    jest.setSystemTime(midnight - 1);
    await moveApp('background');
    await moveApp('active');

    await pass(1);

    expect(screen.getByTestId('access-status')).toHaveTextContent(status);
    expect(shownCode()).toBe(hasCode ? codeAt(midnight) : undefined);
  });

  test.each([
    [23, false],
    [25, true],
  ])('still shows with a secret %d h old', async (hours, warns) => {
    await openWithoutSignal({ accessFetchedAt: NOW - hours * HOUR });
    expect(shownCode()).toBe(codeAt(NOW));
    expect(screen.queryByTestId('old-secret') !== null).toBe(warns);
  });
});

test.each([
  ['Active', 'Monthly · until 25 Mar', [plan('03-01', '03-25')], true],
  ['Ending soon', 'Monthly · until 12 Mar', [plan('02-11', '03-12')], true],
  ['Active', 'Renewed until 25 Mar', [plan('02-11', '03-12'), plan('03-13', '03-25')], true],
  ['Day pass', 'Valid all day today, 10 Mar', [plan('03-10', '03-10', 'day_pass')], true],
  ['Starts later', 'Monthly · starts on 15 Mar', [plan('03-15', '03-25')], false],
  ['Expired', 'Monthly · ended on 9 Mar', [plan('02-08', '03-09')], false],
  ['No pass', 'You need a pass to come in', [], false],
])('the chip reads %s', async (chip, line, entitlements, admits) => {
  await openWithoutSignal({ entitlements });
  expect(screen.getByTestId('access-status')).toHaveTextContent(chip);
  expect(screen.getByText(line)).toBeOnTheScreen();
  expect(shownCode() !== undefined).toBe(admits);
  expect(screen.queryByRole('button', { name: 'Go to the Shop' }) === null).toBe(admits);
});

test.each([
  ['Next class', aBooking()],
  ['Number 3 on the waitlist', aBooking('waitlisted', 3)],
])('the class under the code is captioned %s', async (caption, booking) => {
  const session = aClass({ starts_at: '2027-03-10T19:00:00+01:00' });
  api.answer('GET /disciplines', { items: [JUDO] });
  api.answer('GET /bookings', { items: [{ ...booking, session }] });
  await renderApp('access');
  expect(await screen.findByText('Judo · Today · 19:00')).toBeOnTheScreen();
  expect(screen.getByText(caption)).toBeOnTheScreen();
});

describe('the screen', () => {
  test('is bright and awake only while the code is in front', async () => {
    await openWithoutSignal();
    await waitFor(() => expect(brightness).toBe(1));

    await moveApp('inactive');
    await waitFor(() => expect(brightness).toBe(0.3));
    await moveApp('active');
    await waitFor(() => expect(brightness).toBe(1));

    fireEvent.press(screen.getByRole('tab', { name: 'Schedule' }));
    await waitFor(() => expect(brightness).toBe(0.3));
    const held = jest.mocked(activateKeepAwakeAsync).mock.calls;
    expect(held).toHaveLength(2);
    expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual(expect.arrayContaining(held));
  });

  test('returns to automatic brightness on Android', async () => {
    await openWithoutSignal();
    const android = jest.replaceProperty(Platform, 'OS', 'android');
    await moveApp('background');
    await waitFor(() => expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalled());
    android.restore();
  });

  test('keeps its brightness when there is no code', async () => {
    await openWithoutSignal({ entitlements: [] });
    expect(brightness).toBe(0.3);
  });

  test('shows the code when brightness and wake lock are refused', async () => {
    jest.mocked(Brightness.getBrightnessAsync).mockRejectedValue(new Error('Unavailable'));
    jest.mocked(activateKeepAwakeAsync).mockRejectedValue(new Error('Battery saver'));
    await openWithoutSignal();
    expect(shownCode()).toBe(codeAt(NOW));
  });
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { endSession } from '@services/session.service';
import { serverNow } from '@stores/clock.store';

import { api } from '../support/fakeApi';
import { currentRoute, hearLive, renderApp } from '../support/render';
import { BOXING, inboxOf, promotion } from './samples';

const system = jest.mocked(Notifications);
let scheduled = [];

function permissionIs(status: string) {
  system.getPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' } as never);
}

function booking(id: string, status: string, starts_at: string) {
  const session = { id, discipline_id: BOXING.id, starts_at, duration_min: 60, room: 'Ring' };
  return { id, session_id: id, status, session: { ...session, status: 'scheduled' } };
}

async function startWithReminder() {
  api.answer('GET /bookings', {
    items: [
      booking('too-soon', 'booked', '2027-03-10T10:30:00+01:00'),
      booking('evening', 'booked', '2027-03-10T19:00:00+01:00'),
      booking('waiting', 'waitlisted', '2027-03-11T19:00:00+01:00'),
    ],
  });
  await renderApp('preferences');
  await waitFor(() =>
    expect(scheduled).toMatchObject([
      { content: { title: 'Boxing starts in an hour', body: 'At 19:00. Room: Ring.' } },
    ]),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  permissionIs('granted');
  api.answer('GET /disciplines', { items: [BOXING] });
  scheduled = [];
  system.scheduleNotificationAsync.mockImplementation(async (one) => String(scheduled.push(one)));
  system.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    scheduled = scheduled.filter(({ trigger }) => !trigger);
  });
});

test('permission is asked for once, and news is then shown by the system', async () => {
  permissionIs('undetermined');
  system.requestPermissionsAsync.mockResolvedValue({ granted: true } as never);
  await renderApp('notifications');
  await screen.findByText('No notifications');
  api.answer('GET /notifications', inboxOf(promotion('one')));
  await hearLive('notifications');

  await waitFor(() =>
    expect(scheduled).toMatchObject([{ content: { title: 'You have a place in Boxing' } }]),
  );
  expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(api.requests('POST /devices')[0].body.push_token).toMatch(/^live:/);
});

test('a denial is explained in Preferences, and registers nothing', async () => {
  permissionIs('denied');
  await renderApp('preferences');
  await screen.findByText('This phone blocks our notifications.');
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(api.requests('POST /devices')).toEqual([]);
});

test.each([
  ['denied', () => permissionIs('denied')],
  ['failing', () => system.getPermissionsAsync.mockRejectedValue(new Error('No service'))],
])('the inbox fills while notifications are %s', async (_, arrange) => {
  arrange();
  system.scheduleNotificationAsync.mockRejectedValue(new Error('Not allowed'));
  await renderApp('notifications');
  await screen.findByText('No notifications');
  api.answer('GET /notifications', inboxOf(promotion('one')));
  await hearLive('notifications');
  await screen.findByText('You have a place in Boxing');
});

test('a reminder rings an hour ahead by the server’s clock, and goes with its booking', async () => {
  await startWithReminder();
  const ringsAt = scheduled[0].trigger.date + serverNow() - Date.now();
  expect((ringsAt - Date.parse('2027-03-10T18:00:00+01:00')) / 60_000).toBeCloseTo(0, 0);

  api.answer('GET /bookings', { items: [] });
  await hearLive('bookings');
  await waitFor(() => expect(scheduled).toEqual([]));
});

test.each([
  ['muting classes', () => fireEvent(screen.getByLabelText('Classes'), 'valueChange', false)],
  ['signing out', () => act(endSession)],
])('%s removes the reminders', async (_, action) => {
  await startWithReminder();
  await action();
  await waitFor(() => expect(scheduled).toEqual([]));
});

test('the tap that launched the app opens its class', async () => {
  const data = { target_type: 'session', target_id: 'evening' };
  system.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data } } },
  } as never);
  await renderApp('home');
  await waitFor(() => expect(currentRoute()).toMatchObject({ params: { id: 'evening' } }));
});

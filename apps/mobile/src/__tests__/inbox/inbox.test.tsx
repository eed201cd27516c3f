import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { push } from '@gateways/push';
import type { scriptedPush } from '@gateways/scriptedPush';
import { chooseLanguage } from '@stores/language.store';

import { api } from '../support/fakeApi';
import { currentRoute, hearLive, renderApp } from '../support/render';
import { inboxOf, promotion } from './samples';

jest.mock('@gateways/push', () => ({
  push: jest.requireActual('@gateways/scriptedPush').scriptedPush('scripted-token'),
}));

const INBOX = 'GET /notifications';
const READ = 'POST /notifications/:id/read';

test('the device is registered with the gateway’s token', async () => {
  await renderApp('home');
  await waitFor(() => expect(api.requests('POST /devices')).toHaveLength(1));
  expect(api.requests('POST /devices')[0].body).toEqual({
    push_token: 'scripted-token',
    platform: 'ios',
  });
});

test('only news that is unread and not muted is pushed, and once', async () => {
  const received = jest.fn();
  const stop = push.onReceive(received);
  api.answer(INBOX, inboxOf(promotion('old')));
  await renderApp('home', { profile: { muted_categories: ['community'] } });
  await screen.findByLabelText('Notifications, 1 unread');

  const muted = promotion('muted', { category: 'community' });
  api.answer(
    INBOX,
    inboxOf(promotion('new'), muted, promotion('seen', { read: true }), promotion('old')),
  );
  await hearLive('notifications');
  await screen.findByLabelText('Notifications, 3 unread');

  expect(received.mock.calls).toMatchObject([
    [{ title: 'You have a place in Boxing', target: { id: 'new' } }],
  ]);
  stop();
});

test('opening a push marks it read and follows it, also to a class that is gone', async () => {
  api.answer(READ);
  await renderApp('home');
  await screen.findByLabelText('Notifications');
  const script = push as ReturnType<typeof scriptedPush>;
  act(() => script.open({ id: 'one', target_type: 'session', target_id: 'gone' }));

  await screen.findByText('This is no longer available.');
  expect(currentRoute()).toMatchObject({ name: 'ClassDetail', params: { id: 'gone' } });
  expect(api.requests(READ)[0].params).toEqual({ id: 'one' });
});

test('what is already in the inbox follows the language, offline too', async () => {
  api.answer(INBOX, inboxOf(promotion('one')));
  await renderApp('notifications');
  await screen.findByText('You have a place in Boxing');
  api.drop();
  act(() => chooseLanguage('ca'));
  await screen.findByText('Tens plaça a Boxa');
});

test('everything can be marked as read', async () => {
  api.answer(INBOX, inboxOf(promotion('one'), promotion('two')));
  api.answer('POST /notifications/read', () => {
    api.answer(INBOX, inboxOf(promotion('one', { read: true }), promotion('two', { read: true })));
  });
  await renderApp('notifications');
  await userEvent.press(await screen.findByLabelText('Mark all as read'));
  await screen.findByText('You’re up to date');
  expect(screen.queryByText('New')).toBeNull();
});

import type { Center, Endpoint, LiveTopic, Profile } from '@center/core/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, configure, render, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { queryClient } from '@configs/queryClient';
import { navigationRef } from '@routes/navigation';
import * as deferredScreens from '@screens/deferred';
import { listenLive } from '@services/live.service';
import { beginSession, endSession, saveAccount } from '@services/session.service';
import { useCenterStore } from '@stores/center.store';
import { useClockStore } from '@stores/clock.store';
import { useConnectionStore } from '@stores/connection.store';
import { rememberLanguage } from '@stores/language.store';
import { useReceiptsStore } from '@stores/receipts.store';
import { useSessionStore, type Account } from '@stores/session.store';

import { App } from '../../App';
import { api } from './fakeApi';
import { CENTER, MEMBER, MEMBERSHIP, NOW, QR_SECRET } from './samples';

// Loads them now, since compiling them on a cold cache would outlast a wait in the first test.
Object.values(deferredScreens);

// A wait ends as soon as its condition holds; the default second is too short on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

interface Options extends Partial<Omit<Account, 'profile'>> {
  /** Changes to the sample member, or null to start signed out. */
  profile?: Partial<Profile> | null;
  center?: Partial<Center>;
}

/** Answers what every signed-in app asks, unless the test already has. */
function answerTheBasics(center: Center, profile: Profile, entitlements: Account['entitlements']) {
  const server_time = new Date(NOW).toISOString();
  const basics: Partial<Record<Endpoint, object>> = {
    'GET /center': center,
    'GET /me': () => profile,
    'PATCH /me': ({ body }) => (profile = { ...profile, ...body }),
    'GET /me/access': { qr_secret: QR_SECRET, entitlements, server_time },
    'GET /me/stats': { streak: 0, total_classes: 0, training_days_this_month: 0 },
    'GET /notifications': { items: [], unread_count: 0 },
    'GET /bookings': { items: [] },
    'GET /disciplines': { items: [] },
    'GET /products': { items: [] },
    'GET /purchases': { items: [] },
    'GET /welcome-messages': { items: [] },
    'POST /devices': {},
  };
  for (const [endpoint, data] of Object.entries(basics) as [Endpoint, object][]) {
    if (!api.isAnswered(endpoint)) api.answer(endpoint, data);
  }
}

/** Text outside a `Text`, which a browser shows and a phone cannot. */
function looseText(node, isInText = false): string[] {
  if (typeof node === 'string') return isInText ? [] : [node];
  return (node?.children ?? []).flatMap((child) => looseText(child, node.type === 'Text'));
}

/** A cold start of the whole app at `/app/<link>`, by default as a member with a running plan. */
export async function renderApp(link: string, options: Options = {}) {
  const { profile: changes, center: centerChanges, entitlements = [MEMBERSHIP], ...rest } = options;
  const center = { ...CENTER, ...centerChanges };
  const profile = { ...MEMBER, ...changes };
  answerTheBasics(center, profile, entitlements);
  useCenterStore.setState(center);
  useClockStore.setState({ offset: NOW - Date.now() });
  if (changes !== null) {
    await beginSession({ profile, qr_secret: QR_SECRET, access_token: 'a', refresh_token: 'r' });
    await saveAccount({ entitlements, accessFetchedAt: NOW, ...rest });
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`https://center.test/app/${link}`);
  jest.mocked(listenLive).mockClear();
  const app = render(<App />);
  await waitFor(() => {
    expect(navigationRef.isReady()).toBe(true);
    // For a member who is let in, the background work starts after the first paint.
    const { profile, locked } = useSessionStore.getState();
    if (profile?.display_name && !locked) expect(listenLive).toHaveBeenCalled();
  });
  expect([app.toJSON()].flat().flatMap((node) => looseText(node))).toEqual([]);
  return app;
}

export const currentRoute = () => navigationRef.getCurrentRoute();

/** The server says over the live connection that something changed. */
export async function hearLive(topic: LiveTopic) {
  await act(async () => jest.mocked(listenLive).mock.lastCall?.[0].onTopic(topic));
}

/** Any late reply would show the app to be online, also one to a tab that is drawn ahead. */
export async function goOffline() {
  await waitFor(() => expect(api.requests('GET /purchases')).not.toEqual([]));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  act(() => useConnectionStore.setState({ connected: false }));
}

afterEach(async () => {
  cleanup();
  await endSession();
  queryClient.clear();
  useConnectionStore.setState({ connected: true, reachable: true });
  useReceiptsStore.setState({ held: [], orderedDay: undefined });
  rememberLanguage({ chosen: null, profile: null, sentTo: null });
  await AsyncStorage.clear();
});

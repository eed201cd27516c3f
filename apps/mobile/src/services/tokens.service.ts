import type { Tokens } from '@center/core/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { otherTabs } from '@gateways/otherTabs';
import { useConnectionStore } from '@stores/connection.store';
import { useSessionStore } from '@stores/session.store';

import { isUnauthorized } from './apiError';
import { endSession, latestTokens, saveTokens } from './session.service';
import { send } from './transport';

const renewals = new WeakMap<Tokens, Promise<void>>();

const areCurrent = (tokens: Tokens): boolean => useSessionStore.getState().tokens === tokens;

async function rotate(expired: Tokens): Promise<void> {
  const { refresh_token } = (await latestTokens()) ?? expired;
  try {
    const fresh = await send<Tokens>({
      method: 'POST',
      url: '/auth/refresh',
      data: { refresh_token },
    });
    if (areCurrent(expired)) await saveTokens(fresh);
  } catch (error) {
    if (isUnauthorized(error) && areCurrent(expired)) await endSession();
    throw error;
  }
}

/** Replaces tokens that the server turned down. Everyone who held the same ones shares one call. */
export async function renewTokens(expired: Tokens): Promise<void> {
  if (!areCurrent(expired)) return;
  const renewal =
    renewals.get(expired) ??
    otherTabs.takeTurns(() => rotate(expired)).finally(() => renewals.delete(expired));
  renewals.set(expired, renewal);
  await renewal;
}

/** Each sign-out that the server has not heard of is a storage key: this, then its token. */
const UNSENT = 'sign-out:';

/** Until storage has been looked at, an earlier launch may have left one. */
let mayHaveUnsent = true;

async function sendSignOut(key: string): Promise<void> {
  const data = { sign_out_token: key.slice(UNSENT.length) };
  await send({ method: 'POST', url: '/auth/sign-out', data });
  await AsyncStorage.removeItem(key);
}

function tryAgainLater(): void {
  mayHaveUnsent = true;
}

async function sendUnsent(): Promise<void> {
  mayHaveUnsent = false;
  for (const key of await AsyncStorage.getAllKeys()) {
    if (key.startsWith(UNSENT)) await sendSignOut(key);
  }
}

useConnectionStore.subscribe(({ connected, reachable }) => {
  if (connected && reachable && mayHaveUnsent) sendUnsent().catch(tryAgainLater);
});

/** Ends a sign-in on the server, now or when it is next reached. Nothing waits for its answer. */
export async function revokeTokens({ sign_out_token }: Tokens): Promise<void> {
  const key = UNSENT + sign_out_token;
  await AsyncStorage.setItem(key, 'unsent').catch(() => undefined);
  sendSignOut(key).catch(tryAgainLater);
}

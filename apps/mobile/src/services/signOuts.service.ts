import type { Tokens } from '@center/core/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { useConnectionStore } from '@stores/connection.store';

import { callApi } from './api';

/** Each sign-out that the server has not heard of is a storage key: this, then its token. */
const UNSENT = 'sign-out:';

/** Until storage has been looked at, an earlier launch may have left one. */
let mayHaveUnsent = true;

async function sendSignOut(key: string): Promise<void> {
  const body = { sign_out_token: key.slice(UNSENT.length) };
  await callApi('POST /auth/sign-out', { body });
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

export function sendSignOutsWhenOnline(): void {
  useConnectionStore.subscribe(({ connected, reachable }) => {
    if (connected && reachable && mayHaveUnsent) sendUnsent().catch(tryAgainLater);
  });
}

/** Ends a sign-in on the server, now or when it is next reached. Nothing waits for its answer. */
export async function revokeTokens({ sign_out_token }: Tokens): Promise<void> {
  const key = UNSENT + sign_out_token;
  await AsyncStorage.setItem(key, 'unsent').catch(() => undefined);
  sendSignOut(key).catch(tryAgainLater);
}

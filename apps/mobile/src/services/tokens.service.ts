import type { Tokens } from '@center/core/contracts';

import { otherTabs } from '@gateways/otherTabs';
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

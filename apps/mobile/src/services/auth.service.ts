import type { EndpointInput, Locale } from '@center/core/contracts';

import { callApi } from './api';
import { beginSession, endSession, latestTokens } from './session.service';
import { revokeTokens } from './signOuts.service';

export type SignInProof = EndpointInput<'POST /auth/verify'>['body'];

async function releaseDevice(): Promise<void> {
  const tokens = await latestTokens();
  if (tokens) await revokeTokens(tokens);
}

export const authService = {
  async requestCode(email: string, locale: Locale): Promise<void> {
    await callApi('POST /auth/code', { body: { email, locale } });
  },

  async enter(proof: SignInProof): Promise<void> {
    const signIn = await callApi('POST /auth/verify', { body: proof });
    await releaseDevice();
    await beginSession(signIn);
  },

  async leave(): Promise<void> {
    await releaseDevice();
    await endSession();
  },

  async leaveEverywhere(): Promise<void> {
    await callApi('POST /me/sign-out-everywhere');
    await endSession();
  },
};

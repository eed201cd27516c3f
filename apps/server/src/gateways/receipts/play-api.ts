import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';

export interface PlayAccess {
  apiUrl: string;
  packageName: string;
  serviceAccount: { client_email: string; private_key: KeyObject; token_uri: string };
}

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
// Two calls must fit in the 15 seconds that the app waits.
const TIMEOUT_MS = 5_000;
const tokenSchema = z.object({ access_token: z.string() });

async function fetchAccessToken(account: PlayAccess['serviceAccount']): Promise<string> {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(account.private_key);
  const response = await fetch(account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`Google refused the service account (${response.status}).`);
  return tokenSchema.parse(await response.json()).access_token;
}

/** Reads a path under the app's purchases in the Google Play Developer API. */
export async function getPurchases(access: PlayAccess, path: string): Promise<Response> {
  const token = await fetchAccessToken(access.serviceAccount);
  return fetch(
    `${access.apiUrl}/androidpublisher/v3/applications/${access.packageName}/purchases/${path}`,
    { headers: { authorization: `Bearer ${token}` }, signal: AbortSignal.timeout(TIMEOUT_MS) },
  );
}

export async function readAnswer<Body>(response: Response, schema: z.ZodType<Body>): Promise<Body> {
  if (!response.ok) throw new Error(`Google Play answered ${response.status}.`);
  return schema.parse(await response.json());
}

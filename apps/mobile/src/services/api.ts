import type { Endpoint, EndpointInput, EndpointOutput } from '@center/core/contracts';
import type { AxiosRequestConfig } from 'axios';

import { photoFile } from '@gateways/photoFile';
import { useSessionStore } from '@stores/session.store';

import { isRefusal, isUnauthorized } from './apiError';
import { endSession } from './session.service';
import { renewTokens } from './tokens.service';
import { send } from './transport';

const UPLOAD_TIMEOUT_MS = 60_000;

interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

interface CallOptions {
  /** Sent in place of the member's access token. */
  bearer?: string;
  timeout?: number;
}

type CallArguments<E extends Endpoint> =
  object extends EndpointInput<E>
    ? [input?: EndpointInput<E>, options?: CallOptions]
    : [input: EndpointInput<E>, options?: CallOptions];

async function sendAsMember<Body>(request: AxiosRequestConfig): Promise<Body> {
  const { tokens, profile } = useSessionStore.getState();
  try {
    return await send(request, tokens?.access_token);
  } catch (error) {
    if (!tokens || !isUnauthorized(error)) throw error;
    await renewTokens(tokens);
    const session = useSessionStore.getState();
    if (session.profile?.id !== profile?.id) throw error;
    return send<Body>(request, session.tokens?.access_token).catch(async (second: unknown) => {
      const current = useSessionStore.getState();
      // A phone can sleep between a refresh and its retry for longer than the new token lasts.
      if (isRefusal(second, 'token_expired') && current.profile?.id === profile?.id) {
        return sendAsMember<Body>(request);
      }
      if (isUnauthorized(second) && current.tokens === session.tokens) await endSession();
      throw second;
    });
  }
}

/** Calls a row of core's endpoint table, and rejects with an `ApiError`. */
export function callApi<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: CallArguments<E>
): Promise<EndpointOutput<E>> {
  const { params = {}, query, body }: RequestParts = input ?? {};
  const { bearer, ...settings } = options ?? {};
  const [method, path = ''] = endpoint.split(' ');
  const url = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const request = { method, url, params: query, data: body, ...settings };
  return bearer || path.startsWith('/auth/') ? send(request, bearer) : sendAsMember(request);
}

/** Uploads a JPEG from the address that the picker or the manipulator gave it. */
export async function uploadPhoto(uri: string): Promise<{ url: string }> {
  const data = new FormData();
  data.append('file', await photoFile(uri));
  return sendAsMember({ method: 'POST', url: '/media', data, timeout: UPLOAD_TIMEOUT_MS });
}

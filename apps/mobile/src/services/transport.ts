import { AxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { http } from '@configs/http';
import { learnServerTime } from '@stores/clock.store';
import { useConnectionStore } from '@stores/connection.store';

import { ApiError } from './apiError';

function unanswered(code: 'offline' | 'timeout'): ApiError {
  useConnectionStore.setState({ reachable: false });
  return new ApiError(code);
}

async function exchange(request: AxiosRequestConfig): Promise<AxiosResponse> {
  try {
    return await http.request(request);
  } catch (error) {
    if (isCancel(error) || !(error instanceof AxiosError)) throw error;
    throw unanswered(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline');
  }
}

/** One round trip. Every answer sets the clock, and every failure becomes an `ApiError`. */
export async function send<Body>(request: AxiosRequestConfig, bearer?: string): Promise<Body> {
  const sentAt = Date.now();
  const { status, headers, data } = await exchange({
    ...request,
    headers: bearer ? { Authorization: `Bearer ${bearer}` } : {},
  });

  const serverTime = Number(headers['x-server-time']);
  // A proxy's error page or a Wi-Fi portal has no stamp, and its word signs nobody out.
  if (!serverTime) throw unanswered('offline');
  learnServerTime(serverTime, sentAt, Date.now());
  // An answer outranks the system's word: a laptop with no network still reaches its own demo.
  useConnectionStore.setState({ connected: true, reachable: true });

  if (status >= 400) throw new ApiError(data.code, status, data.message);
  return data;
}

import type { RefusalCode } from '@center/core/contracts';

/** A request that failed: refused by the server, with its status, or never answered. */
export class ApiError extends Error {
  constructor(
    readonly code: RefusalCode | 'offline' | 'timeout',
    readonly status?: number,
    message: string = code,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): boolean {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

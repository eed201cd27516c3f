import { isRefusal } from '@services/apiError';

/** Asking again would not help. A garbled link counts as gone. */
export function isGone(error: unknown): boolean {
  return isRefusal(error, 'not_found', 'invalid_request');
}

import type { DoorAnswer } from '@center/core/contracts';

import { secureStorage } from '@gateways/secureStorage';

import { callApi } from './api';
import { ApiError } from './apiError';

const PAIRING_KEY = 'door-pairing';

/** Past this, whoever showed the code has walked away or shown it again. */
const ANSWER_TIMEOUT_MS = 5000;

export interface Pairing {
  doorId: string;
  key: string;
}

const keyOf = (typed: string): string => typed.replace(/\s/g, '');

export function isKeyOf({ key }: Pairing, typed: string): boolean {
  return keyOf(typed) === key;
}

async function doorOf(key: string): Promise<string> {
  // Anything else cannot be a key, and cannot be sent in a header either.
  if (!/^[!-~]+$/.test(key)) throw new ApiError('invalid_door_key', 401);
  const options = { bearer: key, timeout: ANSWER_TIMEOUT_MS };
  return (await callApi('GET /door/pairing', {}, options)).door_id;
}

export const doorService = {
  doorOf,

  async storedPairing(): Promise<Pairing | null> {
    return JSON.parse((await secureStorage.read(PAIRING_KEY)) ?? 'null');
  },

  async pair(typedKey: string): Promise<Pairing> {
    const key = keyOf(typedKey);
    const pairing = { doorId: await doorOf(key), key };
    await secureStorage.write(PAIRING_KEY, JSON.stringify(pairing));
    return pairing;
  },

  unpair: (): Promise<void> => secureStorage.remove(PAIRING_KEY),

  verify: ({ doorId, key }: Pairing, payload: string): Promise<DoorAnswer> =>
    callApi(
      'POST /door/verify',
      { body: { payload, door_id: doorId } },
      { bearer: key, timeout: ANSWER_TIMEOUT_MS },
    ),
};

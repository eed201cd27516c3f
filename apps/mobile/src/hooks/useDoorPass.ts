import {
  accessStatus,
  DOOR_WINDOW_MS,
  SECRET_STALE_MS,
  signDoorCode,
  type AccessStatus,
} from '@center/core';
import type { Entitlement } from '@center/core/contracts';

import { useSessionStore } from '@stores/session.store';

import { useEntitlements } from './useAccess';
import { useCenter } from './useCenter';
import { useMe } from './useMe';
import { useNow } from './useNow';

interface DoorPass {
  /** Null between signing in and the first fetch of the entitlements. */
  status: AccessStatus<Entitlement> | null;
  /** Null unless an entitlement admits the member now. */
  code: string | null;
  isSecretOld: boolean;
}

/** Made from storage and the clock alone. Midnight is a window boundary, so plans end on time. */
export function useDoorPass(): DoorPass {
  const now = useNow(DOOR_WINDOW_MS);
  const { id } = useMe();
  const { time_zone } = useCenter();
  const entitlements = useEntitlements();
  const secret = useSessionStore((session) => session.qrSecret);
  const fetchedAt = useSessionStore((session) => session.accessFetchedAt);

  if (secret === null || fetchedAt === null)
    return { status: null, code: null, isSecretOld: false };
  const status = accessStatus(entitlements, now, time_zone);
  return {
    status,
    code: status.admits ? signDoorCode(id, secret, now) : null,
    isSecretOld: now - fetchedAt > SECRET_STALE_MS,
  };
}

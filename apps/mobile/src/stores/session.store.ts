import type { Entitlement, Profile, Tokens } from '@center/core/contracts';
import { create } from 'zustand';

/** What the app knows of the member without a network, apart from the secrets. */
export interface Account {
  profile: Profile | null;
  entitlements: Entitlement[];
  /** Server time of the last fetch of the door secret and entitlements. */
  accessFetchedAt: number | null;
  /** Whether this phone asks for a fingerprint or face on a cold start. */
  lockEnabled: boolean;
}

interface SessionState extends Account {
  tokens: Tokens | null;
  qrSecret: string | null;
  locked: boolean;
}

export const SIGNED_OUT: SessionState = {
  profile: null,
  entitlements: [],
  accessFetchedAt: null,
  lockEnabled: false,
  tokens: null,
  qrSecret: null,
  locked: false,
};

/** Changed through `session.service`, which keeps storage in step. */
export const useSessionStore = create<SessionState>(() => SIGNED_OUT);

import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { HOUR, SECOND } from './time';

export const DOOR_WINDOW_MS = 30 * SECOND;
/** A reader often sends one scan twice; for this long the second counts as the same entry. */
export const DOOR_REPEAT_MS = 10 * SECOND;
/** Past this age the app warns that its stored secret may be out of date. */
export const SECRET_STALE_MS = 24 * HOUR;

export interface DoorCode {
  profileId: string;
  window: number;
  signature: string;
}

const CODE_PATTERN =
  /^v1\.([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.([1-9][0-9]{0,8})\.([0-9a-f]{8})$/;

export function doorWindow(now: number): number {
  return Math.floor(now / DOOR_WINDOW_MS);
}

export function doorSignature(profileId: string, window: number, secretHex: string): string {
  const digest = hmac(sha256, hexToBytes(secretHex), utf8ToBytes(`v1.${profileId}.${window}`));
  return bytesToHex(digest.subarray(0, 4));
}

/** The text of the QR code at `now`, which must be the server's time. */
export function signDoorCode(profileId: string, secretHex: string, now: number): string {
  const window = doorWindow(now);
  return `v1.${profileId}.${window}.${doorSignature(profileId, window, secretHex)}`;
}

/** A US-layout scanner on a Spanish keyboard types `'` for `-`, and Caps Lock may be on. */
export function parseDoorCode(scan: string): DoorCode | null {
  const match = CODE_PATTERN.exec(scan.trim().toLowerCase().replaceAll("'", '-'));
  const [, profileId, window, signature] = match ?? [];
  return profileId && signature ? { profileId, window: Number(window), signature } : null;
}

export function isWindowAccepted(window: number, now: number): boolean {
  const age = doorWindow(now) - window;
  return age === 0 || age === 1;
}

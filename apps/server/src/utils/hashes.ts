import { hash, timingSafeEqual } from 'node:crypto';

export function sha256(text: string): string {
  return hash('sha256', text);
}

/** Compares in constant time. */
export function isSameSecret(given: string, expected: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}

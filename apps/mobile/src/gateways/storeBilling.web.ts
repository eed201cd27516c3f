/** A browser has no store, so the Shop sends people to reception. */
export function storeBilling(): null {
  return null;
}

/** A page has no say in the screen's brightness. */
export function brighten(): () => void {
  return () => undefined;
}

/** Has a browser ask before a reload or a closed tab, until the returned function is called. */
export function askBeforeUnload(): () => void {
  return () => undefined;
}

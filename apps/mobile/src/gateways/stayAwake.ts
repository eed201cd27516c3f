import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** Keeps the screen on until the returned function is called, unless a battery saver objects. */
export function stayAwake(): () => void {
  holds += 1;
  const tag = `stay-awake-${holds}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(() => undefined);
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}

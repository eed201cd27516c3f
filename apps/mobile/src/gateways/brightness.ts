import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

let changes = Promise.resolve();

/** In order, or a quick return to the screen would take full brightness for the member's own. */
function enqueue(change: () => Promise<void>): void {
  // A screen that stays dim can still be scanned.
  changes = changes.then(change).catch(() => undefined);
}

/** Turns the screen to full brightness until the returned function is called. */
export function brighten(): () => void {
  let previous: number | undefined;
  enqueue(async () => {
    previous = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  });
  return () =>
    enqueue(async () => {
      // Setting a level on Android would pin it, and shut out automatic brightness.
      if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
      else if (previous !== undefined) await Brightness.setBrightnessAsync(previous);
    });
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Holds something, such as the screen's brightness, only while this screen is in front. */
export function useWhileShown(hold: () => () => void): void {
  useFocusEffect(
    useCallback(() => {
      let release: (() => void) | undefined;
      function follow(state: AppStateStatus): void {
        release?.();
        // iOS ignores changes made in the background, so let go as soon as the app is inactive.
        release = state === 'background' || state === 'inactive' ? undefined : hold();
      }
      follow(AppState.currentState);
      const subscription = AppState.addEventListener('change', follow);
      return () => {
        subscription.remove();
        release?.();
      };
    }, [hold]),
  );
}

import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { useConnectionStore } from '@stores/connection.store';

function noteNetwork({ isConnected }: NetworkState): void {
  useConnectionStore.setState({ connected: isConnected !== false });
}

/** Tells TanStack Query when the app is in front and when the server can be reached. */
export function watchDevice(): void {
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state !== 'background');
    });
    return () => subscription.remove();
  });

  onlineManager.setEventListener((setOnline) => {
    const unsubscribe = useConnectionStore.subscribe(({ connected }) => setOnline(connected));
    const subscription = addNetworkStateListener(noteNetwork);
    void getNetworkStateAsync().then(noteNetwork);
    return () => {
      unsubscribe();
      subscription.remove();
    };
  });
}

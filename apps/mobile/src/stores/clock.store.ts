import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface ClockState {
  /** Milliseconds to add to the phone's clock to get the server's; null before any contact. */
  offset: number | null;
}

export const useClockStore = create<ClockState>()(
  persist((): ClockState => ({ offset: null }), {
    name: 'clock',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function serverNow(): number {
  return Date.now() + (useClockStore.getState().offset ?? 0);
}

/**
 * The server stamped its reply at some moment between `sentAt` and `receivedAt`, which bounds the
 * offset on both sides. The door forgives a late code but never an early one, so the lower bound
 * is kept. A slow reply has wide bounds, and leaves alone a better offset that lies within them.
 */
export function learnServerTime(serverTime: number, sentAt: number, receivedAt: number): void {
  const { offset } = useClockStore.getState();
  const atLeast = serverTime - receivedAt;
  const atMost = serverTime - sentAt;
  if (offset === null || offset < atLeast || offset > atMost) {
    useClockStore.setState({ offset: atLeast });
  }
}

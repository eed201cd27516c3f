import { create } from 'zustand';

interface ConnectionState {
  /** The phone has a network. */
  connected: boolean;
  /** The latest request was answered: one bar of signal is a network that carries nothing. */
  reachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  connected: true,
  reachable: true,
}));

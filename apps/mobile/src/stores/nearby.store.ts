import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** An app cannot give a permission back, so switching location off is remembered here. */
export const useNearbyStore = create<{ switchedOff: boolean }>()(
  persist((): { switchedOff: boolean } => ({ switchedOff: false }), {
    name: 'nearby',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

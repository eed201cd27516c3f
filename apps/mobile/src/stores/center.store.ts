import type { Center } from '@center/core/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const BEFORE_FIRST_CONTACT: Center = {
  name: Constants.expoConfig?.name ?? '',
  time_zone: 'Europe/Madrid',
  latitude: null,
  longitude: null,
  mode: 'production',
  stores: [],
  demo: null,
};

export const useCenterStore = create<Center>()(
  persist(() => BEFORE_FIRST_CONTACT, {
    name: 'center',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

import type { LocalDate } from '@center/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface HeldReceipt {
  profileId: string;
  productId: string;
  receipt: string;
  /** The day that a pass is for. */
  day?: LocalDate;
}

interface ReceiptsState {
  /** Paid for, or maybe so, and not yet settled by the server. They outlive a sign-out too. */
  held: HeldReceipt[];
  /** The day of the pass last ordered, for a payment that the store reports after a restart. */
  orderedDay?: LocalDate;
}

export const useReceiptsStore = create<ReceiptsState>()(
  persist((): ReceiptsState => ({ held: [] }), {
    name: 'receipts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function holdReceipt(added: HeldReceipt): void {
  useReceiptsStore.setState(({ held }) => ({
    held: held.some(({ receipt }) => receipt === added.receipt) ? held : [...held, added],
  }));
}

export function releaseReceipt(settled: string): void {
  useReceiptsStore.setState(({ held }) => ({
    held: held.filter(({ receipt }) => receipt !== settled),
  }));
}

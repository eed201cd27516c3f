import type { Door, Product } from '@center/core/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  setupService,
  type DisciplineDraft,
  type KeyedDoor,
  type ProductDraft,
} from '@services/setup.service';

import { useStaffWrite, type StaffWrite } from './useStaffWrite';

export type { KeyedDoor };

const setupKeys = {
  products: ['catalog', 'all-products'] as const,
  doors: ['staff', 'doors'] as const,
};

/** Also those that are not on sale. */
export function useAllProducts(): UseQueryResult<Product[]> {
  return useQuery({ queryKey: setupKeys.products, queryFn: setupService.products });
}

export function useSaveProduct(id?: string): StaffWrite<ProductDraft> {
  return useStaffWrite((draft) => setupService.saveProduct(draft, id), ['catalog']);
}

export function useSaveDiscipline(id?: string): StaffWrite<DisciplineDraft> {
  return useStaffWrite((draft) => setupService.saveDiscipline(draft, id), ['catalog']);
}

export function useDoors(): UseQueryResult<Door[]> {
  return useQuery({ queryKey: setupKeys.doors, queryFn: setupService.doors });
}

export function useAddDoor(): StaffWrite<string, KeyedDoor> {
  return useStaffWrite(setupService.addDoor, ['staff']);
}

export function useRevokeDoor(id: string): StaffWrite {
  return useStaffWrite(() => setupService.revokeDoor(id), ['staff']);
}

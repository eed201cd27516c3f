import type { Discipline } from '@center/core/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { scheduleService } from '@services/schedule.service';

import { useGate } from './useGate';

export function useDisciplines(): UseQueryResult<Discipline[]> {
  return useQuery({
    queryKey: ['catalog', 'disciplines'],
    queryFn: scheduleService.disciplines,
    enabled: useGate() === null,
    meta: { persist: true },
  });
}

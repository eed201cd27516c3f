import type { Discipline } from '@center/core/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '@constants/theme';
import { scheduleService } from '@services/schedule.service';
import { shadesOf, type Shades } from '@utils/shades';

import { useFormat } from './useFormat';

export interface DisciplineLook extends Shades {
  name: string;
}

const disciplineKeys = { all: ['catalog', 'disciplines'] as const };

export function useDisciplines(): UseQueryResult<Discipline[]> {
  return useQuery({
    queryKey: disciplineKeys.all,
    queryFn: scheduleService.disciplines,
    meta: { persist: true },
  });
}

/** Finds a discipline's name in the reader's language, and its colours, by id. */
export function useDisciplineLook(): (id: string) => DisciplineLook {
  const { t } = useTranslation();
  const format = useFormat();
  const { data } = useDisciplines();

  return useMemo(
    () => (id) => {
      const discipline = data?.find((candidate) => candidate.id === id);
      return discipline
        ? { name: format.name(discipline), ...shadesOf(discipline.color) }
        : { name: t('schedule.class'), ...shadesOf(colors.neutral) };
    },
    [data, format, t],
  );
}

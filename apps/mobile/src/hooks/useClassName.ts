import type { ClassSession } from '@center/core/contracts';

import { useDisciplineLook } from './useDisciplines';
import { useFormat } from './useFormat';

/** A class in one line: "Judo · Thu 7 Jan · 19:00". */
export function useClassName({ discipline_id, starts_at }: ClassSession): string {
  const format = useFormat();
  const { name } = useDisciplineLook()(discipline_id);
  return [name, format.shortDay(starts_at), format.time(starts_at)].join(' · ');
}

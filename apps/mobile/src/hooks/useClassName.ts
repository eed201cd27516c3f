import { MINUTE } from '@center/core';
import type { ClassSession } from '@center/core/contracts';

import { useDisciplineLook } from '@contexts/DisciplineLooks';
import { useWording } from '@contexts/Wording';

import { useNow } from './useNow';

/** A class in one line: "Judo · Today · 19:00" or "Judo · Fri 8 Jan · 19:00". */
export function useClassName({ discipline_id, starts_at }: ClassSession): string {
  const { format } = useWording();
  const now = useNow(MINUTE);
  const { name } = useDisciplineLook()(discipline_id);
  return [name, format.relativeDay(starts_at, now), format.time(starts_at)].join(' · ');
}

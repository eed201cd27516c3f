import { localDate, MINUTE, type LocalDate } from '@center/core';

import { useCenter } from './useCenter';
import { useNow } from './useNow';

/** The date at the center, which turns over at its midnight. */
export function useToday(): LocalDate {
  return localDate(useNow(MINUTE), useCenter().time_zone);
}

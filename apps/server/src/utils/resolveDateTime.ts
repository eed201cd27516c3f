import { atWallTime } from '@center/core';

import { Refusal } from '../refusal';

const HAS_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

/** An ISO date and time without an offset is a wall time at the center. */
export function resolveDateTime(text: string, zone: string): number {
  const at = HAS_OFFSET.test(text)
    ? Date.parse(text)
    : atWallTime(text.slice(0, 10), text.slice(11), zone);
  if (at === null) throw new Refusal('time_does_not_exist');
  return at;
}

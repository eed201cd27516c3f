import type { schedule as source } from '../en/schedule';
import type { Translation } from '../translation';

export const schedule: Translation<typeof source> = {};

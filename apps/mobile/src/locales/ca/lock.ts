import type { lock as source } from '../en/lock';
import type { Translation } from '../translation';

export const lock: Translation<typeof source> = {};

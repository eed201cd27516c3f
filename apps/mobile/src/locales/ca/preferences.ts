import type { preferences as source } from '../en/preferences';
import type { Translation } from '../translation';

export const preferences: Translation<typeof source> = {};

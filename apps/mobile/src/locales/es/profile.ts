import type { profile as source } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof source> = {};

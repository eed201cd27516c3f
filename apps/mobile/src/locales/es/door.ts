import type { door as source } from '../en/door';
import type { Translation } from '../translation';

export const door: Translation<typeof source> = {};

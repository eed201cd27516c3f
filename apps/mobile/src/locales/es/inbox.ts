import type { inbox as source } from '../en/inbox';
import type { Translation } from '../translation';

export const inbox: Translation<typeof source> = {};

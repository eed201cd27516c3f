import type { community as source } from '../en/community';
import type { Translation } from '../translation';

export const community: Translation<typeof source> = {};

import type { access as source } from '../en/access';
import type { Translation } from '../translation';

export const access: Translation<typeof source> = {};

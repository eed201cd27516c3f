import type { navigation as source } from '../en/navigation';
import type { Translation } from '../translation';

export const navigation: Translation<typeof source> = {};

import type { shop as source } from '../en/shop';
import type { Translation } from '../translation';

export const shop: Translation<typeof source> = {};

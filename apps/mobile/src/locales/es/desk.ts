import type { desk as source } from '../en/desk';
import type { Translation } from '../translation';

export const desk: Translation<typeof source> = {};

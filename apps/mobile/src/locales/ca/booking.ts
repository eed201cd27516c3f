import type { booking as source } from '../en/booking';
import type { Translation } from '../translation';

export const booking: Translation<typeof source> = {};

import { HOUR, MINUTE } from './time';

/** An entry attends a class from this long before its start to that long after, ends included. */
export const ENTRY_BEFORE_START_MS = 60 * MINUTE;
export const ENTRY_AFTER_START_MS = 30 * MINUTE;
/** A place nobody used becomes a no-show this long after the class ends. */
export const NO_SHOW_AFTER_END_MS = HOUR;

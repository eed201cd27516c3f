export const MAX_POST_LENGTH = 1000;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_POST_PHOTOS = 4;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_SIDE = 2048;
/** Faces are drawn small and by the dozen, so the app sends an avatar no larger than this. */
export const AVATAR_SIDE = 384;
export const MAX_REPEAT_WEEKS = 12;
export const SIGN_IN_CODE_DIGITS = 6;
export const DELETION_DUE_DAYS = 30;

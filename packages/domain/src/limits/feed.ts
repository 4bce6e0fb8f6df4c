export const MAX_BAD_BEAT_LENGTH = 500;

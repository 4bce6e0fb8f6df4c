export const BOT_NAME_MAX_LENGTH = 20;
export const MAX_SAVED_BOT_COUNT = 30;

/** Far above what five minutes of play can produce. */
export const MAX_TRAINING_HAND_COUNT = 300;
export const MAX_TRAINING_DECISION_COUNT = 1000;

export const CHALLENGE_LIFETIME_MS = 60_000;
export const TURN_TIMEOUT_MS = 30_000;

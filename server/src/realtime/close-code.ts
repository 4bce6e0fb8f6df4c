/** Codes below 4000 are the WebSocket standard's; the others are 4000 plus an HTTP status. */
export enum CloseCode {
  GoingAway = 1001,
  PolicyViolation = 1008,
  InternalError = 1011,
  ServiceRestart = 1012,
  Unauthorized = 4401,
  TooManySockets = 4429,
}

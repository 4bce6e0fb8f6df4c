/** The source of all business time. Queries take it as a parameter and never call SQL `now()`. */
export abstract class Clock {
  abstract now(): Date;
}

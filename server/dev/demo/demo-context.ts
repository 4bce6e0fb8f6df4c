import type { INestApplicationContext } from '@nestjs/common';
import type { OffsetClock } from '../offset-clock.js';

export const DEMO_PLAYER_NAMES = [
  'RiverRat',
  'Maya',
  'NitQueen',
  'Theo',
  'BigSlick',
  'Priya',
  'Dutch',
  'Marcus',
  'LuckyLena',
  'Sam',
  'Jonah',
  'Admin',
] as const;
export type DemoPlayerName = (typeof DEMO_PLAYER_NAMES)[number];

/** Austin, Texas. */
export const DEMO_CITY_ID = 4671654;
export const DEMO_TIME_ZONE = 'America/Chicago';

export interface DemoContext {
  app: INestApplicationContext;
  /** A seed moves it into the past to write history. It is reset to `now` before each seed. */
  clock: OffsetClock;
  /** The real time at which seeding began. */
  now: Date;
  userIds: Record<DemoPlayerName, string>;
}

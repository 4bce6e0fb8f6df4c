import type { INestApplicationContext } from '@nestjs/common';
import type { OffsetClock } from '../offset-clock.js';

/** The app derives an avatar's colour from the user id. These ids spread over its palettes. */
export const DEMO_USER_IDS = {
  RiverRat: '025b413f-8a9a-421e-a648-a7dd06839eb9',
  Maya: '2b28fef0-2b9c-414e-a5ac-06d864c2f2e3',
  NitQueen: '83333218-bd91-41b7-b03e-dca7e2dcaa37',
  Theo: 'c9546b43-9f9d-4129-8a44-9ebe89d9bf02',
  BigSlick: 'c10faa40-03ba-43db-b3f7-ba8e0445d656',
  Priya: '4c41d9c0-f075-44fe-aacc-110e4f73fd94',
  Dutch: '0994940e-8245-4cc8-9f7a-7dafb43adc4f',
  Marcus: 'ea190b2a-5806-4a9d-8c31-406deea3d685',
  LuckyLena: '40041e00-1c82-4d9e-b4b3-1bfbf8449560',
  Sam: '9f9f80d0-e730-4b28-922f-02f350e9e079',
  Jonah: '15c0cdd5-9836-404c-b6fb-b6edbc85e5de',
  Admin: 'd87064fc-83da-4265-a24c-4b62591550ff',
};
export type DemoPlayerName = keyof typeof DEMO_USER_IDS;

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

import { randomUUID } from 'node:crypto';
import { getBotStyle } from '@homefelt/domain';
import { DataSource } from 'typeorm';
import { BadgesService } from '../../src/badges/badges.service.js';
import type { SaveBotRequest } from '../../src/bots/bot.schemas.js';
import { BotsService } from '../../src/bots/bots.service.js';
import { addMilliseconds, DAY_MS } from '../../src/clock/durations.js';
import { MirrorsService } from '../../src/mirrors/mirrors.service.js';
import { type DemoContext, type DemoPlayerName } from './demo-context.js';
import { type DemoMirror, simulateDecisions } from './simulate-decisions.js';

const SAVED_BOTS: SaveBotRequest[] = [
  {
    name: 'Sleepy Pete',
    dials: { tight: 85, aggr: 10, bluff: 5, sticky: 60, sizing: 20, tilt: 55 },
  },
  {
    name: 'Two Beers In',
    dials: { tight: 10, aggr: 70, bluff: 80, sticky: 75, sizing: 60, tilt: 95 },
  },
  {
    name: 'Uncle Ray',
    dials: { tight: 60, aggr: 80, bluff: 45, sticky: 30, sizing: 75, tilt: 20 },
  },
];

const MIRRORS: (DemoMirror & { name: DemoPlayerName })[] = [
  {
    name: 'RiverRat',
    handCount: 912,
    simulatedHandCount: 304,
    dials: { tight: 45, aggr: 60, bluff: 45, sticky: 45, sizing: 50, tilt: 0 },
  },
  { name: 'BigSlick', handCount: 7655, dials: getBotStyle('maniac').dials },
  { name: 'Maya', handCount: 4120, dials: getBotStyle('shark').dials },
  { name: 'NitQueen', handCount: 1840, dials: getBotStyle('rock').dials },
  { name: 'Theo', handCount: 340, dials: getBotStyle('station').dials },
  { name: 'Priya', handCount: 64, dials: getBotStyle('gambler').dials },
];

async function seedMirrors({ app, userIds }: DemoContext): Promise<void> {
  await app.get(DataSource).transaction(async manager => {
    for (const mirror of MIRRORS) {
      await app
        .get(MirrorsService)
        .recordDecisions(
          manager,
          userIds[mirror.name],
          simulateDecisions(mirror),
        );
    }
    await app
      .get(BadgesService)
      .awardDueBadges(manager, Object.values(userIds), { isSilent: true });
  });
}

export async function seedBots(context: DemoContext): Promise<void> {
  const { app, clock, now, userIds } = context;
  clock.setTime(addMilliseconds(now, -20 * DAY_MS));
  for (const bot of SAVED_BOTS) {
    await app.get(BotsService).saveBot(userIds.RiverRat, randomUUID(), bot);
  }
  await seedMirrors(context);
}

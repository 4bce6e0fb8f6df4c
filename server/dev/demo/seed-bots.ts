import { randomUUID } from 'node:crypto';
import { type BotDials, getBotStyle } from '@homefelt/domain';
import { DataSource } from 'typeorm';
import { BadgesService } from '../../src/badges/badges.service.js';
import type { SaveBotRequest } from '../../src/bots/bot.schemas.js';
import { BotsService } from '../../src/bots/bots.service.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/clock/durations.js';
import { MirrorsService } from '../../src/mirrors/mirrors.service.js';
import { getRundownPeriod } from '../../src/rundowns/rundown-period.js';
import { RundownSender } from '../../src/rundowns/rundown-sender.js';
import { RundownsService } from '../../src/rundowns/rundowns.service.js';
import {
  DEMO_TIME_ZONE,
  type DemoContext,
  type DemoPlayerName,
} from './demo-context.js';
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

const RUNDOWN_MATCHES = [
  { isMirrorWin: true, handsPlayed: 24 },
  { isMirrorWin: false, handsPlayed: 16 },
  { isMirrorWin: true, handsPlayed: 21 },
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

async function seedRundown({
  app,
  clock,
  now,
  userIds,
}: DemoContext): Promise<void> {
  const dueAt = getRundownPeriod(now, DEMO_TIME_ZONE).startsAt;
  clock.setTime(addMilliseconds(dueAt, -10 * HOUR_MS));
  await app.get(DataSource).transaction(async manager => {
    for (const match of RUNDOWN_MATCHES) {
      await app
        .get(RundownsService)
        .recordMirrorMatch(manager, { ownerId: userIds.RiverRat, ...match });
    }
  });
  clock.setTime(dueAt);
  await app.get(RundownSender).sendDueRundowns(dueAt);
}

export async function seedBots(context: DemoContext): Promise<void> {
  const { app, clock, now, userIds } = context;
  clock.setTime(addMilliseconds(now, -20 * DAY_MS));
  for (const bot of SAVED_BOTS) {
    await app.get(BotsService).saveBot(userIds.RiverRat, randomUUID(), bot);
  }
  await seedMirrors(context);
  await seedRundown(context);
}

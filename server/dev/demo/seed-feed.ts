import { randomUUID } from 'node:crypto';
import { EntityManager, LessThan } from 'typeorm';
import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../../src/clock/durations.js';
import { OwnPostsService } from '../../src/feed/own-posts.service.js';
import { Session } from '../../src/sessions/session.entity.js';
import type { DemoContext, DemoPlayerName } from './demo-context.js';
import {
  type DemoLeague,
  OFFICE_GAME,
  SUNDAY_SHARKS,
  THURSDAY_GAME,
} from './demo-leagues.js';

const RECAP_COUNT = 12;
const RECAP_DELAY_MS = 5 * MINUTE_MS;

interface DemoBadBeat {
  author: DemoPlayerName;
  ageMs: number;
  /** The post links the league's latest session before it. */
  league?: DemoLeague;
  body: string;
}

const BAD_BEATS: DemoBadBeat[] = [
  {
    author: 'Theo',
    ageMs: 12 * MINUTE_MS,
    league: THURSDAY_GAME,
    body: 'Flopped a set of kings, got it all in, and watched runner-runner hearts. I need a minute.',
  },
  {
    author: 'BigSlick',
    ageMs: 4 * DAY_MS,
    body: 'Ace-king against ace-queen. Queen on the river. Third time this month, and yes, I am counting.',
  },
  {
    author: 'RiverRat',
    ageMs: 6 * DAY_MS + 3 * HOUR_MS,
    league: SUNDAY_SHARKS,
    body: 'Turned the nut flush and did the slow, sad call. The board paired. Maya had been sitting on pocket fours the whole time.',
  },
  {
    author: 'NitQueen',
    ageMs: 9 * DAY_MS,
    league: THURSDAY_GAME,
    body: 'Folded for two hours, finally found aces, lost to seven-deuce. “It was suited.”',
  },
  {
    author: 'Priya',
    ageMs: 12 * DAY_MS,
    league: OFFICE_GAME,
    body: 'Lost with a full house to someone who asked whether four of a kind is good.',
  },
];

async function seedBadBeats({
  app,
  clock,
  now,
  userIds,
}: DemoContext): Promise<void> {
  for (const { author, ageMs, league, body } of BAD_BEATS) {
    const postedAt = addMilliseconds(now, -ageMs);
    const session =
      league &&
      (await app.get(EntityManager).findOne(Session, {
        where: { leagueId: league.id, startedAt: LessThan(postedAt) },
        order: { startedAt: 'DESC' },
      }));
    clock.setTime(postedAt);
    await app.get(OwnPostsService).createBadBeat(userIds[author], {
      id: randomUUID(),
      body,
      sessionId: session?.id,
    });
  }
}

/** The commissioner of each recent session posts its recap. */
async function seedRecaps({ app, clock, now }: DemoContext): Promise<void> {
  const sessions = await app.get(EntityManager).find(Session, {
    where: { status: 'locked' },
    relations: { league: true },
    order: { startedAt: 'DESC' },
    take: RECAP_COUNT,
  });
  for (const { id, endedAt, league } of sessions) {
    if (league.commissionerId !== null) {
      clock.setTime(addMilliseconds(endedAt ?? now, RECAP_DELAY_MS));
      await app
        .get(OwnPostsService)
        .setRecapPostState(league.commissionerId, id, { isPosted: true });
    }
  }
}

/** Big wins and achievements were posted as the demo sessions locked. */
export async function seedFeed(context: DemoContext): Promise<void> {
  await seedBadBeats(context);
  await seedRecaps(context);
}

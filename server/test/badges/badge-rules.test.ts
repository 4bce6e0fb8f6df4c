import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { BadgeCode } from '../../src/badges/badge-definitions.js';
import { BadgesService } from '../../src/badges/badges.service.js';
import { DAY_MS } from '../../src/clock/durations.js';
import { Match } from '../../src/matches/match.entity.js';
import { MirrorProfile } from '../../src/mirrors/mirror-profile.entity.js';
import { createTestHistory } from '../support/history-factories.js';
import { findBadge } from '../support/profile-queries.js';
import {
  createTestGuest,
  lockTestSession,
  playTestSession,
  sendEndSession,
  sendGuestLink,
  startTestSession,
} from '../support/session-factories.js';
import { addTestMember } from '../support/league-factories.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser, type TestUser } from '../support/user-factories.js';

const server = await startTestServer();

async function hasEarned(player: TestUser, code: BadgeCode): Promise<boolean> {
  const badge = await findBadge(code, player);
  return Boolean(badge?.earnedAt);
}

function awardBadges(player: TestUser): Promise<void> {
  return server.app
    .get(BadgesService)
    .awardDueBadges(server.manager, [player.id], { isSilent: true });
}

describe('session badges', () => {
  it.each([
    { code: 'feltMileage', nets: Array(10).fill(0), hours: 10, isEarned: true },
    {
      code: 'feltMileage',
      nets: Array(9).fill(0),
      hours: 11.1,
      isEarned: false,
    },
    { code: 'theHaul', nets: [20_000], hours: 1, isEarned: true },
    { code: 'theHaul', nets: [19_999, 19_999], hours: 1, isEarned: false },
    { code: 'firstDinner', nets: [100], hours: 1, isEarned: true },
    { code: 'firstDinner', nets: [-100], hours: 1, isEarned: false },
    { code: 'heater', nets: [-100, 100, 100, 100], hours: 1, isEarned: true },
    { code: 'heater', nets: [100, 100, 0, 100], hours: 1, isEarned: false },
  ] as const)(
    'gives $code isEarned $isEarned for $hours h nights of $nets',
    async ({ code, nets, hours, isEarned }) => {
      const { player } = await createTestHistory(server, [...nets], { hours });

      expect(await hasEarned(player, code)).toBe(isEarned);
    },
  );

  it('awards Road Gambler for a night in each of three leagues', async () => {
    const { player } = await createTestHistory(server, [-100]);

    await createTestHistory(server, [-100], { commissioner: player });
    await createTestHistory(server, [-100], { commissioner: player });

    expect(await hasEarned(player, 'roadGambler')).toBe(true);
  });

  it('measures The Haul by the session’s buy-in, not a later one', async () => {
    const { league, player } = await createTestHistory(server, [6000]);

    await player.api
      .patch(`/leagues/${league.id}`)
      .send({ buyIn: 100 })
      .expect(200);

    expect(await findBadge('theHaul', player)).toMatchObject({
      progress: 3,
      target: 10,
    });
  });
});

describe('Season Champion', () => {
  it('goes to the leader alone when the season is archived', async () => {
    const { player, opponent } = await createTestHistory(server, [500]);

    server.clock.advanceBy(101 * DAY_MS);
    await server.runJobs();

    expect(await hasEarned(player, 'seasonChampion')).toBe(true);
    expect(await hasEarned(opponent, 'seasonChampion')).toBe(false);
  });

  it('is not awarded during the season', async () => {
    const { player } = await createTestHistory(server, [500]);

    expect(await hasEarned(player, 'seasonChampion')).toBe(false);
  });

  it('waits while the archived season has an open session', async () => {
    const { league, player } = await createTestHistory(server, [500]);
    await startTestSession(league);

    server.clock.advanceBy(101 * DAY_MS);
    await server.runJobs();

    expect(await hasEarned(player, 'seasonChampion')).toBe(false);
  });

  it('goes to the leader when that session is discarded', async () => {
    const { league, player } = await createTestHistory(server, [500]);
    const session = await startTestSession(league);
    server.clock.advanceBy(101 * DAY_MS);
    await server.runJobs();

    await sendEndSession(session);

    expect(await hasEarned(player, 'seasonChampion')).toBe(true);
  });

  it('goes to a member who becomes the leader when a guest is linked', async () => {
    const { league, player, opponent } = await createTestHistory(
      server,
      [-500],
    );
    const guest = await createTestGuest(league);
    await playTestSession(server, league, [
      { player, net: 900 },
      { player: guest, net: -900 },
    ]);
    server.clock.advanceBy(101 * DAY_MS);
    await server.runJobs();

    await sendGuestLink(league, guest, opponent).expect(204);

    expect(await hasEarned(player, 'seasonChampion')).toBe(true);
  });

  it('goes to a leader who sat out that session once it locks', async () => {
    const { league, player, opponent } = await createTestHistory(server, [500]);
    const newcomer = await addTestMember(server, league);
    const session = await startTestSession(league);
    server.clock.advanceBy(101 * DAY_MS);
    await server.runJobs();

    await lockTestSession(session, [
      { player: newcomer, net: 100 },
      { player: opponent, net: -100 },
    ]);

    expect(await hasEarned(player, 'seasonChampion')).toBe(true);
  });
});

describe('heads-up badges', () => {
  it.each([
    {
      code: 'firstKnockout',
      kind: 'challenge',
      winnerSeatIndex: 1,
      endReason: 'bust',
      isEarned: true,
    },
    {
      code: 'firstKnockout',
      kind: 'mirror',
      winnerSeatIndex: 0,
      endReason: 'bust',
      isEarned: true,
    },
    {
      code: 'firstKnockout',
      kind: 'mirror',
      winnerSeatIndex: 1,
      endReason: 'bust',
      isEarned: false,
    },
    {
      code: 'suddenDeath',
      kind: 'challenge',
      winnerSeatIndex: 0,
      endReason: 'overtime',
      isEarned: true,
    },
    {
      code: 'suddenDeath',
      kind: 'challenge',
      winnerSeatIndex: 0,
      endReason: 'bust',
      isEarned: false,
    },
  ] as const)(
    'gives $code isEarned $isEarned when seat $winnerSeatIndex wins a $kind match by $endReason',
    async ({ code, kind, winnerSeatIndex, endReason, isEarned }) => {
      const players = [
        await createTestUser(server),
        await createTestUser(server),
      ];
      const winner = players[winnerSeatIndex];
      await server.manager.insert(Match, {
        id: randomUUID(),
        kind,
        player1Id: players[0].id,
        player2Id: players[1].id,
        winnerId: winner.id,
        endReason,
        startedAt: server.clock.now(),
        endedAt: server.clock.now(),
      });

      await awardBadges(winner);

      expect(await hasEarned(winner, code)).toBe(isEarned);
    },
  );
});

describe('mirror badges', () => {
  it.each([
    ['silverMirror', false, 199],
    ['silverMirror', true, 200],
    ['goldMirror', true, 600],
    ['platinumMirror', true, 1500],
    ['diamondMirror', true, 3500],
    ['fireMirror', false, 6999],
    ['fireMirror', true, 7000],
  ] as const)(
    'gives %s isEarned %s at %d hands',
    async (code, isEarned, handsTrained) => {
      const player = await createTestUser(server);
      await server.manager.insert(MirrorProfile, {
        userId: player.id,
        handsTrained,
        situations: {},
      });

      await awardBadges(player);

      expect(await hasEarned(player, code)).toBe(isEarned);
    },
  );
});

import { expect, it } from 'vitest';
import { Badge } from '../../src/badges/badge.entity.js';
import { BadgesService } from '../../src/badges/badges.service.js';
import { DAY_MS } from '../../src/clock/durations.js';
import { Notification } from '../../src/notifications/notification.entity.js';
import { createTestHistory } from '../support/history-factories.js';
import { findBadge } from '../support/profile-queries.js';
import { startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';
import { createTestUser, type TestUser } from '../support/user-factories.js';

const server = await startTestServer();
const badgesService = server.app.get(BadgesService);

/** A player who qualifies for First Dinner and has not been given it. */
async function createDuePlayer(): Promise<TestUser> {
  const { player } = await createTestHistory(server, [500]);
  await server.manager.delete(Badge, { userId: player.id });
  await server.manager.delete(Notification, { userId: player.id });
  return player;
}

function awardBadges(player: TestUser, isSilent = false): Promise<void> {
  return server.manager.transaction(manager =>
    badgesService.awardDueBadges(manager, [player.id], { isSilent }),
  );
}

function countNotifications(player: TestUser): Promise<number> {
  return server.manager.countBy(Notification, { userId: player.id });
}

it('reports progress while a badge is locked', async () => {
  const { player } = await createTestHistory(server, [500], { hours: 4.9 });

  expect(await findBadge('feltMileage', player)).toMatchObject({
    earnedAt: null,
    progress: 4,
    target: 100,
  });
});

it('sends the player an event to celebrate', async () => {
  const player = await createTestUser(server);
  const socket = await connectTestSocket(server, player);

  await createTestHistory(server, [500], { commissioner: player });

  expect(await socket.waitForEvent('badge.earned')).toMatchObject({
    badge: { code: 'firstDinner', name: 'First Dinner' },
  });
});

it('notifies the player with a link to the badge', async () => {
  const player = await createDuePlayer();

  await awardBadges(player);

  const response = await player.api.get('/notifications');
  expect(response.body.items).toMatchObject([
    { link: 'homefelt://badges?badgeCode=firstDinner' },
  ]);
});

it('posts an achievement to the feed', async () => {
  const { player } = await createTestHistory(server, [500]);

  const response = await player.api.get('/feed');

  expect(response.body.items).toMatchObject([
    { kind: 'achievement', badge: { code: 'firstDinner' } },
  ]);
});

it('keeps the first date when a badge is awarded again', async () => {
  const { player } = await createTestHistory(server, [500]);
  const earnedAt = server.clock.now().toISOString();
  server.clock.advanceBy(DAY_MS);

  await awardBadges(player);

  expect(await findBadge('firstDinner', player)).toMatchObject({ earnedAt });
});

it('announces a badge once when two awards race', async () => {
  const player = await createDuePlayer();

  await Promise.all([awardBadges(player), awardBadges(player)]);

  expect(await countNotifications(player)).toBe(1);
});

it('awards without announcing when isSilent is set', async () => {
  const player = await createDuePlayer();

  await awardBadges(player, true);

  expect(await findBadge('firstDinner', player)).toMatchObject({
    earnedAt: expect.any(String),
  });
  expect(await countNotifications(player)).toBe(0);
});

it('revokes only the badges whose rule no longer holds', async () => {
  const { player } = await createTestHistory(server, [500]);
  await server.manager.insert(Badge, {
    userId: player.id,
    code: 'theHaul',
    earnedAt: server.clock.now(),
  });

  await badgesService.revokeUnearnedBadges(server.manager, [player.id]);

  expect(
    await server.manager.findBy(Badge, { userId: player.id }),
  ).toMatchObject([{ code: 'firstDinner' }]);
});

it('omits The Haul’s progress for a viewer who may not see money', async () => {
  const { player, opponent } = await createTestHistory(server, [6000]);

  expect(await findBadge('theHaul', opponent, player)).toBeUndefined();
});

import { expect, it } from 'vitest';
import {
  createTestFriendRequest,
  createTestFriendship,
} from '../support/friend-factories.js';
import { createTestHistory } from '../support/history-factories.js';
import {
  addPendingMember,
  createTestLeague,
  removeTestMember,
} from '../support/league-factories.js';
import { getProfile } from '../support/profile-queries.js';
import { startTestServer } from '../support/test-server.js';
import {
  createTestAccount,
  createTestUser,
} from '../support/user-factories.js';

const server = await startTestServer();

it('reports zero totals and no currency before the first session', async () => {
  const profile = await getProfile(await createTestUser(server));

  expect(profile.stats).toMatchObject({
    sessionCount: 0,
    winRate: 0,
    monthlyHours: [],
  });
  expect(profile.money).toEqual([]);
});

it('totals sessions, outcomes, dinners and hours', async () => {
  const { player } = await createTestHistory(server, [500, -200, 300, -100], {
    hours: 2.1,
  });

  const { stats } = await getProfile(player);

  expect(stats).toMatchObject({
    sessionCount: 4,
    winCount: 2,
    lossCount: 2,
    winRate: 0.5,
    dinnerCount: 2,
    hours: 8.4,
  });
});

it('counts an even night as neither a win nor a loss', async () => {
  const { player } = await createTestHistory(server, [0]);

  const { stats } = await getProfile(player);

  expect(stats).toMatchObject({ sessionCount: 1, winCount: 0, lossCount: 0 });
});

it('graphs each session with the running total', async () => {
  const { player } = await createTestHistory(server, [500, -200]);

  const { money } = await getProfile(player);

  expect(money?.[0].profitPoints).toMatchObject([
    { sessionNumber: 1, net: 500, totalNet: 500 },
    { sessionNumber: 2, net: -200, totalNet: 300 },
  ]);
});

it('keeps currencies apart, most played first', async () => {
  const { player } = await createTestHistory(server, [500]);
  await createTestHistory(server, [-300, -400], {
    commissioner: player,
    currency: 'JPY',
  });

  const { money } = await getProfile(player);

  expect(money).toMatchObject([
    { currency: { code: 'JPY', exponent: 0 }, net: -700 },
    { currency: { code: 'USD', exponent: 2 }, net: 500 },
  ]);
});

it('puts a session in the month of its start in the league’s time zone', async () => {
  server.clock.setTime('2026-04-01T03:00:00Z');
  const { player } = await createTestHistory(server, [500], { hours: 4 });

  const { money, stats } = await getProfile(player);

  expect(money?.[0].monthlyNets.at(-1)).toEqual({
    month: '2026-03',
    value: 500,
  });
  expect(stats.monthlyHours.at(-1)).toEqual({ month: '2026-03', value: 4 });
});

it('keeps the results of a league that the player has left', async () => {
  const { league, opponent } = await createTestHistory(server, [500]);
  await removeTestMember(league, opponent);

  expect(await getProfile(opponent)).toMatchObject({
    leagueCount: 0,
    money: [{ net: -500 }],
  });
});

it('names only the leagues in which the viewer is a member', async () => {
  const { player, opponent } = await createTestHistory(server, [500], {
    name: 'Shared Game',
  });
  await createTestHistory(server, [300], {
    commissioner: player,
    name: 'Private Game',
  });
  await createTestFriendship(player, opponent);

  const { money } = await getProfile(opponent, player);

  expect(money?.[0].leagueNets).toMatchObject([
    { league: { name: 'Shared Game' }, net: 500 },
    { league: null, net: 300 },
  ]);
});

it('shows a stranger hours but no money by default', async () => {
  const { player } = await createTestHistory(server, [500], { hours: 3 });

  const profile = await getProfile(await createTestUser(server), player);

  expect(profile).toMatchObject({
    money: null,
    stats: { hours: 3, winRate: 1, dinnerCount: 1 },
  });
});

it('does not count a pending friend', async () => {
  const player = await createTestUser(server);
  await createTestFriendship(player, await createTestUser(server));
  await createTestFriendRequest(player, await createTestUser(server));

  expect(await getProfile(player)).toMatchObject({ friendCount: 1 });
});

it('does not count a league in which the player is pending', async () => {
  const player = await createTestUser(server);
  await createTestLeague(server, { commissioner: player });
  await addPendingMember(server, await createTestLeague(server), player);

  expect(await getProfile(player)).toMatchObject({ leagueCount: 1 });
});

it('answers 404 for a user without a profile', async () => {
  const viewer = await createTestUser(server);
  const account = await createTestAccount(server);

  const response = await viewer.api.get(`/users/${account.id}`);

  expect(response.status).toBe(404);
});

import { randomUUID } from 'node:crypto';
import { MAX_SAVED_BOT_COUNT } from '@homefelt/domain';
import { describe, expect, it } from 'vitest';
import type { SavedBot } from '../../src/bots/bot.schemas.js';
import { MINUTE_MS } from '../../src/clock/durations.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser, type TestUser } from '../support/user-factories.js';

const server = await startTestServer();

const BOT_ID = randomUUID();
const DIALS = { tight: 0, aggr: 100, bluff: 0, sticky: 0, sizing: 0, tilt: 0 };

async function saveBot(
  user: TestUser,
  botId: string,
  overrides = {},
): Promise<number> {
  const response = await user.api
    .put(`/bots/${botId}`)
    .send({ name: 'Uncle Ray', dials: DIALS, ...overrides });
  return response.status;
}

function saveNewBots(user: TestUser, botCount: number): Promise<number[]> {
  return Promise.all(
    Array.from({ length: botCount }, () => saveBot(user, randomUUID())),
  );
}

async function listBots(user: TestUser): Promise<SavedBot[]> {
  return (await user.api.get('/bots').expect(200)).body;
}

describe('PUT /bots/{botId}', () => {
  it('stores a bot with its difficulty', async () => {
    const user = await createTestUser(server);

    await saveBot(user, BOT_ID);

    expect(await listBots(user)).toEqual([
      { id: BOT_ID, name: 'Uncle Ray', dials: DIALS, difficulty: 6 },
    ]);
  });

  it('edits a bot without moving it in the list', async () => {
    const user = await createTestUser(server);
    await saveBot(user, BOT_ID, { name: 'Older' });
    server.clock.advanceBy(MINUTE_MS);
    await saveBot(user, randomUUID(), { name: 'Newer' });
    server.clock.advanceBy(MINUTE_MS);

    await saveBot(user, BOT_ID, { name: 'Renamed' });

    expect(await listBots(user)).toMatchObject([
      { name: 'Newer' },
      { name: 'Renamed' },
    ]);
  });

  it("does not change another user's bot", async () => {
    const owner = await createTestUser(server);
    await saveBot(owner, BOT_ID);

    await saveBot(await createTestUser(server), BOT_ID, { name: 'Other' });

    expect(await listBots(owner)).toMatchObject([{ name: 'Uncle Ray' }]);
  });

  it('refuses the bot above the limit among parallel requests', async () => {
    const user = await createTestUser(server);

    const statuses = await saveNewBots(user, MAX_SAVED_BOT_COUNT + 1);

    expect(statuses.filter(status => status !== 200)).toEqual([409]);
  });

  it('edits a bot at the limit', async () => {
    const user = await createTestUser(server);
    await saveNewBots(user, MAX_SAVED_BOT_COUNT);
    const [bot] = await listBots(user);

    expect(await saveBot(user, bot.id, { name: 'Renamed' })).toBe(200);
  });

  it.each([
    { name: '  ' },
    { name: 'x'.repeat(21) },
    { dials: { ...DIALS, tilt: 101 } },
    { dials: { ...DIALS, tilt: -1 } },
    { dials: { ...DIALS, tilt: 0.5 } },
    { dials: { tight: 1 } },
  ])('refuses %j', async overrides => {
    const user = await createTestUser(server);

    expect(await saveBot(user, BOT_ID, overrides)).toBe(400);
  });
});

describe('DELETE /bots/{botId}', () => {
  it('deletes the bot', async () => {
    const user = await createTestUser(server);
    await saveBot(user, BOT_ID);

    await user.api.delete(`/bots/${BOT_ID}`).expect(204);

    expect(await listBots(user)).toEqual([]);
  });

  it("does not delete another user's bot", async () => {
    const owner = await createTestUser(server);
    const stranger = await createTestUser(server);
    await saveBot(owner, BOT_ID);

    await stranger.api.delete(`/bots/${BOT_ID}`).expect(204);

    expect(await listBots(owner)).toHaveLength(1);
  });
});

import { MAX_TRAINING_DECISION_COUNT } from '@homefelt/domain';
import { describe, expect, it } from 'vitest';
import { Match } from '../../src/matches/match.entity.js';
import type { OwnMirror } from '../../src/mirrors/mirror.schemas.js';
import { startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';
import {
  createTestDecision,
  createTrainingUpload,
  uploadTestTraining,
} from '../support/training-factories.js';
import { createTestUser, type TestUser } from '../support/user-factories.js';

const server = await startTestServer();

async function getMirror(user: TestUser): Promise<OwnMirror> {
  return (await user.api.get('/me/mirror').expect(200)).body;
}

describe('POST /training-matches', () => {
  it('counts a decision under its situation and decile', async () => {
    const user = await createTestUser(server);
    const decision = createTestDecision({
      situationKey: 'flop:button:small',
      strengthDecile: 7,
      actionKind: 'call',
    });

    await uploadTestTraining(user, { decisions: [decision] });

    const { situations } = await getMirror(user);
    expect(situations['flop:button:small']?.countsByDecile[7]).toEqual({
      fold: 0,
      call: 1,
      raise: 0,
    });
  });

  it('applies parallel copies of one upload once', async () => {
    const user = await createTestUser(server);
    const match = createTrainingUpload({ handsPlayed: 3 });

    await Promise.all([1, 2, 3].map(() => uploadTestTraining(user, match)));

    expect((await getMirror(user)).handsTrained).toBe(3);
  });

  it('adds up parallel uploads of different matches', async () => {
    const user = await createTestUser(server);

    await Promise.all(
      [1, 2, 3].map(handsPlayed => uploadTestTraining(user, { handsPlayed })),
    );

    expect((await getMirror(user)).handsTrained).toBe(6);
  });

  it('trains on a match abandoned in its first hand', async () => {
    const user = await createTestUser(server);

    await uploadTestTraining(user, {
      endReason: 'left',
      handsPlayed: 0,
      decisions: [createTestDecision()],
    });

    expect((await getMirror(user)).handsTrained).toBe(1);
  });

  it('stores the match with its winner', async () => {
    const user = await createTestUser(server);

    const { id } = await uploadTestTraining(user, {
      isWin: true,
      endReason: 'overtime',
    });

    expect(await server.manager.findOneBy(Match, { id })).toMatchObject({
      kind: 'training',
      winnerId: user.id,
      endReason: 'overtime',
    });
  });

  it("stores no time after the server's clock", async () => {
    const user = await createTestUser(server);
    const futureTime = '2030-01-01T00:00:00.000Z';

    const { id } = await uploadTestTraining(user, {
      startedAt: futureTime,
      endedAt: futureTime,
    });

    const now = server.clock.now();
    expect(await server.manager.findOneBy(Match, { id })).toMatchObject({
      startedAt: now,
      endedAt: now,
    });
  });

  it('awards the badge of a tier that the upload reaches', async () => {
    const user = await createTestUser(server);
    const socket = await connectTestSocket(server, user);

    await uploadTestTraining(user, { handsPlayed: 200 });

    expect(await socket.waitForEvent('badge.earned')).toMatchObject({
      badge: { code: 'silverMirror' },
    });
  });

  it('accepts the largest valid upload', async () => {
    const user = await createTestUser(server);
    const decisions = Array.from({ length: MAX_TRAINING_DECISION_COUNT }, () =>
      createTestDecision(),
    );

    const response = await user.api
      .post('/training-matches')
      .send(createTrainingUpload({ decisions }));

    expect(response.status).toBe(204);
  });

  it.each([
    [
      'an unknown situation',
      { decisions: [{ ...createTestDecision(), situationKey: 'river' }] },
    ],
    ['decile 10', { decisions: [createTestDecision({ strengthDecile: 10 })] }],
    ['a win by leaving', { isWin: true, endReason: 'left' }],
  ])('refuses %s', async (_, overrides) => {
    const user = await createTestUser(server);

    const response = await user.api
      .post('/training-matches')
      .send({ ...createTrainingUpload(), ...overrides });

    expect(response.status).toBe(400);
  });
});

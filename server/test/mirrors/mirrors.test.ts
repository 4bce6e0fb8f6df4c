import { describe, expect, it } from 'vitest';
import {
  createTestFriendRequest,
  createTestFriendship,
} from '../support/friend-factories.js';
import { startTestServer } from '../support/test-server.js';
import { uploadTestTraining } from '../support/training-factories.js';
import { createTestUser } from '../support/user-factories.js';

const server = await startTestServer();

describe('GET /me/mirror', () => {
  it('returns an untrained Bronze mirror for a new user', async () => {
    const user = await createTestUser(server);

    const response = await user.api.get('/me/mirror');

    expect(response.body).toEqual({
      tier: 'Bronze',
      handsTrained: 0,
      situations: {},
    });
  });
});

describe('GET /mirrors', () => {
  it("returns a friend's tier and no frequencies", async () => {
    const user = await createTestUser(server);
    const friend = await createTestUser(server);
    await createTestFriendship(user, friend);
    await uploadTestTraining(friend, { handsPlayed: 200 });

    const response = await user.api.get('/mirrors');

    expect(response.body).toEqual([
      {
        owner: {
          id: friend.id,
          displayName: friend.displayName,
          verified: false,
        },
        tier: 'Silver',
        handsTrained: 200,
      },
    ]);
  });

  it('lists an untrained mirror after a trained one', async () => {
    const user = await createTestUser(server);
    const untrainedFriend = await createTestUser(server, {
      displayName: 'Abe',
    });
    const trainedFriend = await createTestUser(server, { displayName: 'Zoe' });
    await createTestFriendship(user, untrainedFriend);
    await createTestFriendship(user, trainedFriend);
    await uploadTestTraining(trainedFriend);

    const response = await user.api.get('/mirrors');

    expect(response.body).toMatchObject([
      { handsTrained: 1 },
      { handsTrained: 0 },
    ]);
  });

  it('omits a pending friend', async () => {
    const user = await createTestUser(server);
    await createTestFriendRequest(user, await createTestUser(server));

    const response = await user.api.get('/mirrors');

    expect(response.body).toEqual([]);
  });
});

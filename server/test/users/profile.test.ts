import { describe, expect, it } from 'vitest';
import type { EditProfileRequest } from '../../src/users/account.schemas.js';
import { UsersService } from '../../src/users/users.service.js';
import { startTestServer } from '../support/test-server.js';
import {
  CITY_IDS,
  createTestAccount,
  createTestAdmin,
  createTestUser,
  generateDisplayName,
  type TestAccount,
} from '../support/user-factories.js';

const server = await startTestServer();

function createProfile(account: TestAccount, fields: EditProfileRequest = {}) {
  return account.api.post('/me/profile').send({
    displayName: generateDisplayName(),
    cityId: CITY_IDS.berlin,
    timeZone: 'Europe/Berlin',
    ...fields,
  });
}

async function createVerifiedUser() {
  const user = await createTestUser(server);
  await server.app
    .get(UsersService)
    .markVerified(server.manager, user.id, user.displayName);
  return user;
}

describe('POST /me/profile', () => {
  it('creates a profile whose money only friends can see', async () => {
    const account = await createTestAccount(server);

    const response = await createProfile(account, {
      displayName: ' River   Rat ',
    });

    expect(response.body).toMatchObject({
      id: account.id,
      profile: {
        displayName: 'River Rat',
        city: { name: 'Berlin' },
        verified: false,
        statVisibility: 'friends',
      },
    });
  });

  it('succeeds when it is repeated', async () => {
    const account = await createTestAccount(server);
    await createProfile(account, { displayName: 'Retry' });

    const response = await createProfile(account, { displayName: 'Retry' });

    expect(response.status).toBe(200);
  });

  it.each([
    { takenName: 'Maya', displayName: 'MAYA' },
    { takenName: 'Big Slick', displayName: 'Big   Slick' },
    { takenName: 'Theo', displayName: 'Ｔｈｅｏ' },
  ])(
    'refuses $displayName when $takenName is taken',
    async ({ takenName, displayName }) => {
      await createTestUser(server, { displayName: takenName });

      const response = await createProfile(await createTestAccount(server), {
        displayName,
      });

      expect(response).toMatchObject({
        status: 409,
        body: { code: 'DISPLAY_NAME_TAKEN' },
      });
    },
  );

  it('gives a name to one of two users who claim it at once', async () => {
    const accounts = [
      await createTestAccount(server),
      await createTestAccount(server),
    ];

    const responses = await Promise.all(
      accounts.map(account => createProfile(account, { displayName: 'Priya' })),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 409,
    ]);
  });

  it.each([
    { displayName: 'Al' },
    { displayName: 'Ma\u200Bya' },
    { cityId: 1 },
    { timeZone: 'Mars/Olympus' },
    { timeZone: '+01:00' },
  ])('refuses %j', async fields => {
    const account = await createTestAccount(server);

    const response = await createProfile(account, fields);

    expect(response.status).toBe(400);
  });
});

describe('PATCH /me/profile', () => {
  it('changes only the fields that it names', async () => {
    const user = await createTestUser(server);

    const response = await user.api
      .patch('/me/profile')
      .send({ cityId: CITY_IDS.tokyo, statVisibility: 'me' });

    expect(response.body.profile).toMatchObject({
      displayName: user.displayName,
      city: { name: 'Tokyo' },
      timeZone: 'America/Chicago',
      statVisibility: 'me',
    });
  });

  it('clears the gold check when the name changes', async () => {
    const user = await createVerifiedUser();

    const response = await user.api
      .patch('/me/profile')
      .send({ displayName: generateDisplayName() });

    expect(response.body.profile.verified).toBe(false);
  });

  it('keeps the gold check when the name is sent unchanged', async () => {
    const user = await createVerifiedUser();

    const response = await user.api
      .patch('/me/profile')
      .send({ displayName: user.displayName, cityId: CITY_IDS.tokyo });

    expect(response.body.profile.verified).toBe(true);
  });
});

describe('GET /me', () => {
  it('marks a user whose email is in ADMIN_EMAILS', async () => {
    const admin = await createTestAdmin(server);

    const response = await admin.api.get('/me');

    expect(response.body.isAdmin).toBe(true);
  });
});

import type { Test } from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock/durations.js';
import { VerificationRequest } from '../../src/verification/verification-request.entity.js';
import type { VerificationState } from '../../src/verification/verification.schemas.js';
import { listInbox } from '../support/notification-factories.js';
import { startTestServer } from '../support/test-server.js';
import {
  createTestAdmin,
  createTestUser,
  generateDisplayName,
  type TestUser,
} from '../support/user-factories.js';

const server = await startTestServer();
const admin = await createTestAdmin(server);

beforeEach(() => server.manager.deleteAll(VerificationRequest));

function sendRequest(user: TestUser, note = 'I host on Thursdays.'): Test {
  return user.api.post('/me/verification').send({ note });
}

function sendApproval({ id, displayName }: TestUser, reviewer = admin): Test {
  return reviewer.api
    .post(`/admin/verifications/${id}/approve`)
    .send({ displayName });
}

function sendRejection({ id }: TestUser, reason = ''): Test {
  return admin.api.post(`/admin/verifications/${id}/reject`).send({ reason });
}

async function createPendingUser(): Promise<TestUser> {
  const user = await createTestUser(server);
  server.clock.advanceBy(MINUTE_MS);
  await sendRequest(user).expect(200);
  return user;
}

async function getState(user: TestUser): Promise<VerificationState> {
  const { body } = await user.api.get('/me/verification').expect(200);
  return body;
}

async function changeDisplayName(user: TestUser): Promise<void> {
  await user.api
    .patch('/me/profile')
    .send({ displayName: generateDisplayName() })
    .expect(200);
}

describe('requesting', () => {
  it('starts with no request', async () => {
    const user = await createTestUser(server);

    expect(await getState(user)).toEqual({ status: 'none' });
  });

  it('keeps the first note of a repeated request', async () => {
    const user = await createTestUser(server);
    await sendRequest(user, 'The first note.').expect(200);

    const response = await sendRequest(user, 'The second note.');

    expect(response.body).toMatchObject({
      status: 'pending',
      note: 'The first note.',
    });
  });

  it('refuses a note that is too short', async () => {
    const response = await sendRequest(await createTestUser(server), 'Me');

    expect(response.status).toBe(400);
  });

  it('refuses a verified user', async () => {
    const user = await createPendingUser();
    await sendApproval(user).expect(204);

    const response = await sendRequest(user);

    expect(response.body.code).toBe('ALREADY_VERIFIED');
  });

  it('accepts a new request after a rejection', async () => {
    const user = await createPendingUser();
    await sendRejection(user).expect(204);

    const response = await sendRequest(user, 'Maya can vouch for me.');

    expect(response.body).toMatchObject({
      status: 'pending',
      note: 'Maya can vouch for me.',
    });
  });

  it('returns to no request when a verified user changes their name', async () => {
    const user = await createPendingUser();
    await sendApproval(user).expect(204);

    await changeDisplayName(user);

    expect(await getState(user)).toEqual({ status: 'none' });
  });
});

describe('reviewing', () => {
  it('pages the pending requests, oldest first', async () => {
    await sendRejection(await createPendingUser()).expect(204);
    const olderUser = await createPendingUser();
    const newerUser = await createPendingUser();

    const { body: firstPage } = await admin.api
      .get('/admin/verifications')
      .query({ limit: 1 });
    const { body: secondPage } = await admin.api
      .get('/admin/verifications')
      .query({ cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ player: { id: olderUser.id } }]);
    expect(secondPage.items).toMatchObject([{ player: { id: newerUser.id } }]);
  });

  it('grants the gold check on approval', async () => {
    const user = await createPendingUser();

    await sendApproval(user).expect(204);

    const { body: account } = await user.api.get('/me');
    expect(account.profile.verified).toBe(true);
    expect(await getState(user)).toEqual({ status: 'approved' });
  });

  it('shows the user the reason for a rejection', async () => {
    const user = await createPendingUser();

    await sendRejection(user, 'Name a league.').expect(204);

    expect(await getState(user)).toMatchObject({
      status: 'rejected',
      rejectionReason: 'Name a league.',
    });
  });

  it.each([
    ['verificationApproved', sendApproval],
    ['verificationRejected', sendRejection],
  ])('sends the user a %s notification', async (kind, sendDecision) => {
    const user = await createPendingUser();

    await sendDecision(user).expect(204);

    expect(await listInbox(user)).toMatchObject([
      { kind, link: 'homefelt://verification' },
    ]);
  });

  it('leaves the request pending if the name changed after the admin saw it', async () => {
    const user = await createPendingUser();
    await changeDisplayName(user);

    const response = await sendApproval(user);

    expect(response.body.code).toBe('DISPLAY_NAME_CHANGED');
    expect(await getState(user)).toMatchObject({ status: 'pending' });
  });

  it('refuses to approve a user who has no pending request', async () => {
    const response = await sendApproval(await createTestUser(server));

    expect(response.body.code).toBe('VERIFICATION_NOT_PENDING');
  });

  it('refuses an approval from a user who is not an admin', async () => {
    const user = await createPendingUser();

    const response = await sendApproval(user, user);

    expect(response.status).toBe(403);
  });
});

import { randomBytes } from 'node:crypto';
import { ADMIN_EMAIL } from '../../dev/dev-config.js';
import { AuthToken } from '../../src/auth/auth-token.entity.js';
import { AuthService } from '../../src/auth/auth.service.js';
import type { EditProfileRequest } from '../../src/users/account.schemas.js';
import { UsersService } from '../../src/users/users.service.js';
import { type ApiClient, createApiClient } from './api-client.js';
import type { TestServer } from './test-server.js';

export const CITY_IDS = {
  austin: 4671654,
  berlin: 2950159,
  losAngeles: 5368361,
  tokyo: 1850147,
};

const DISTANT_FUTURE = new Date('2999-01-01T00:00:00Z');

export interface TestAccount {
  id: string;
  email: string;
  token: string;
  /** Sends this user's token. */
  api: ApiClient;
}

export interface TestUser extends TestAccount {
  displayName: string;
}

export function generateEmail(): string {
  return `${randomBytes(6).toString('hex')}@homefelt.test`;
}

export function generateDisplayName(): string {
  return `Player ${randomBytes(5).toString('hex')}`;
}

/** A signed-in user with no profile. The token stays valid however far a test moves the clock. */
export async function createTestAccount(
  server: TestServer,
  email = generateEmail(),
): Promise<TestAccount> {
  const { userId, token } = await server.app
    .get(AuthService)
    .issueCredentials(email);
  await server.manager.update(
    AuthToken,
    { userId },
    { expiresAt: DISTANT_FUTURE },
  );
  return {
    id: userId,
    email,
    token,
    api: createApiClient(server.origin, token),
  };
}

export async function createTestUser(
  server: TestServer,
  {
    email,
    displayName = generateDisplayName(),
    ...profile
  }: EditProfileRequest & { email?: string } = {},
): Promise<TestUser> {
  const account = await createTestAccount(server, email);
  await server.app.get(UsersService).saveProfile(account.id, {
    displayName,
    cityId: CITY_IDS.austin,
    timeZone: 'America/Chicago',
    ...profile,
  });
  return { ...account, displayName };
}

/** Every call on one server signs in the same user. */
export function createTestAdmin(server: TestServer): Promise<TestUser> {
  return createTestUser(server, { email: ADMIN_EMAIL, displayName: 'Admin' });
}

import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { AccessLevel } from '../../src/auth/access.decorators.js';
import { type ApiClient, createApiClient } from '../support/api-client.js';
import { startTestServer } from '../support/test-server.js';
import {
  createTestAccount,
  createTestUser,
} from '../support/user-factories.js';
import {
  formatPath,
  type Operation,
  OPERATIONS,
} from './support/operations.js';

const server = await startTestServer();
const accountWithoutProfile = await createTestAccount(server);
const player = await createTestUser(server);

function listOperations(...accessLevels: AccessLevel[]): Operation[] {
  return OPERATIONS.filter(operation =>
    accessLevels.includes(operation.access),
  );
}

function listNames(operations: Operation[]): string[] {
  return operations.map(operation => operation.name).sort();
}

function sendRequest(api: ApiClient, operation: Operation) {
  return api[operation.method](formatPath(operation, () => randomUUID()));
}

describe('the route list', () => {
  it('has every route that the server registers', () => {
    const routeTree = server.app.getHttpAdapter().getInstance().printRoutes();

    expect(routeTree.match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g)).toHaveLength(
      OPERATIONS.length,
    );
  });

  it('has only these public routes', () => {
    expect(listNames(listOperations('public'))).toEqual([
      'GET /health',
      'GET /join/{inviteCode}',
      'GET /ws',
      'POST /auth/request',
      'POST /auth/verify',
    ]);
  });

  it('reserves every route under /admin for admins', () => {
    const adminPathOperations = OPERATIONS.filter(operation =>
      operation.path.startsWith('/admin/'),
    );

    expect(listNames(listOperations('admin'))).toEqual(
      listNames(adminPathOperations),
    );
  });
});

describe('AccessGuard', () => {
  it.each(listOperations('account', 'player', 'admin'))(
    'refuses $name without a token',
    async operation => {
      const response = await sendRequest(server.api, operation);

      expect(response).toMatchObject({
        status: 401,
        body: { code: 'SIGN_IN_REQUIRED' },
      });
    },
  );

  it('refuses an unknown token', async () => {
    const response = await createApiClient(server.origin, 'unknown').get('/me');

    expect(response.status).toBe(401);
  });

  it('refuses a user without a profile by default', async () => {
    const response = await accountWithoutProfile.api.get('/leagues');

    expect(response).toMatchObject({
      status: 403,
      body: { code: 'PROFILE_REQUIRED' },
    });
  });

  it.each(listOperations('admin'))(
    'refuses $name to a player',
    async operation => {
      const response = await sendRequest(player.api, operation);

      expect(response).toMatchObject({
        status: 403,
        body: { code: 'ADMIN_REQUIRED' },
      });
    },
  );
});

import { describe, expect, it } from 'vitest';
import { InvalidRequestException } from '../../src/common/invalid-request.exception.js';
import { findPageByTime, type PageQuery } from '../../src/common/paging.js';
import { User } from '../../src/users/user.entity.js';
import { startTestServer } from '../support/test-server.js';
import { createTestAccount } from '../support/user-factories.js';

const server = await startTestServer();

/** Returns the ids of four users, oldest first. The last three have the same `createdAt`. */
async function createUserIds(): Promise<string[]> {
  const oldestAccount = await createTestAccount(server);
  server.clock.advanceBy(1);
  const tiedAccounts = await Promise.all(
    Array.from({ length: 3 }, () => createTestAccount(server)),
  );
  return [oldestAccount.id, ...tiedAccounts.map(account => account.id).sort()];
}

function findUserPage(direction: 'ASC' | 'DESC', pageQuery: PageQuery) {
  return findPageByTime(
    server.manager.createQueryBuilder(User, 'user'),
    pageQuery,
    { timeColumn: 'createdAt', direction },
  );
}

const userIds = await createUserIds();

describe('findPageByTime', () => {
  it.each([
    { direction: 'ASC', expectedIds: userIds },
    { direction: 'DESC', expectedIds: userIds.toReversed() },
  ] as const)(
    'returns each row once in $direction order when a page ends inside a tie',
    async ({ direction, expectedIds }) => {
      const firstPage = await findUserPage(direction, { limit: 2 });

      const secondPage = await findUserPage(direction, {
        limit: 2,
        cursor: firstPage.nextCursor ?? undefined,
      });

      expect(
        [...firstPage.items, ...secondPage.items].map(user => user.id),
      ).toEqual(expectedIds);
    },
  );

  it('has no cursor after a last page that is full', async () => {
    const page = await findUserPage('ASC', { limit: userIds.length });

    expect(page.nextCursor).toBeNull();
  });

  it('refuses a cursor that it did not issue', async () => {
    await expect(
      findUserPage('ASC', { limit: 2, cursor: 'invalid' }),
    ).rejects.toThrow(InvalidRequestException);
  });
});

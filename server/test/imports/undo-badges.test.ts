import { describe, expect, it } from 'vitest';
import { listFeedItems } from '../support/feed-factories.js';
import { createTestHistory } from '../support/history-factories.js';
import {
  createHistoryCsv,
  createTestImport,
  sendImportUndo,
} from '../support/import-factories.js';
import { createTestLeague } from '../support/league-factories.js';
import { leaveTestMatch, startTestMatch } from '../support/match-factories.js';
import { findBadge } from '../support/profile-queries.js';
import { startTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/user-factories.js';

const server = await startTestServer();

function createTwoWinsCsv({ displayName }: TestUser): string {
  return createHistoryCsv({
    '2025-06-14': { [displayName]: 5, Ben: -5 },
    '2025-06-21': { [displayName]: 7, Ben: -7 },
  });
}

describe('undoing an import', () => {
  it('removes the feed post of a badge that it takes back', async () => {
    const league = await createTestLeague(server);
    const { commissioner } = league;
    const text = createTwoWinsCsv(commissioner);
    const { id } = await createTestImport(league, { text });
    await createTestHistory(server, [100], { commissioner });
    expect(await listFeedItems(commissioner, 'achievement')).toMatchObject([
      { badge: { code: 'heater' } },
    ]);

    await sendImportUndo(league, id).expect(204);

    expect(await listFeedItems(commissioner, 'achievement')).toEqual([]);
  });

  it('keeps the badge of a match against a deleted account', async () => {
    const [winner, loser] = await startTestMatch(server);
    await leaveTestMatch(loser);
    await loser.api.delete('/me').expect(204);
    const league = await createTestLeague(server, { commissioner: winner });
    const text = createTwoWinsCsv(winner);
    const { id } = await createTestImport(league, { text });

    await sendImportUndo(league, id).expect(204);

    expect(await findBadge('firstKnockout', winner)).toMatchObject({
      earnedAt: expect.any(String),
    });
  });
});

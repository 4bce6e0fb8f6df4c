import type { EntityManager } from 'typeorm';
import { runPreparedStatement } from '../database/prepared-statement.js';
import { canViewMoney, type Viewer } from '../friends/money-visibility.js';
import type { User } from '../users/user.entity.js';

export interface FeedViewer extends Viewer {
  /** The leagues in which the viewer is an active member. */
  leagueIds: string[];
  /** The active members of those leagues, except the viewer and their friends. */
  otherMemberIds: string[];
  /** The friends and members for whom `canViewMoney` is false. */
  hiddenMoneyUserIds: string[];
  blockedIds: string[];
}

interface AuthorRow extends Pick<User, 'id' | 'statVisibility'> {
  /** A league shared with the viewer. A friend also has one row without it. */
  leagueId: string | null;
}

const SELECT_AUTHORS = {
  name: 'selectFeedAuthors',
  text: `
    SELECT author.id, author."statVisibility", member."leagueId"
    FROM membership AS own
    JOIN membership AS member ON member."leagueId" = own."leagueId" AND member.status = 'active'
    JOIN "user" AS author ON author.id = member."userId"
    WHERE own."userId" = $1 AND own.status = 'active'
    UNION ALL
    SELECT id, "statVisibility", NULL FROM "user" WHERE id = ANY($2)`,
};

export async function loadFeedViewer(
  manager: EntityManager,
  viewer: Viewer,
  blockedIds: string[],
): Promise<FeedViewer> {
  const authors = await runPreparedStatement<AuthorRow>(
    manager,
    SELECT_AUTHORS,
    [viewer.id, [...viewer.friendIds]],
  );
  return {
    ...viewer,
    blockedIds,
    leagueIds: [...new Set(authors.flatMap(({ leagueId }) => leagueId ?? []))],
    otherMemberIds: [...new Set(authors.map(({ id }) => id))].filter(
      id => id !== viewer.id && !viewer.friendIds.has(id),
    ),
    hiddenMoneyUserIds: authors
      .filter(author => !canViewMoney(viewer, author))
      .map(author => author.id),
  };
}

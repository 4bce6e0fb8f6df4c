import type { EntityManager } from 'typeorm';
import { MONEY_BADGE_CODES } from '../badges/badge-definitions.js';
import type { FeedViewer } from './feed-viewer.js';

export interface PostKey {
  time: Date;
  id: string;
}

const IS_BEFORE_CURSOR = '(post."createdAt", post.id) < (:time, :id)';

const IS_AUTHOR_BLOCKED = 'post."authorId" = ANY(:blockedIds)';

// The mere presence of these cards tells the viewer about an amount.
const REVEALS_HIDDEN_MONEY = `(
  post."authorId" = ANY(:hiddenMoneyUserIds) AND (
    (post.kind = 'bigWin' AND post."leagueId" <> ALL(:leagueIds)) OR
    (post.kind = 'achievement' AND post."badgeCode" = ANY(:moneyBadgeCodes))
  ))`;

// Of a session's recaps that reach the viewer, their own is shown, or else the oldest.
const IS_DUPLICATE_RECAP = `(
  post.kind = 'recap' AND post.id IS DISTINCT FROM (
    SELECT recap.id FROM feed_post recap
    WHERE recap."sessionId" = post."sessionId" AND recap.kind = 'recap'
      AND recap."authorId" <> ALL(:blockedIds)
      AND (recap."leagueId" = ANY(:leagueIds) OR recap."authorId" = ANY(:viewerAndFriendIds))
    ORDER BY recap."authorId" <> :viewerId, recap."createdAt", recap.id
    LIMIT 1
  ))`;

// Once the leagues alone fill the page, no older post can be on it.
const CAN_BE_ON_PAGE = `post."createdAt" >= coalesce(
  (SELECT time FROM league_post ORDER BY time DESC OFFSET CAST(:rowCount AS integer) - 1 LIMIT 1),
  '-infinity')`;

/** The newest visible posts for each of `sourceIds`. `condition` must match one index of feed_post. */
function selectNewestPosts(
  sourceIds: string,
  condition: string,
  cursor: PostKey | null,
): string {
  // The subquery hides the limit from the planner. It would otherwise expect a league of average
  // size to have fewer posts than that, and sort them all instead of reading the index in order.
  return `
    SELECT newest.* FROM unnest(CAST(${sourceIds} AS uuid[])) source(id), LATERAL (
      SELECT post."createdAt" AS time, post.id FROM feed_post post
      WHERE ${condition} AND ${cursor ? IS_BEFORE_CURSOR : 'TRUE'}
        AND NOT ${IS_AUTHOR_BLOCKED} AND NOT ${REVEALS_HIDDEN_MONEY} AND NOT ${IS_DUPLICATE_RECAP}
      ORDER BY post."createdAt" DESC, post.id DESC
      LIMIT (SELECT CAST(:rowCount AS integer))
    ) newest`;
}

/**
 * Returns the newest `rowCount` posts of the viewer's feed that precede `cursor`.
 * It reads that many posts per league and per author and merges them, so its
 * cost does not depend on the length of the history.
 */
export function findVisiblePostKeys(
  manager: EntityManager,
  viewer: FeedViewer,
  cursor: PostKey | null,
  rowCount: number,
): Promise<PostKey[]> {
  const isByAuthor = `post."authorId" = source.id AND ${CAN_BE_ON_PAGE}`;
  const sourceQueries = [
    'SELECT * FROM league_post',
    selectNewestPosts(':viewerAndFriendIds', isByAuthor, cursor),
    selectNewestPosts(
      ':otherMemberIds',
      `${isByAuthor} AND post."leagueId" IS NULL`,
      cursor,
    ),
  ];

  return manager
    .createQueryBuilder()
    .addCommonTableExpression(
      selectNewestPosts(':leagueIds', 'post."leagueId" = source.id', cursor),
      'league_post',
    )
    .from(`(${sourceQueries.join(' UNION ')})`, 'merged')
    .orderBy({ time: 'DESC', id: 'DESC' })
    .limit(rowCount)
    .setParameters({
      ...cursor,
      rowCount,
      viewerId: viewer.id,
      leagueIds: viewer.leagueIds,
      viewerAndFriendIds: [viewer.id, ...viewer.friendIds],
      otherMemberIds: viewer.otherMemberIds,
      hiddenMoneyUserIds: viewer.hiddenMoneyUserIds,
      blockedIds: viewer.blockedIds,
      moneyBadgeCodes: MONEY_BADGE_CODES,
    })
    .getRawMany<PostKey>();
}

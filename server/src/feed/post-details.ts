import type { Currency } from '@homefelt/domain';
import type { EntityManager } from 'typeorm';
import { runPreparedStatement } from '../database/prepared-statement.js';
import type { PlayerSummary } from '../users/player-summary.js';
import type { User } from '../users/user.entity.js';
import type { FeedPost } from './feed-post.entity.js';
import type { SessionLink } from './feed.schemas.js';

export interface PostResult {
  net: number;
  hoursTenths: number | null;
  isDinner: boolean;
  guestName: string | null;
  user: Pick<User, 'id' | 'displayName' | 'statVisibility'> | null;
}

export interface PostSession extends SessionLink {
  leagueId: string;
  currency: Currency;
  buyIn: number;
  durationMs: number | null;
  playerCount: number;
  /** Those of the author and the dinner winners. With two players, both. */
  results: PostResult[];
}

/** Everything that a card can show, whoever views it. */
export interface PostDetails extends Pick<
  FeedPost,
  'id' | 'kind' | 'body' | 'badgeCode' | 'createdAt'
> {
  author: PlayerSummary;
  session: PostSession | null;
}

const SELECT_RESULTS = `
  SELECT result.net, result."hoursTenths", result."isDinner", membership."guestName", (
    SELECT json_build_object('id', id, 'displayName', "displayName", 'statVisibility', "statVisibility")
    FROM "user" WHERE id = membership."userId"
  ) AS "user"
  FROM result
  JOIN membership ON membership.id = result."membershipId"
  WHERE result."sessionId" = session.id
    AND (result."membershipId" = author_membership.id OR result."isDinner" OR players.count = 2)`;

const SELECT_SESSION = `
  SELECT session.id, session.status, session."localDate", session."leagueId", session."buyIn",
    league.name AS "leagueName",
    json_build_object('code', league."currencyCode", 'exponent', league."currencyExponent") AS currency,
    round(1000 * extract(epoch FROM session."endedAt" - session."startedAt")) AS "durationMs",
    players.count AS "playerCount",
    (SELECT coalesce(json_agg(result), '[]') FROM (${SELECT_RESULTS}) AS result) AS results
  FROM session
  JOIN league ON league.id = session."leagueId"
  LEFT JOIN membership AS author_membership
    ON author_membership."leagueId" = league.id AND author_membership."userId" = post."authorId"
  CROSS JOIN LATERAL (SELECT count(*) FROM result WHERE "sessionId" = session.id) AS players
  WHERE session.id = post."sessionId"`;

// One prepared statement, because building a page's entities takes longer than reading it.
const SELECT_POSTS = {
  name: 'selectPostDetails',
  text: `
    SELECT post.id, post.kind, post.body, post."badgeCode", post."createdAt",
      json_build_object('id', author.id, 'displayName', author."displayName", 'verified', author.verified) AS author,
      (SELECT to_json(session) FROM (${SELECT_SESSION}) AS session) AS session
    FROM feed_post AS post
    JOIN "user" AS author ON author.id = post."authorId"
    WHERE post.id = ANY($1)
    ORDER BY post."createdAt" DESC, post.id DESC`,
};

/** Newest first. */
export function listPostDetails(
  manager: EntityManager,
  postIds: string[],
): Promise<PostDetails[]> {
  return runPreparedStatement<PostDetails>(manager, SELECT_POSTS, [postIds]);
}

import { toBadgeSummary } from '../badges/badge.schemas.js';
import { canViewMoney } from '../friends/money-visibility.js';
import { toCurrency } from '../leagues/currency.schemas.js';
import { getMembershipName } from '../memberships/league-player.schemas.js';
import { convertTenthsToHours } from '../sessions/hours.js';
import type { Result } from '../sessions/result.entity.js';
import type { Session } from '../sessions/session.entity.js';
import { toPlayerSummary } from '../users/player-summary.js';
import type { FeedPost } from './feed-post.entity.js';
import type { FeedViewer } from './feed-viewer.js';
import {
  type FeedItem,
  type PostHeader,
  toSessionLink,
} from './feed.schemas.js';

function isLeagueMember(viewer: FeedViewer, session: Session): boolean {
  return viewer.leagueIds.includes(session.leagueId);
}

function findUserResult(session: Session, userId: string): Result | undefined {
  return session.results.find(result => result.membership.userId === userId);
}

function canViewNet(
  viewer: FeedViewer,
  session: Session,
  result: Result,
): boolean {
  if (isLeagueMember(viewer, session)) {
    return true;
  }
  // With two players, one net reveals the other. A guest has no setting that could allow it.
  const revealedResults =
    session.results.length === 2 ? session.results : [result];
  return revealedResults.every(
    ({ membership: { user } }) => user !== null && canViewMoney(viewer, user),
  );
}

function renderBigWin(
  header: PostHeader,
  session: Session,
  viewer: FeedViewer,
): FeedItem | null {
  const result = findUserResult(session, header.author.id);
  if (!result || !canViewNet(viewer, session, result)) {
    return null;
  }
  return {
    ...header,
    kind: 'bigWin',
    net: result.net,
    currency: toCurrency(session.league),
    buyInMultiple: Math.floor((10 * result.net) / session.buyIn) / 10,
    hours: convertTenthsToHours(result.hoursTenths),
  };
}

function renderRecap(
  header: PostHeader,
  session: Session,
  viewer: FeedViewer,
): FeedItem {
  const { results, startedAt, endedAt, league } = session;
  const authorResult = findUserResult(session, header.author.id);
  const visibleResult =
    authorResult && canViewNet(viewer, session, authorResult)
      ? { net: authorResult.net, currency: toCurrency(league) }
      : { net: null, currency: null };
  const dinnerWinnerNames = results
    .filter(result => result.isDinner)
    .map(result => getMembershipName(result.membership))
    .sort();

  return {
    ...header,
    kind: 'recap',
    playerCount: results.length,
    durationMs: endedAt && endedAt.getTime() - startedAt.getTime(),
    dinnerWinnerNames: isLeagueMember(viewer, session) ? dinnerWinnerNames : [],
    authorResult: authorResult ? visibleResult : null,
  };
}

/**
 * Returns `post` as `viewer` may see it, or null if they may see none of it.
 * `post.session` must have its league, results, memberships and users loaded.
 */
export function renderPost(
  post: FeedPost,
  viewer: FeedViewer,
): FeedItem | null {
  const { session } = post;
  const header: PostHeader = {
    id: post.id,
    author: toPlayerSummary(post.author),
    isOwn: post.authorId === viewer.id,
    session:
      session && isLeagueMember(viewer, session)
        ? toSessionLink(session)
        : null,
    createdAt: post.createdAt.toISOString(),
  };

  switch (post.kind) {
    case 'badBeat':
      return { ...header, kind: 'badBeat', body: post.body };
    case 'achievement':
      return (
        post.badgeCode && {
          ...header,
          kind: 'achievement',
          badge: toBadgeSummary(post.badgeCode),
        }
      );
    case 'bigWin':
      return session && renderBigWin(header, session, viewer);
    case 'recap':
      return session && renderRecap(header, session, viewer);
  }
}

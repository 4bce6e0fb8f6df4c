import { toBadgeSummary } from '../badges/badge.schemas.js';
import { canViewMoney } from '../friends/money-visibility.js';
import { getPlayerName } from '../memberships/league-player.schemas.js';
import { convertTenthsToHours } from '../sessions/hours.js';
import type { FeedViewer } from './feed-viewer.js';
import type { FeedItem, PostHeader, SessionLink } from './feed.schemas.js';
import type { PostDetails, PostResult, PostSession } from './post-details.js';

function isLeagueMember(viewer: FeedViewer, session: PostSession): boolean {
  return viewer.leagueIds.includes(session.leagueId);
}

function findUserResult(
  session: PostSession,
  userId: string,
): PostResult | undefined {
  return session.results.find(result => result.user?.id === userId);
}

function canViewNet(
  viewer: FeedViewer,
  session: PostSession,
  result: PostResult,
): boolean {
  if (isLeagueMember(viewer, session)) {
    return true;
  }
  // With two players, one net reveals the other. A guest has no setting that could allow it.
  const revealedResults =
    session.playerCount === 2 ? session.results : [result];
  return revealedResults.every(
    ({ user }) => user !== null && canViewMoney(viewer, user),
  );
}

function renderSessionLink(
  session: PostSession,
  viewer: FeedViewer,
): SessionLink | null {
  const { id, status, localDate, leagueName } = session;
  return isLeagueMember(viewer, session)
    ? { id, status, localDate, leagueName }
    : null;
}

function renderBigWin(
  header: PostHeader,
  session: PostSession,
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
    currency: session.currency,
    buyInMultiple: Math.floor((10 * result.net) / session.buyIn) / 10,
    hours: convertTenthsToHours(result.hoursTenths),
  };
}

function renderRecap(
  header: PostHeader,
  session: PostSession,
  viewer: FeedViewer,
): FeedItem {
  const { results, currency, playerCount, durationMs } = session;
  const authorResult = findUserResult(session, header.author.id);
  const visibleResult =
    authorResult && canViewNet(viewer, session, authorResult)
      ? { net: authorResult.net, currency }
      : { net: null, currency: null };
  const dinnerWinnerNames = results
    .filter(result => result.isDinner)
    .map(getPlayerName)
    .sort();

  return {
    ...header,
    kind: 'recap',
    playerCount,
    durationMs,
    dinnerWinnerNames: isLeagueMember(viewer, session) ? dinnerWinnerNames : [],
    authorResult: authorResult ? visibleResult : null,
  };
}

/** Returns `post` as `viewer` may see it, or null if they may see none of it. */
export function renderPost(
  post: PostDetails,
  viewer: FeedViewer,
): FeedItem | null {
  const { author, session } = post;
  const header: PostHeader = {
    id: post.id,
    author,
    isOwn: author.id === viewer.id,
    session: session && renderSessionLink(session, viewer),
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

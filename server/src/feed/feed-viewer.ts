import type { Viewer } from '../friends/money-visibility.js';

export interface FeedViewer extends Viewer {
  /** The leagues in which the viewer is an active member. */
  leagueIds: string[];
  /** The active members of those leagues, except the viewer and their friends. */
  otherMemberIds: string[];
  /** The friends and members for whom `canViewMoney` is false. */
  hiddenMoneyUserIds: string[];
  blockedIds: string[];
}

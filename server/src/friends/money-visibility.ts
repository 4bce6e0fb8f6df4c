import type { User } from '../users/user.entity.js';

export interface Viewer {
  id: string;
  /** Accepted friendships only: a pending friend is a stranger. */
  friendIds: ReadonlySet<string>;
}

/**
 * Decides whether `viewer` may see `player`'s amounts, graph points, big wins and The Haul.
 * A league's own standings, sessions and cards show money to its members without asking this.
 */
export function canViewMoney(
  viewer: Viewer,
  player: Pick<User, 'id' | 'statVisibility'>,
): boolean {
  if (viewer.id === player.id) {
    return true;
  }
  switch (player.statVisibility) {
    case 'everyone':
      return true;
    case 'friends':
      return viewer.friendIds.has(player.id);
    case 'me':
      return false;
  }
}

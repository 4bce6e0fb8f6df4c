import {
  type LeaguePlayer,
  toLeaguePlayer,
} from '../memberships/league-player.schemas.js';
import type { EntryChange } from './entry-change.entity.js';
import type { Entry } from './entry.entity.js';
import type { EntryHistoryItem } from './entry.schemas.js';

function toCreationItem(entry: Entry, player: LeaguePlayer): EntryHistoryItem {
  const firstChange = entry.changes.at(0);
  return {
    revision: entry.createdRevision,
    action: 'created',
    type: entry.type,
    player,
    author: toLeaguePlayer(entry.authorMembership),
    amount: firstChange?.previousAmount ?? entry.amount,
    previousAmount: null,
    wasQueuedOffline: entry.wasQueuedOffline,
    createdAt: entry.createdAt.toISOString(),
  };
}

function toChangeItem(
  entry: Entry,
  player: LeaguePlayer,
  change: EntryChange,
): EntryHistoryItem {
  return {
    revision: change.revision,
    action: change.action,
    type: entry.type,
    player,
    author: toLeaguePlayer(change.authorMembership),
    amount: change.amount,
    previousAmount: change.action === 'edited' ? change.previousAmount : null,
    wasQueuedOffline: false,
    createdAt: change.createdAt.toISOString(),
  };
}

/** Requires `entry.changes` in revision order, and every membership loaded with its user. */
export function toHistoryItems(entry: Entry): EntryHistoryItem[] {
  const player = toLeaguePlayer(entry.membership);
  return [
    toCreationItem(entry, player),
    ...entry.changes.map(change => toChangeItem(entry, player, change)),
  ];
}

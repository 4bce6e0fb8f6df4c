import {
  listParticipants,
  listPossibleDuplicates,
  type Participant,
} from '@homefelt/domain';
import type { Ledger, SessionPlayer } from '../api/generated/entries';
import type { SessionDetail } from '../api/generated/sessions';
import type { QueuedWrite } from '../slices/writeQueueSlice';
import {
  projectLedger,
  type ProjectedEntry,
  type ProjectedLedger,
} from './projectLedger';

/** A session as this phone shows it: the server's entries with the pending writes applied. */
export interface LiveSession extends SessionDetail, ProjectedLedger {
  participants: Participant[];
  possibleDuplicates: ProjectedEntry[];
  hasPendingWrites: boolean;
}

export function createLiveSession(
  detail: SessionDetail,
  ledger: Ledger,
  writes: QueuedWrite[],
): LiveSession {
  const pendingWrites = writes.filter(write => write.refusalMessage === null);
  const projection = projectLedger(
    ledger,
    pendingWrites,
    detail.viewerMembershipId,
  );
  return {
    ...detail,
    ...projection,
    participants: listParticipants(projection.entries),
    possibleDuplicates: listPossibleDuplicates(projection.entries),
    hasPendingWrites: pendingWrites.length > 0,
  };
}

/** An entry's event can arrive before the refetch that brings its player's name. */
export function getPlayer(
  { players }: Pick<Ledger, 'players'>,
  membershipId: string,
): SessionPlayer {
  return (
    players.find(player => player.membershipId === membershipId) ?? {
      membershipId,
      userId: null,
      displayName: 'A player',
      kind: 'member',
      verified: false,
      isActive: true,
    }
  );
}

export function findParticipant(
  { participants }: LiveSession,
  membershipId: string,
): Participant | undefined {
  return participants.find(
    participant => participant.membershipId === membershipId,
  );
}

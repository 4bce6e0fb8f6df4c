import { useState, type ReactNode } from 'react';
import { getPlayer, type LiveSession } from '../../store/ledger/liveSession';
import ListGroup from '../Layout/ListGroup';
import ParticipantRow from './ParticipantRow';
import ParticipantTableHeader from './ParticipantTableHeader';
import type { SessionSheet } from './useSheetStack';
import { useTableLayout } from './useTableLayout';

interface ParticipantTableProps {
  session: LiveSession;
  onOpenSheet(sheet: SessionSheet): void;
}

function listMembershipIds(items: { membershipId: string }[]): string[] {
  return items.map(({ membershipId }) => membershipId);
}

export default function ParticipantTable({
  session,
  onOpenSheet,
}: ParticipantTableProps): ReactNode {
  const { participants, viewerMembershipId } = session;
  const layout = useTableLayout(session);
  const [initialIds] = useState(listMembershipIds(participants));
  const pendingIds = listMembershipIds(
    session.entries.filter(entry => entry.isPending),
  );
  const duplicateIds = listMembershipIds(session.possibleDuplicates);

  // The others keep their order of arrival, so that no row moves under a finger.
  const orderedParticipants = [
    ...participants.filter(
      ({ membershipId }) => membershipId === viewerMembershipId,
    ),
    ...participants.filter(
      ({ membershipId }) => membershipId !== viewerMembershipId,
    ),
  ];

  return (
    <ListGroup>
      <ParticipantTableHeader layout={layout} />
      {orderedParticipants.map(participant => (
        <ParticipantRow
          key={participant.membershipId}
          {...participant}
          player={getPlayer(session, participant.membershipId)}
          currency={session.currency}
          layout={layout}
          hasPendingEntry={pendingIds.includes(participant.membershipId)}
          hasPossibleDuplicate={duplicateIds.includes(participant.membershipId)}
          isNew={!initialIds.includes(participant.membershipId)}
          onOpenSheet={onOpenSheet}
        />
      ))}
    </ListGroup>
  );
}

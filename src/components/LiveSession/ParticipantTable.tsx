import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { LiveSession } from '../../store/ledger/liveSession';
import ListGroup from '../Layout/ListGroup';
import AppText from '../Text/AppText';
import ParticipantRow from './ParticipantRow';
import { COLUMN_LABELS, useTableLayout } from './useTableLayout';

interface ParticipantTableProps {
  session: LiveSession;
  onSelect(membershipId: string): void;
}

export default function ParticipantTable({
  session,
  onSelect,
}: ParticipantTableProps): ReactNode {
  const { participants, viewerMembershipId } = session;
  const layout = useTableLayout(session);
  const [initialIds] = useState(
    participants.map(({ membershipId }) => membershipId),
  );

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
      <View aria-hidden className="flex-row flex-wrap px-3.5 py-2.5">
        <AppText
          variant="caption"
          className="grow"
          style={{ flexBasis: layout.minPlayerWidth }}
        >
          Player
        </AppText>
        <View className="ml-auto max-w-full flex-row">
          {COLUMN_LABELS.map((label, index) => (
            <AppText
              key={label}
              variant="caption"
              className="shrink text-right"
              style={{ width: layout.columnWidths[index] }}
            >
              {label}
            </AppText>
          ))}
        </View>
      </View>
      {orderedParticipants.map(participant => (
        <ParticipantRow
          key={participant.membershipId}
          session={session}
          participant={participant}
          layout={layout}
          isNew={!initialIds.includes(participant.membershipId)}
          onPress={() => onSelect(participant.membershipId)}
        />
      ))}
    </ListGroup>
  );
}

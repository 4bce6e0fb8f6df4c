import { listActiveEntries } from '@homefelt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SessionPlayer } from '../../store/api/generated/entries';
import { findParticipant, getPlayer } from '../../store/ledger/liveSession';
import LinkButton from '../Button/LinkButton';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import StatStrip from '../Layout/StatStrip';
import PlayerName from '../Player/PlayerName';
import SessionPlayerAvatar from '../Session/SessionPlayerAvatar';
import Sheet from '../Sheet/Sheet';
import SheetCloseButton from '../Sheet/SheetCloseButton';
import SheetFooter from '../Sheet/SheetFooter';
import EntryButtons from './EntryButtons';
import { getNextBuyIn } from './nextBuyIn';
import { describeStatus, listFigures } from './participantText';
import PlayerEntryRow from './PlayerEntryRow';
import type { SessionSheetProps } from './useSheetStack';

interface PlayerDetailsProps extends SessionSheetProps {
  player: SessionPlayer;
}

function PlayerDetails({
  session,
  sheets,
  player,
}: PlayerDetailsProps): ReactNode {
  const navigation = useNavigation();
  const { membershipId, userId } = player;
  const participant = findParticipant(session, membershipId);
  const entries = listActiveEntries(session.entries).filter(
    entry => entry.membershipId === membershipId,
  );
  const isViewer = membershipId === session.viewerMembershipId;
  const isEditable = isViewer || session.isCommissioner;

  return (
    <>
      <View className="-ml-3.5 -mt-2 flex-row items-center">
        <ListRow
          left={<SessionPlayerAvatar player={player} size={48} />}
          title={
            <PlayerName
              name={player.displayName}
              variant="cardTitle"
              isVerified={player.verified}
              isViewer={isViewer}
              isGuest={player.kind === 'guest'}
            />
          }
          subtitle={
            participant ? describeStatus(participant) : 'Not at the table'
          }
          hasChevron={false}
          accessibilityHint="Opens their profile"
          className="-mr-3.5 flex-1"
          onPress={
            userId === null
              ? undefined
              : () => navigation.navigate('PlayerProfile', { userId })
          }
        />
        <SheetCloseButton onPress={sheets.popSheet} />
      </View>
      {participant && (
        <>
          <StatStrip stats={listFigures(participant, session.currency)} />
          <ListGroup>
            {entries.map(entry => (
              <PlayerEntryRow
                key={entry.id}
                session={session}
                sheets={sheets}
                entry={entry}
                isEditable={isEditable}
              />
            ))}
          </ListGroup>
        </>
      )}
      {isEditable && participant && player.isActive && (
        <LinkButton
          label={`${getNextBuyIn(session, membershipId).actionLabel} for another amount`}
          textVariant="body"
          className="-my-1.5"
          onPress={() => sheets.replaceSheet({ kind: 'buyIn', membershipId })}
        />
      )}
      {isEditable && (
        <SheetFooter>
          <EntryButtons
            session={session}
            membershipId={membershipId}
            onOpenSheet={sheets.replaceSheet}
            onBuyInLogged={sheets.popSheet}
          />
        </SheetFooter>
      )}
    </>
  );
}

export default function PlayerSheet({
  session,
  sheets,
}: SessionSheetProps): ReactNode {
  const { topSheet, popSheet } = sheets;
  const player =
    topSheet?.kind === 'player'
      ? getPlayer(session, topSheet.membershipId)
      : undefined;

  return (
    <Sheet isOpen={player !== undefined} onClose={popSheet}>
      {player && (
        <PlayerDetails session={session} sheets={sheets} player={player} />
      )}
    </Sheet>
  );
}

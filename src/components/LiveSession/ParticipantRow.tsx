import type { Participant } from '@homefelt/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { getPlayer, type LiveSession } from '../../store/ledger/liveSession';
import PlayerName from '../Player/PlayerName';
import SessionPlayerAvatar from '../Session/SessionPlayerAvatar';
import AppText from '../Text/AppText';
import Pill from '../Text/Pill';
import ChangeFlash from './ChangeFlash';
import { describeStatus, listFigures } from './participantText';
import type { TableLayout } from './useTableLayout';

interface ParticipantRowProps {
  session: LiveSession;
  participant: Participant;
  layout: TableLayout;
  /** The participant joined while the table was on screen. */
  isNew: boolean;
  onPress(): void;
}

function StatusLine({
  session,
  participant,
}: Pick<ParticipantRowProps, 'session' | 'participant'>): ReactNode {
  const { membershipId } = participant;
  const isOwnEntry = (entry: { membershipId: string }): boolean =>
    entry.membershipId === membershipId;

  if (session.entries.some(entry => entry.isPending && isOwnEntry(entry))) {
    return (
      <Pill
        label="pending"
        color="highlight"
        icon={CloudOff}
        className="self-start"
      />
    );
  }
  if (session.possibleDuplicates.some(isOwnEntry)) {
    return (
      <AppText variant="caption" color="highlight">
        Possible duplicate
      </AppText>
    );
  }
  const isGuest = getPlayer(session, membershipId).kind === 'guest';
  return (
    <AppText variant="caption" numberOfLines={1}>
      {isGuest ? 'Guest' : describeStatus(participant)}
    </AppText>
  );
}

export default function ParticipantRow({
  session,
  participant,
  layout,
  isNew,
  onPress,
}: ParticipantRowProps): ReactNode {
  const player = getPlayer(session, participant.membershipId);
  const figures = listFigures(participant, session.currency);

  return (
    <Pressable
      role="button"
      accessibilityHint="Shows this player’s entries"
      testID={`participant-${participant.membershipId}`}
      onPress={() => onPress()}
      className="min-h-[58px] justify-center px-3.5 py-1.5 active:bg-cardRaised"
    >
      <ChangeFlash
        value={figures.map(figure => figure.value).join()}
        isNew={isNew}
      />
      <View className="flex-row flex-wrap items-center gap-y-1">
        <View
          className="grow flex-row items-center gap-2.5"
          style={{ flexBasis: layout.minPlayerWidth }}
        >
          {layout.hasAvatars && <SessionPlayerAvatar player={player} />}
          <View className="flex-1">
            <PlayerName name={player.displayName} />
            <StatusLine session={session} participant={participant} />
          </View>
        </View>
        <View className="ml-auto max-w-full flex-row">
          {figures.map(({ label, value, color }, index) => (
            <AppText
              key={label}
              aria-label={`${label} ${value}`}
              variant={layout.figureVariant}
              weight={
                label === 'Net' && participant.status === 'cashedOut'
                  ? 'bold'
                  : 'regular'
              }
              color={color ?? 'foreground'}
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
              className="shrink text-right"
              style={{ width: layout.columnWidths[index] }}
            >
              {value}
            </AppText>
          ))}
        </View>
      </View>
    </Pressable>
  );
}

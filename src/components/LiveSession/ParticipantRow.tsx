import type { Currency, Participant } from '@homefelt/domain';
import clsx from 'clsx';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { SessionPlayer } from '../../store/api/generated/entries';
import PlayerName from '../Player/PlayerName';
import SessionPlayerAvatar from '../Session/SessionPlayerAvatar';
import AppText from '../Text/AppText';
import Pill from '../Text/Pill';
import ChangeFlash from './ChangeFlash';
import { describeStatus, listFigures } from './participantText';
import type { SessionSheet } from './useSheetStack';
import { AVATAR_WIDTH, type TableLayout } from './useTableLayout';

interface StatusLineProps {
  statusText: string;
  hasPendingEntry: boolean;
}

/** The participant's fields are separate props, so that an entry re-renders only its own row. */
interface ParticipantRowProps extends Participant {
  player: SessionPlayer;
  currency: Currency;
  layout: TableLayout;
  hasPendingEntry: boolean;
  hasPossibleDuplicate: boolean;
  /** The participant joined while the table was on screen. */
  isNew: boolean;
  onOpenSheet(sheet: SessionSheet): void;
}

function StatusLine({
  statusText,
  hasPendingEntry,
}: StatusLineProps): ReactNode {
  if (hasPendingEntry) {
    return (
      <Pill
        label="pending"
        color="highlight"
        icon={CloudOff}
        className="self-start"
      />
    );
  }

  return (
    <AppText variant="caption" numberOfLines={1} className="shrink-0">
      {statusText}
    </AppText>
  );
}

function ParticipantRow({
  player,
  currency,
  layout,
  hasPendingEntry,
  hasPossibleDuplicate,
  isNew,
  onOpenSheet,
  ...participant
}: ParticipantRowProps): ReactNode {
  const { membershipId } = participant;
  const figures = listFigures(participant, currency);

  return (
    <Pressable
      role="button"
      accessibilityHint="Shows this player’s entries"
      testID={`participant-${membershipId}`}
      onPress={() => onOpenSheet({ kind: 'player', membershipId })}
      className="min-h-[58px] justify-center px-3.5 py-2 active:bg-cardRaised"
    >
      <ChangeFlash
        value={figures.map(figure => figure.value).join()}
        isNew={isNew}
      />
      <View className={layout.isStacked ? 'gap-1' : 'flex-row items-center'}>
        <View
          className={clsx(
            'flex-row items-center gap-2.5',
            !layout.isStacked && 'flex-1',
          )}
        >
          {layout.hasAvatars && <SessionPlayerAvatar player={player} />}
          <View
            className={clsx(
              'flex-1',
              layout.isStacked && 'flex-row items-baseline gap-2',
            )}
          >
            <PlayerName name={player.displayName} />
            <StatusLine
              statusText={describeStatus(participant)}
              hasPendingEntry={hasPendingEntry}
            />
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
      {hasPossibleDuplicate && (
        <View
          className="mb-0.5 mt-1 items-start"
          style={layout.hasAvatars && { marginLeft: AVATAR_WIDTH }}
        >
          <Pill label="Possible duplicate" color="highlight" icon={Copy} />
        </View>
      )}
    </Pressable>
  );
}

export default memo(ParticipantRow);

import {
  cleanDisplayName,
  formatMoney,
  getGuestNameError,
  normalizeDisplayName,
} from '@homefelt/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import type { LeaguePlayer } from '../../store/api/generated/entries';
import { findParticipant } from '../../store/ledger/liveSession';
import ActionButton from '../Button/ActionButton';
import SearchField from '../Input/SearchField';
import PlayerGrid from '../Session/PlayerGrid';
import Sheet from '../Sheet/Sheet';
import SheetFooter from '../Sheet/SheetFooter';
import { useEntryActions } from './useEntryActions';
import type { SessionSheetProps } from './useSheetStack';

/** Typing a name finds the rest. */
const MAX_OFFERED_PLAYER_COUNT = 24;

function AddPlayerForm({ session, sheets }: SessionSheetProps): ReactNode {
  const { logEntry, addGuest } = useEntryActions(session);
  const [text, setText] = useState('');

  const searchName = normalizeDisplayName(text);
  const matches = session.players.filter(
    player =>
      player.isActive &&
      normalizeDisplayName(player.displayName).includes(searchName),
  );
  const offeredPlayers = matches
    .filter(player => !findParticipant(session, player.membershipId))
    .sort(
      (first, second) =>
        Number(first.kind === 'guest') - Number(second.kind === 'guest'),
    )
    .slice(0, MAX_OFFERED_PLAYER_COUNT);
  const exactMatch = matches.find(
    player => normalizeDisplayName(player.displayName) === searchName,
  );
  const isNewName = searchName !== '' && exactMatch === undefined;
  const nameError = isNewName ? getGuestNameError(text) : null;

  const handleSelect = ({ membershipId }: LeaguePlayer): void => {
    logEntry({ membershipId, type: 'buyin', amount: session.buyIn });
    sheets.popSheet();
  };

  const handleAddGuest = (): void => {
    if (isNewName && nameError === null) {
      addGuest(cleanDisplayName(text));
      sheets.popSheet();
    }
  };

  return (
    <>
      <SearchField
        label="Name"
        placeholder="Member or guest"
        value={text}
        onChangeText={setText}
        autoCapitalize="words"
        enterKeyHint="done"
        error={nameError ?? undefined}
        hint={
          exactMatch && findParticipant(session, exactMatch.membershipId)
            ? `${exactMatch.displayName} is already at the table.`
            : 'A new name joins as a guest.'
        }
        onSubmitEditing={
          offeredPlayers.length === 0 ? handleAddGuest : undefined
        }
      />
      {offeredPlayers.length > 0 && (
        <PlayerGrid
          role="button"
          players={offeredPlayers}
          onPress={handleSelect}
        />
      )}
      {isNewName && (
        <SheetFooter>
          <ActionButton
            label={
              nameError
                ? 'Add as a guest'
                : `Add ${cleanDisplayName(text)} as a guest`
            }
            icon={UserPlus}
            isDisabled={nameError !== null}
            onPress={handleAddGuest}
          />
        </SheetFooter>
      )}
    </>
  );
}

export default function AddPlayerSheet({
  session,
  sheets,
}: SessionSheetProps): ReactNode {
  return (
    <Sheet
      isOpen={sheets.topSheet?.kind === 'addPlayer'}
      title="Add a player"
      subtitle={`They buy in for ${formatMoney(session.buyIn, session.currency)}.`}
      onClose={sheets.popSheet}
    >
      <AddPlayerForm session={session} sheets={sheets} />
    </Sheet>
  );
}

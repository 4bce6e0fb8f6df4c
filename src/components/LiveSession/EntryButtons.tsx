import { formatMoney } from '@homefelt/domain';
import clsx from 'clsx';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import {
  findParticipant,
  getPlayer,
  type LiveSession,
} from '../../store/ledger/liveSession';
import { isDoubleTap } from '../../utils/isDoubleTap';
import ActionButton from '../Button/ActionButton';
import { getNextBuyIn } from './nextBuyIn';
import { useEntryActions } from './useEntryActions';
import type { SessionSheet } from './useSheetStack';

const MAX_SHORT_LABEL_LENGTH = 11;

interface EntryButtonsProps {
  session: LiveSession;
  membershipId: string;
  onOpenSheet(sheet: SessionSheet): void;
  onBuyInLogged?(): void;
}

/** A player's two main actions: the cash-out, and the one-tap buy-in or rebuy. */
export default function EntryButtons({
  session,
  membershipId,
  onOpenSheet,
  onBuyInLogged,
}: EntryButtonsProps): ReactNode {
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const { logEntry } = useEntryActions(session);
  const participant = findParticipant(session, membershipId);
  const { type, actionLabel } = getNextBuyIn(session, membershipId);
  const lastBuyInTimeMs = useRef(0);

  const buyInLabel = `${actionLabel} ${formatMoney(session.buyIn, session.currency)}`;
  const isLabelLong = buyInLabel.length > MAX_SHORT_LABEL_LENGTH;
  const hasCashedOut = participant?.status === 'cashedOut';
  const hasIcon = !isNarrow && !isLabelLong;
  const buttonClass = clsx(
    'max-w-full grow',
    isNarrow && isLabelLong ? 'min-w-[43%]' : 'min-w-[48%]',
  );

  const handleBuyIn = (): void => {
    // A double tap would log two entries, and Undo would remove only one.
    if (isDoubleTap(lastBuyInTimeMs.current)) {
      return;
    }
    lastBuyInTimeMs.current = Date.now();
    logEntry({ membershipId, type, amount: session.buyIn });
    onBuyInLogged?.();
  };

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {participant ? (
        <ActionButton
          label={hasCashedOut ? 'Edit cash-out' : 'Cash out'}
          variant="secondary"
          className={buttonClass}
          hasTightPadding={!hasLargeText}
          onPress={() => onOpenSheet({ kind: 'cashOut', membershipId })}
        />
      ) : (
        <ActionButton
          label="Other amount"
          variant="secondary"
          className={buttonClass}
          hasTightPadding={!hasLargeText}
          onPress={() => onOpenSheet({ kind: 'buyIn', membershipId })}
        />
      )}
      {getPlayer(session, membershipId).isActive && (
        <ActionButton
          label={buyInLabel}
          icon={hasIcon ? Plus : undefined}
          className={buttonClass}
          hasTightPadding={!hasLargeText}
          onPress={handleBuyIn}
        />
      )}
    </View>
  );
}

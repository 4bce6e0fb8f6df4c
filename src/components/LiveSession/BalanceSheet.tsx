import { distributeImbalance } from '@homefelt/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../store/api/apiError';
import { useBalanceSessionMutation } from '../../store/api/entryEndpoints';
import { getPlayer } from '../../store/ledger/liveSession';
import { formatCount } from '../../utils/formatCount';
import ActionButton from '../Button/ActionButton';
import ConnectionHint from '../Feedback/ConnectionHint';
import Notice from '../Feedback/Notice';
import SegmentedControl from '../Input/SegmentedControl';
import PlayerGrid from '../Session/PlayerGrid';
import Sheet from '../Sheet/Sheet';
import SheetFooter from '../Sheet/SheetFooter';
import AppText from '../Text/AppText';
import ErrorText from '../Text/ErrorText';
import AdjustmentList from './AdjustmentList';
import { getEndStatus } from './endStatus';
import type { SessionSheetProps } from './useSheetStack';

const METHODS = [
  { value: 'spread', label: 'Share it out' },
  { value: 'assign', label: 'One player' },
] as const;

function BalanceForm({
  session,
}: Pick<SessionSheetProps, 'session'>): ReactNode {
  const isOffline = useIsOffline();
  const [balanceSession, { isLoading, error }] = useBalanceSessionMutation();
  // Undefined spreads the difference.
  const [membershipId, setMembershipId] = useState<string>();

  const players = [...session.participants]
    .sort((first, second) => second.net - first.net)
    .map(participant => getPlayer(session, participant.membershipId));
  const adjustments = distributeImbalance(session.entries, membershipId);

  return (
    <>
      <SegmentedControl
        label="Who takes the difference"
        options={METHODS}
        value={membershipId ? 'assign' : 'spread'}
        onChange={method =>
          setMembershipId(
            method === 'assign' ? players[0].membershipId : undefined,
          )
        }
      />
      {membershipId !== undefined && (
        <PlayerGrid
          role="radio"
          players={players}
          selectedIds={[membershipId]}
          onPress={player => setMembershipId(player.membershipId)}
        />
      )}
      {adjustments ? (
        <AdjustmentList session={session} adjustments={adjustments} />
      ) : (
        <Notice
          color="highlight"
          message={
            membershipId
              ? 'That cash-out is smaller than the difference. Pick someone else.'
              : 'Nobody has chips to spread it over. Pick one player.'
          }
        />
      )}
      {adjustments && membershipId === undefined && (
        <AppText variant="caption">
          Shared among the players who left with chips.
        </AppText>
      )}
      <SheetFooter>
        <ErrorText
          message={error ? getErrorMessage(error) : undefined}
          className="text-center"
        />
        <ConnectionHint action="Balancing the table" />
        <ActionButton
          label={
            adjustments
              ? `Update ${formatCount(adjustments.length, 'cash-out')}`
              : 'Update cash-outs'
          }
          isDisabled={!adjustments || isOffline || session.hasPendingWrites}
          isSubmitting={isLoading}
          onPress={() =>
            balanceSession({
              sessionId: session.id,
              balanceSessionRequest: {
                revision: session.revision,
                membershipId,
              },
            })
          }
        />
      </SheetFooter>
    </>
  );
}

export default function BalanceSheet({
  session,
  sheets,
}: SessionSheetProps): ReactNode {
  const { topSheet, popSheet } = sheets;
  const { nextStep, explanation } = getEndStatus(session);
  const isOnTop = topSheet?.kind === 'balance';
  const needsBalancing = nextStep === 'balance';

  // This form's edits, or an entry from another phone, can remove the difference.
  useEffect(() => {
    if (isOnTop && !needsBalancing) {
      popSheet();
    }
  }, [isOnTop, needsBalancing, popSheet]);

  return (
    <Sheet
      isOpen={isOnTop && needsBalancing}
      title="Balance the table"
      subtitle={explanation}
      onClose={popSheet}
    >
      <BalanceForm session={session} />
    </Sheet>
  );
}

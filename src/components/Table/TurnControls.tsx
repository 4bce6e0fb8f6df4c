import {
  getCheckOrCall,
  type LegalActions,
  type PlayerAction,
  type SeatView,
} from '@homefelt/domain';
import { useState, type ReactNode } from 'react';
import { useIsSlow } from '../../hooks/useIsSlow';
import { formatInteger } from '../../utils/formatCount';
import ConfirmSheet from '../Sheet/ConfirmSheet';
import BetButton, { type BetButtonKind } from './BetButton';
import BetSizePicker from './BetSizePicker';
import { DEFAULT_BET_SIZE, getRaiseRange, resolveRaiseTo } from './betSizing';
import ControlPanel from './ControlPanel';
import { formatActionLabel } from './tableText';

interface TurnControlsProps {
  view: SeatView;
  legalActions: LegalActions;
  status: string;
  /** Disables the controls and keeps the bet size for a retry. */
  isSubmitting: boolean;
  isOffline: boolean;
  onAction(action: PlayerAction): void;
}

/** The controls of one decision. Mount it again for the next one, to reset the bet size. */
export default function TurnControls({
  view,
  legalActions,
  status,
  isSubmitting,
  isOffline,
  onAction,
}: TurnControlsProps): ReactNode {
  const [betSize, setBetSize] = useState(DEFAULT_BET_SIZE);
  const [isConfirmingFold, setIsConfirmingFold] = useState(false);
  const [pressedKind, setPressedKind] = useState<BetButtonKind | null>(null);
  const submittingKind = isSubmitting ? pressedKind : null;
  const isDisabled = isSubmitting || isOffline;
  const isSubmissionSlow = useIsSlow(isSubmitting);

  const { hand, isOvertimeHand } = view;
  const { callAmount } = legalActions;
  const checkOrCall = getCheckOrCall(legalActions);
  const range = getRaiseRange(hand);
  const raiseTo = resolveRaiseTo(hand, betSize);
  const canRaise = range !== null && raiseTo !== null;
  const canChooseSize = canRaise && range.minRaiseTo < range.maxRaiseTo;

  const submitAction = (kind: BetButtonKind, action: PlayerAction): void => {
    setPressedKind(kind);
    onAction(action);
  };
  const handleFold = (): void => {
    setIsConfirmingFold(false);
    submitAction('fold', { type: 'fold' });
  };
  const handleFoldPress = isOvertimeHand
    ? () => setIsConfirmingFold(true)
    : handleFold;

  const submissionText = isSubmissionSlow && 'Sending your move…';
  const disabledText = isOffline
    ? 'Your move needs a connection.'
    : submissionText;
  const callPrompt =
    callAmount > 0
      ? `${formatInteger(callAmount)} to call`
      : 'Check or go all-in';
  const prompt = canChooseSize ? (
    <BetSizePicker
      betSize={betSize}
      raiseTo={raiseTo}
      range={range}
      onChange={setBetSize}
    />
  ) : (
    status || callPrompt
  );

  return (
    <ControlPanel header={isDisabled ? disabledText : prompt}>
      <BetButton
        kind="fold"
        label="Fold"
        isDisabled={isDisabled}
        isSubmitting={submittingKind === 'fold'}
        onPress={callAmount > 0 ? handleFoldPress : undefined}
      />
      <BetButton
        kind="call"
        isPrimary={!canRaise}
        label={formatActionLabel({
          type: checkOrCall.type,
          amount: callAmount,
          isAllIn: false,
        })}
        isDisabled={isDisabled}
        isSubmitting={submittingKind === 'call'}
        onPress={() => submitAction('call', checkOrCall)}
      />
      {canRaise ? (
        <BetButton
          kind="raise"
          label={
            raiseTo === range.maxRaiseTo
              ? 'All-in'
              : formatActionLabel({
                  type: Math.max(...hand.bets) === 0 ? 'bet' : 'raise',
                  amount: raiseTo,
                  isAllIn: false,
                })
          }
          isDisabled={isDisabled}
          isSubmitting={submittingKind === 'raise'}
          onPress={() => submitAction('raise', { type: 'raise', raiseTo })}
        />
      ) : (
        <BetButton kind="raise" label="Raise" isPrimary={false} />
      )}
      <ConfirmSheet
        isOpen={isConfirmingFold}
        title="Fold and lose the match?"
        message="In overtime this hand decides the match, whatever the stacks."
        confirmLabel="Fold and lose"
        cancelLabel="Keep playing"
        onConfirm={handleFold}
        onClose={() => setIsConfirmingFold(false)}
      />
    </ControlPanel>
  );
}

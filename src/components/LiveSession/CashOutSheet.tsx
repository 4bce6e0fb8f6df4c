import {
  calculateImbalance,
  formatMoney,
  formatNet,
  listActiveEntries,
  listMissingCashOuts,
  type Participant,
} from '@homefelt/domain';
import { useEffect, type ReactNode } from 'react';
import {
  findParticipant,
  getPlayer,
  type LiveSession,
} from '../../store/ledger/liveSession';
import { getNetColor } from '../../theme/themeColor';
import { formatEntryName } from '../Session/entryText';
import Sheet from '../Sheet/Sheet';
import AppText from '../Text/AppText';
import AmountForm, { type AmountPreset } from './AmountForm';
import { useEntryActions } from './useEntryActions';
import type { SessionSheetProps } from './useSheetStack';

const BUSTED_PRESET = { label: 'No chips left', amount: 0 };

interface CashOutFormProps {
  session: LiveSession;
  participant: Participant;
  onSubmitted(): void;
}

function listPresets(
  { entries, currency }: LiveSession,
  participant: Participant,
): AmountPreset[] {
  const remainingAmount = -calculateImbalance(entries);
  const isLastPlayer =
    participant.status !== 'cashedOut' &&
    listMissingCashOuts(entries).length === 1;
  if (!isLastPlayer || remainingAmount <= 0) {
    return [BUSTED_PRESET];
  }
  const label = `The rest: ${formatMoney(remainingAmount, currency)}`;
  return [BUSTED_PRESET, { label, amount: remainingAmount }];
}

function summarizeStake(
  { currency }: LiveSession,
  { status, buyInTotal, cashOut }: Participant,
): string {
  const summary = `In for ${formatMoney(buyInTotal, currency)}`;
  return status === 'reentered' && cashOut !== null
    ? `${summary}, and cashed out ${formatMoney(cashOut, currency)} earlier`
    : summary;
}

function CashOutForm({
  session,
  participant,
  onSubmitted,
}: CashOutFormProps): ReactNode {
  const { logEntry, editEntry } = useEntryActions(session);
  const { currency } = session;
  const { membershipId, status, buyInTotal } = participant;
  const cashOut = listActiveEntries(session.entries).find(
    entry => entry.membershipId === membershipId && entry.type === 'cashout',
  );
  const isReentry = status === 'reentered' && cashOut !== undefined;
  const earlierAmount = isReentry ? cashOut.amount : 0;

  const getHint = (amount: number): ReactNode => (
    <>
      {isReentry &&
        `${formatMoney(earlierAmount, currency)} earlier + ${formatMoney(amount - earlierAmount, currency)} now · `}
      Net{' '}
      <AppText
        variant="caption"
        weight="bold"
        color={getNetColor(amount - buyInTotal)}
      >
        {formatNet(amount - buyInTotal, currency)}
      </AppText>
    </>
  );

  const handleSubmit = (amount: number): void => {
    if (cashOut) {
      editEntry(cashOut.id, amount);
    } else {
      logEntry({ membershipId, type: 'cashout', amount });
    }
    onSubmitted();
  };

  return (
    <AmountForm
      type="cashout"
      currency={currency}
      fieldLabel={isReentry ? 'Value of chips now' : 'Value of chips'}
      actionLabel="Cash out"
      initialAmount={isReentry ? undefined : cashOut?.amount}
      baseAmount={earlierAmount}
      presets={listPresets(session, participant)}
      getHint={getHint}
      onSubmit={handleSubmit}
    />
  );
}

export default function CashOutSheet({
  session,
  sheets,
}: SessionSheetProps): ReactNode {
  const { topSheet, popSheet } = sheets;
  const participant =
    topSheet?.kind === 'cashOut'
      ? findParticipant(session, topSheet.membershipId)
      : undefined;
  const hasLostParticipant = topSheet?.kind === 'cashOut' && !participant;

  // Another phone can delete the participant's only buy-in.
  useEffect(() => {
    if (hasLostParticipant) {
      popSheet();
    }
  }, [hasLostParticipant, popSheet]);

  return (
    <Sheet
      isOpen={participant !== undefined}
      title={
        participant &&
        formatEntryName(
          getPlayer(session, participant.membershipId).displayName,
          'cashout',
        )
      }
      subtitle={participant && summarizeStake(session, participant)}
      onClose={popSheet}
    >
      {participant && (
        <CashOutForm
          session={session}
          participant={participant}
          onSubmitted={popSheet}
        />
      )}
    </Sheet>
  );
}

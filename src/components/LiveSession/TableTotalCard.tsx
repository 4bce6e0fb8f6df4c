import { calculateTotals, formatMoney } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { LiveSession } from '../../store/ledger/liveSession';
import { formatCount } from '../../utils/formatCount';
import ChipRow from '../Artwork/ChipRow';
import ProgressBar from '../Feedback/ProgressBar';
import Card from '../Layout/Card';
import AppText from '../Text/AppText';

/** A longer amount needs the card's whole width. */
const MAX_AMOUNT_LENGTH_BESIDE_CHIPS = { narrow: 6, regular: 8 };

export default function TableTotalCard({
  session,
}: {
  session: LiveSession;
}): ReactNode {
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const { currency, participants } = session;
  const { buyInTotal, cashOutTotal } = calculateTotals(session.entries);
  const isOverdrawn = cashOutTotal > buyInTotal;
  const amountText = formatMoney(Math.abs(buyInTotal - cashOutTotal), currency);
  const hasChips =
    !hasLargeText &&
    amountText.length <=
      MAX_AMOUNT_LENGTH_BESIDE_CHIPS[isNarrow ? 'narrow' : 'regular'];
  const cashedOutCount = participants.filter(
    ({ status }) => status === 'cashedOut',
  ).length;

  return (
    <Card accessible variant="hero" className="gap-2.5" testID="table-total">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <AppText variant="caption">
            {isOverdrawn
              ? 'More cashed out than bought in'
              : 'Still on the table'}
          </AppText>
          <AppText
            variant="hero"
            color={isOverdrawn ? 'loss' : 'foreground'}
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {amountText}
          </AppText>
        </View>
        {hasChips && <ChipRow />}
      </View>
      <ProgressBar
        progress={buyInTotal === 0 ? 0 : cashOutTotal / buyInTotal}
        color={isOverdrawn ? 'loss' : 'profit'}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="caption">
          {formatMoney(cashOutTotal, currency)} of{' '}
          {formatMoney(buyInTotal, currency)} cashed out
        </AppText>
        <AppText variant="caption">
          {cashedOutCount} of {formatCount(participants.length, 'player')}
        </AppText>
      </View>
    </Card>
  );
}

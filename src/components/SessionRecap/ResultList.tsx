import { formatNet } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { SessionRecap } from '../../store/api/generated/sessions';
import ListGroup from '../Layout/ListGroup';
import ResultRow from './ResultRow';

// Beyond these limits, names and nets need the width of the bars.
const MAX_NET_LENGTH_WITH_BARS = 8;
const MIN_SCREEN_WIDTH_WITH_BARS = 340;

export default function ResultList({
  recap,
}: {
  recap: SessionRecap;
}): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { results, currency } = recap;
  const largestMagnitude = Math.max(
    1,
    ...results.map(({ net }) => Math.abs(net)),
  );
  const hasBars =
    width / fontScale >= MIN_SCREEN_WIDTH_WITH_BARS &&
    results.every(
      ({ net }) => formatNet(net, currency).length <= MAX_NET_LENGTH_WITH_BARS,
    );

  return (
    <ListGroup>
      {results.map(result => (
        <ResultRow
          key={result.membershipId}
          result={result}
          currency={currency}
          isViewer={result.membershipId === recap.viewerMembershipId}
          barRatio={hasBars ? result.net / largestMagnitude : null}
        />
      ))}
    </ListGroup>
  );
}

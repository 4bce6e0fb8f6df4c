import type { ReactNode } from 'react';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { SessionRecap } from '../../store/api/generated/sessions';
import { getMaxNetLength } from '../../utils/getMaxNetLength';
import ListGroup from '../Layout/ListGroup';
import ResultRow from './ResultRow';

/** A longer net needs the width of the bars. */
const MAX_NET_LENGTH_WITH_BARS = 8;

export default function ResultList({
  recap,
}: {
  recap: SessionRecap;
}): ReactNode {
  const isNarrow = useIsNarrow();
  const { results, currency } = recap;
  const largestMagnitude = Math.max(
    1,
    ...results.map(({ net }) => Math.abs(net)),
  );
  const hasBars =
    !isNarrow && getMaxNetLength(results, currency) <= MAX_NET_LENGTH_WITH_BARS;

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

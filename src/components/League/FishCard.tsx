import Fish from 'lucide-react-native/icons/fish';
import { memo, type ReactNode } from 'react';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { League } from '../../store/api/generated/leagues';
import { formatWithPattern } from '../../utils/formatTime';
import Card from '../Layout/Card';
import ListRow from '../Layout/ListRow';
import FishRows from './FishRows';

interface FishCardProps {
  league: League;
}

function FishCard({
  league: { fishOfTheMonth, currency },
}: FishCardProps): ReactNode {
  const monthPattern = useIsNarrow() ? 'MMM' : 'MMMM';
  return (
    <Card isPadded={false} testID="fish-of-the-month">
      {fishOfTheMonth ? (
        <FishRows
          fish={fishOfTheMonth}
          caption={`Fish of the Month · ${formatWithPattern(fishOfTheMonth.month, monthPattern)}`}
          currency={currency}
        />
      ) : (
        <ListRow
          icon={Fish}
          iconColor="info"
          title="Fish of the Month"
          subtitle="The biggest loser is named on the 1st."
          className="py-1"
        />
      )}
    </Card>
  );
}

export default memo(FishCard);

import { calculateTotals, formatMoney } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useLiveSession } from '../../hooks/useLiveSession';
import { useServerTime } from '../../hooks/useServerTime';
import type { LiveSession } from '../../store/ledger/liveSession';
import { formatCount } from '../../utils/formatCount';
import { formatDuration, MINUTE_MS } from '../../utils/formatTime';
import Card from '../Layout/Card';
import ListRow from '../Layout/ListRow';
import DetailLine from '../Text/DetailLine';

interface OpenSessionCardProps {
  sessionId: string;
  onPress(): void;
}

export default function OpenSessionCard({
  sessionId,
  onPress,
}: OpenSessionCardProps): ReactNode {
  // This also caches the session, so that it opens without a connection.
  const { data: session } = useLiveSession(sessionId);
  const nowMs = useServerTime(MINUTE_MS);
  const isNarrow = useIsNarrow();

  const renderSummary = ({
    entries,
    participants,
    currency,
    startedAt,
  }: LiveSession): ReactNode => (
    <DetailLine
      details={[
        formatCount(participants.length, 'player'),
        `${formatMoney(calculateTotals(entries).buyInTotal, currency)} bought in`,
        !isNarrow && formatDuration(nowMs - Date.parse(startedAt)),
      ]}
    />
  );

  return (
    <Card accentColor="profit" isPadded={false}>
      <ListRow
        title="Game on"
        subtitle={session ? renderSummary(session) : 'Open the live session'}
        left={
          <View className="h-4 w-4 items-center justify-center rounded-full bg-profit/20">
            <View className="h-2 w-2 rounded-full bg-profit" />
          </View>
        }
        className="py-0.5"
        onPress={onPress}
      />
    </Card>
  );
}

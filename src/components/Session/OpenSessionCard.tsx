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
import { preventLineBreaks } from './sessionText';

interface OpenSessionCardProps {
  sessionId: string;
  onPress(): void;
}

/** A narrow card has no room for the duration. */
const NARROW_FIGURE_COUNT = 2;

function listFigures(session: LiveSession, nowMs: number): string[] {
  const { buyInTotal } = calculateTotals(session.entries);
  return [
    formatCount(session.participants.length, 'player'),
    `${formatMoney(buyInTotal, session.currency)} bought in`,
    formatDuration(nowMs - Date.parse(session.startedAt)),
  ].map(preventLineBreaks);
}

export default function OpenSessionCard({
  sessionId,
  onPress,
}: OpenSessionCardProps): ReactNode {
  // This also caches the session, so that it opens without a connection.
  const { data: session } = useLiveSession(sessionId);
  const nowMs = useServerTime(MINUTE_MS);
  const isNarrow = useIsNarrow();
  const figures = session
    ? listFigures(session, nowMs)
    : ['Open the live session'];
  const visibleFigures = isNarrow
    ? figures.slice(0, NARROW_FIGURE_COUNT)
    : figures;

  return (
    <Card accentColor="profit" isPadded={false}>
      <ListRow
        title="Game on"
        subtitle={visibleFigures.join(' · ')}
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

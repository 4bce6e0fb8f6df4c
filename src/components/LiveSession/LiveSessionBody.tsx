import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import EmptyView from '../Feedback/EmptyView';
import ScreenScrollView from '../Layout/ScreenScrollView';
import RefusedWriteList from '../Session/RefusedWriteList';
import CommissionerButtons from './CommissionerButtons';
import LatestEntryLine from './LatestEntryLine';
import ParticipantTable from './ParticipantTable';
import TableTotalCard from './TableTotalCard';
import { useRefusalAlert } from './useRefusalAlert';
import type { SessionSheetProps } from './useSheetStack';

interface LiveSessionBodyProps extends SessionSheetProps {
  onRefresh(): unknown;
}

export default function LiveSessionBody({
  session,
  sheets,
  onRefresh,
}: LiveSessionBodyProps): ReactNode {
  const { pushSheet } = sheets;
  useRefusalAlert(session.id);

  return (
    <ScreenScrollView onRefresh={onRefresh}>
      <RefusedWriteList scopeId={session.id} currency={session.currency} />
      {session.participants.length === 0 ? (
        <EmptyView
          icon={Users}
          title="The table is open"
          message="Buy in below. Every entry shows on every phone as it happens."
        />
      ) : (
        <>
          <TableTotalCard session={session} />
          <ParticipantTable session={session} onOpenSheet={pushSheet} />
        </>
      )}
      {session.isCommissioner && (
        <CommissionerButtons onOpenSheet={pushSheet} />
      )}
      <LatestEntryLine session={session} />
    </ScreenScrollView>
  );
}

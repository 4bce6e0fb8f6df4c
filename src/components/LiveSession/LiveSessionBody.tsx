import Lock from 'lucide-react-native/icons/lock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import ActionButton from '../Button/ActionButton';
import EmptyView from '../Feedback/EmptyView';
import ScreenScrollView from '../Layout/ScreenScrollView';
import RefusedWriteList from '../Session/RefusedWriteList';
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
  const isNarrow = useIsNarrow();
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
          <ParticipantTable
            session={session}
            onSelect={membershipId =>
              pushSheet({ kind: 'player', membershipId })
            }
          />
        </>
      )}
      {session.isCommissioner && (
        <View className="flex-row flex-wrap gap-2.5">
          <ActionButton
            label="Add player"
            icon={isNarrow ? undefined : UserPlus}
            variant="secondary"
            size="compact"
            className="min-w-[42%] max-w-full grow"
            onPress={() => pushSheet({ kind: 'addPlayer' })}
          />
          <ActionButton
            label="End session"
            icon={isNarrow ? undefined : Lock}
            variant="secondary"
            size="compact"
            className="min-w-[42%] max-w-full grow"
            onPress={() => pushSheet({ kind: 'end' })}
          />
        </View>
      )}
      <LatestEntryLine session={session} />
    </ScreenScrollView>
  );
}

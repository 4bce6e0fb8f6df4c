import { useFocusEffect } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useCallback, type ReactNode } from 'react';
import EmptyView from '../../components/Feedback/EmptyView';
import QueryView from '../../components/Feedback/QueryView';
import SkeletonBlock from '../../components/Feedback/SkeletonBlock';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import EntryButtons from '../../components/LiveSession/EntryButtons';
import LiveSessionBody from '../../components/LiveSession/LiveSessionBody';
import LiveSessionHeader from '../../components/LiveSession/LiveSessionHeader';
import ParticipantTableSkeleton from '../../components/LiveSession/ParticipantTableSkeleton';
import SessionSheets from '../../components/LiveSession/SessionSheets';
import { useSheetStack } from '../../components/LiveSession/useSheetStack';
import { useLiveSession } from '../../hooks/useLiveSession';
import type { ScreenProps } from '../../navigation/rootStack';
import { hasErrorStatus } from '../../store/api/apiError';

function SessionNotFoundView({ onBack }: { onBack(): void }): ReactNode {
  return (
    <ScreenLayout header={<ScreenHeader title="Session" />}>
      <ScreenScrollView>
        <EmptyView
          icon={CalendarX}
          title="This session is gone"
          message="It ended before anyone bought in, or you’re no longer in its league."
          action={{ label: 'Go back', onPress: onBack }}
        />
      </ScreenScrollView>
    </ScreenLayout>
  );
}

export default function LiveSessionScreen({
  navigation,
  route,
}: ScreenProps<'LiveSession'>): ReactNode {
  const { sessionId } = route.params;
  const query = useLiveSession(sessionId);
  const sheets = useSheetStack();
  const isLocked = query.data?.status === 'locked';
  const session = isLocked ? undefined : query.data;

  useFocusEffect(
    useCallback(() => {
      if (isLocked) {
        navigation.replace('SessionRecap', { sessionId });
      }
    }, [isLocked, navigation, sessionId]),
  );

  if (hasErrorStatus(query.error, 404)) {
    return <SessionNotFoundView onBack={navigation.goBack} />;
  }

  return (
    <ScreenLayout
      glowColor="profit"
      header={
        session ? (
          <LiveSessionHeader
            leagueName={session.leagueName}
            startedAt={session.startedAt}
          />
        ) : (
          <ScreenHeader title="Live session" />
        )
      }
      footer={
        session && (
          <EntryButtons
            session={session}
            membershipId={session.viewerMembershipId}
            onOpenSheet={sheets.pushSheet}
          />
        )
      }
    >
      <QueryView
        query={{ ...query, data: session }}
        errorTitle="Couldn’t load the session"
        skeleton={
          <>
            <SkeletonBlock height={142} />
            <ParticipantTableSkeleton />
          </>
        }
      >
        {openSession => (
          <>
            <LiveSessionBody
              session={openSession}
              sheets={sheets}
              onRefresh={query.refetch}
            />
            <SessionSheets session={openSession} sheets={sheets} />
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

import type { ReactNode } from 'react';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import LeagueQueryView from '../../components/League/LeagueQueryView';
import { useLeague } from '../../components/League/useLeague';
import LiveSessionBanner from '../../components/Session/LiveSessionBanner';
import SessionList from '../../components/Session/SessionList';
import StartSessionButton, {
  canStartSession,
} from '../../components/Session/StartSessionButton';
import type { ScreenProps } from '../../navigation/rootStack';

export default function SessionsScreen({
  route,
}: ScreenProps<'Sessions'>): ReactNode {
  const { leagueId } = route.params;
  const leagueQuery = useLeague(leagueId);

  return (
    <ScreenLayout
      header={
        <ScreenHeader title="Sessions" subtitle={leagueQuery.data?.name} />
      }
      footer={
        leagueQuery.data &&
        canStartSession(leagueQuery.data) && (
          <StartSessionButton league={leagueQuery.data} />
        )
      }
    >
      <LeagueQueryView
        query={leagueQuery}
        errorTitle="Couldn’t load the sessions"
      >
        {league => (
          <SessionList
            leagueId={leagueId}
            header={<LiveSessionBanner league={league} />}
          />
        )}
      </LeagueQueryView>
    </ScreenLayout>
  );
}

import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import EmptyView from '../../components/Feedback/EmptyView';
import QueryView from '../../components/Feedback/QueryView';
import PagedList from '../../components/Layout/PagedList';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import TabHeader from '../../components/Layout/TabHeader';
import AddLeagueActions from '../../components/League/AddLeagueActions';
import JoinRequestList from '../../components/League/JoinRequestList';
import LeagueCard from '../../components/League/LeagueCard';
import LeaguesTabSkeleton from '../../components/League/LeaguesTabSkeleton';
import NoLeaguesView from '../../components/League/NoLeaguesView';
import { useSeasonDayRefetch } from '../../components/League/useSeasonDayRefetch';
import NotificationBell from '../../components/Notifications/NotificationBell';
import type { LeagueSummary } from '../../store/api/generated/leagues';
import { useListJoinRequestsQuery } from '../../store/api/joinRequestEndpoints';
import { useListLeaguesQuery } from '../../store/api/leagueEndpoints';

const ERROR_TITLE = 'Couldn’t load your leagues';

export default function LeaguesScreen(): ReactNode {
  const leaguesQuery = useListLeaguesQuery();
  const joinRequestsQuery = useListJoinRequestsQuery();
  const joinRequests = joinRequestsQuery.data ?? [];
  useSeasonDayRefetch(leaguesQuery.refetch);

  const handleRefresh = (): Promise<unknown> =>
    Promise.all([leaguesQuery.refetch(), joinRequestsQuery.refetch()]);

  const renderLeagues = (leagues: LeagueSummary[]): ReactNode => {
    if (leagues.length === 0 && joinRequests.length === 0) {
      return (
        <ScreenScrollView onRefresh={handleRefresh}>
          <QueryView
            isInline
            query={joinRequestsQuery}
            errorTitle={ERROR_TITLE}
            skeleton={<LeaguesTabSkeleton />}
          >
            {() => <NoLeaguesView />}
          </QueryView>
        </ScreenScrollView>
      );
    }
    return (
      <PagedList
        data={leagues}
        keyExtractor={league => league.id}
        renderItem={({ item }) => <LeagueCard league={item} />}
        onRefresh={handleRefresh}
        header={
          <>
            <AddLeagueActions />
            <JoinRequestList joinRequests={joinRequests} />
          </>
        }
        empty={
          <EmptyView
            icon={Hourglass}
            title="Almost at the table"
            message="Your league appears once you’re in."
          />
        }
      />
    );
  };

  return (
    <ScreenLayout
      header={<TabHeader title="Leagues" right={<NotificationBell />} />}
    >
      <QueryView
        query={leaguesQuery}
        errorTitle={ERROR_TITLE}
        skeleton={<LeaguesTabSkeleton />}
      >
        {renderLeagues}
      </QueryView>
    </ScreenLayout>
  );
}

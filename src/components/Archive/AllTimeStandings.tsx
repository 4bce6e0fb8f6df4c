import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import type { League } from '../../store/api/generated/leagues';
import { useListAllTimeStandingsQuery } from '../../store/api/standingEndpoints';
import EmptyView from '../Feedback/EmptyView';
import QueryView from '../Feedback/QueryView';
import ScreenScrollView from '../Layout/ScreenScrollView';
import StandingsTable from '../Standings/StandingsTable';
import StandingsTableSkeleton from '../Standings/StandingsTableSkeleton';
import SectionHeading from '../Text/SectionHeading';

export default function AllTimeStandings({
  league,
}: {
  league: League;
}): ReactNode {
  const navigation = useNavigation();
  const standingsQuery = useListAllTimeStandingsQuery({ leagueId: league.id });
  const importAction = {
    label: 'Import history',
    onPress: () =>
      navigation.navigate('ImportHistory', { leagueId: league.id }),
  };
  return (
    <QueryView
      query={standingsQuery}
      errorTitle="Couldn’t load the standings"
      skeleton={<StandingsTableSkeleton />}
    >
      {standings => (
        <ScreenScrollView onRefresh={standingsQuery.refetch}>
          {standings.length > 0 ? (
            <>
              <SectionHeading title="All-time standings" />
              <StandingsTable
                standings={standings}
                currency={league.currency}
              />
            </>
          ) : (
            <EmptyView
              icon={Trophy}
              title="No results yet"
              message="Every session adds to these standings."
              action={league.isCommissioner ? importAction : undefined}
            />
          )}
        </ScreenScrollView>
      )}
    </QueryView>
  );
}

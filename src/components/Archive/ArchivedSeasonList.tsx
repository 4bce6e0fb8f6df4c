import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import type { League } from '../../store/api/generated/leagues';
import { useArchivedSeasonPagesInfiniteQuery } from '../../store/api/seasonEndpoints';
import { formatWithPattern } from '../../utils/formatTime';
import EmptyView from '../Feedback/EmptyView';
import QueryView from '../Feedback/QueryView';
import PagedList, { CARDS_PER_SCREEN } from '../Layout/PagedList';
import CardSkeletons from '../League/CardSkeletons';
import ArchivedSeasonCard from './ArchivedSeasonCard';

export default function ArchivedSeasonList({
  league,
}: {
  league: League;
}): ReactNode {
  const seasonsQuery = useArchivedSeasonPagesInfiniteQuery({
    leagueId: league.id,
  });
  const lastDay = formatWithPattern(league.season.endDate, 'MMMM d');

  return (
    <QueryView
      query={seasonsQuery}
      errorTitle="Couldn’t load the seasons"
      skeleton={<CardSkeletons height={148} />}
    >
      {({ pages }) => (
        <PagedList
          initialNumToRender={CARDS_PER_SCREEN}
          data={pages.flatMap(page => page.items)}
          keyExtractor={season => season.id}
          renderItem={({ item }) => (
            <ArchivedSeasonCard leagueId={league.id} season={item} />
          )}
          paging={seasonsQuery}
          onRefresh={seasonsQuery.refetch}
          empty={
            <EmptyView
              icon={Archive}
              title="No finished seasons yet"
              message={`This season ends on ${lastDay}. Its champion and final standings are then kept here.`}
            />
          }
        />
      )}
    </QueryView>
  );
}

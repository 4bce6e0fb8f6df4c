import { FISH_MIN_SESSION_COUNT } from '@homefelt/domain';
import Fish from 'lucide-react-native/icons/fish';
import type { ReactNode } from 'react';
import { useFishPagesInfiniteQuery } from '../../store/api/fishEndpoints';
import type { League } from '../../store/api/generated/leagues';
import { formatWithPattern } from '../../utils/formatTime';
import EmptyView from '../Feedback/EmptyView';
import QueryView from '../Feedback/QueryView';
import SkeletonRows from '../Feedback/SkeletonRows';
import PagedList from '../Layout/PagedList';
import FishRows from '../League/FishRows';
import AppText from '../Text/AppText';

const FISH_RULE = `Fish of the Month goes to the member with the lowest net over ${FISH_MIN_SESSION_COUNT} or more sessions.`;

const RULE_CAPTION = <AppText variant="caption">{FISH_RULE}</AppText>;

export default function FishHistory({ league }: { league: League }): ReactNode {
  const fishQuery = useFishPagesInfiniteQuery({ leagueId: league.id });
  const months = fishQuery.data?.pages.flatMap(page => page.items) ?? [];

  return (
    <QueryView
      query={fishQuery}
      errorTitle="Couldn’t load past Fish"
      skeleton={
        <>
          {RULE_CAPTION}
          <SkeletonRows />
        </>
      }
    >
      {() => (
        <PagedList
          isGrouped
          data={months}
          keyExtractor={fish => fish.month}
          renderItem={({ item }) => (
            <FishRows
              fish={item}
              caption={formatWithPattern(item.month, 'MMMM yyyy')}
              currency={league.currency}
            />
          )}
          paging={fishQuery}
          onRefresh={fishQuery.refetch}
          header={months.length > 0 && RULE_CAPTION}
          empty={
            <EmptyView icon={Fish} title="No Fish yet" message={FISH_RULE} />
          }
        />
      )}
    </QueryView>
  );
}

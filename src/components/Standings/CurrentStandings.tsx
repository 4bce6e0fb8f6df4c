import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import type { League } from '../../store/api/generated/leagues';
import type { Standing } from '../../store/api/generated/standings';
import LinkButton from '../Button/LinkButton';
import EmptyView from '../Feedback/EmptyView';
import type { QueryResult } from '../Feedback/QueryView';
import SectionQueryView from '../Feedback/SectionQueryView';
import Card from '../Layout/Card';
import SectionHeading from '../Text/SectionHeading';
import StandingsTable from './StandingsTable';
import StandingsTableSkeleton from './StandingsTableSkeleton';

interface CurrentStandingsProps {
  league: League;
  query: QueryResult<Standing[]>;
  onInvite(): void;
}

export default function CurrentStandings({
  league,
  query,
  onInvite,
}: CurrentStandingsProps): ReactNode {
  const navigation = useNavigation();

  const renderStandings = (standings: Standing[]): ReactNode =>
    standings.length > 0 ? (
      <StandingsTable standings={standings} currency={league.currency} />
    ) : (
      <Card>
        <EmptyView
          isCompact
          icon={Trophy}
          title="No results yet"
          message="They appear when the first session ends."
          action={{
            label: 'Invite players',
            icon: UserPlus,
            variant: 'secondary',
            onPress: onInvite,
          }}
        />
      </Card>
    );

  return (
    <>
      <SectionHeading
        title="Standings"
        right={
          <LinkButton
            label="Members"
            onPress={() =>
              navigation.navigate('LeagueMembers', { leagueId: league.id })
            }
          />
        }
      />
      <SectionQueryView
        query={query}
        errorMessage="Couldn’t load the standings."
        skeleton={<StandingsTableSkeleton />}
      >
        {renderStandings}
      </SectionQueryView>
    </>
  );
}

import type { ReactNode } from 'react';
import AllTimeStandings from '../../components/Archive/AllTimeStandings';
import ArchivedSeasonList from '../../components/Archive/ArchivedSeasonList';
import FishHistory from '../../components/Archive/FishHistory';
import SkeletonBlock from '../../components/Feedback/SkeletonBlock';
import SegmentedControl from '../../components/Input/SegmentedControl';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import CardSkeletons from '../../components/League/CardSkeletons';
import LeagueQueryView from '../../components/League/LeagueQueryView';
import { useLeague } from '../../components/League/useLeague';
import type { ScreenProps } from '../../navigation/rootStack';

const SECTIONS = [
  { value: 'seasons', label: 'Seasons' },
  { value: 'allTime', label: 'All-time' },
  { value: 'fish', label: 'Fish' },
] as const;

export default function LeagueArchiveScreen({
  navigation,
  route,
}: ScreenProps<'LeagueArchive'>): ReactNode {
  const { leagueId, section = 'seasons' } = route.params;
  const leagueQuery = useLeague(leagueId);

  return (
    <ScreenLayout
      header={
        <ScreenHeader title="Archive" subtitle={leagueQuery.data?.name} />
      }
    >
      <LeagueQueryView
        query={leagueQuery}
        errorTitle="Couldn’t load the archive"
        skeleton={
          <>
            <SkeletonBlock height={46} />
            <CardSkeletons height={148} />
          </>
        }
      >
        {league => (
          <>
            <SegmentedControl
              label="Archive section"
              options={SECTIONS}
              value={section}
              className="mx-5 mb-3"
              onChange={value => navigation.setParams({ section: value })}
            />
            {section === 'seasons' && <ArchivedSeasonList league={league} />}
            {section === 'allTime' && <AllTimeStandings league={league} />}
            {section === 'fish' && <FishHistory league={league} />}
          </>
        )}
      </LeagueQueryView>
    </ScreenLayout>
  );
}

import Archive from 'lucide-react-native/icons/archive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import ChampionHero from '../../components/Archive/ChampionHero';
import EmptyView from '../../components/Feedback/EmptyView';
import Notice from '../../components/Feedback/Notice';
import SkeletonBlock from '../../components/Feedback/SkeletonBlock';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import LeagueQueryView from '../../components/League/LeagueQueryView';
import { formatSeasonDates } from '../../components/League/leagueText';
import SessionList from '../../components/Session/SessionList';
import StandingsTable from '../../components/Standings/StandingsTable';
import StandingsTableSkeleton from '../../components/Standings/StandingsTableSkeleton';
import AppText from '../../components/Text/AppText';
import SectionHeading from '../../components/Text/SectionHeading';
import type { ScreenProps } from '../../navigation/rootStack';
import { useChannel } from '../../realtime/useChannel';
import type { ArchivedSeason } from '../../store/api/generated/seasons';
import { useGetArchivedSeasonQuery } from '../../store/api/seasonEndpoints';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/metrics';
import { formatCount } from '../../utils/formatCount';

const PROVISIONAL_MESSAGE =
  'The season’s last session is still open. Its results will count here.';

interface SeasonResultsProps {
  season: ArchivedSeason;
}

function SeasonResults({ season }: SeasonResultsProps): ReactNode {
  const { standings, currency, isProvisional } = season;
  return (
    <>
      <ChampionHero season={season} />
      {isProvisional && (
        <Notice
          icon={Hourglass}
          title="Provisional"
          message={PROVISIONAL_MESSAGE}
        />
      )}
      <SectionHeading
        title={isProvisional ? 'Standings so far' : 'Final standings'}
        right={
          <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          >
            {formatCount(season.sessionCount, 'session')}
          </AppText>
        }
      />
      <StandingsTable standings={standings} currency={currency} />
    </>
  );
}

export default function ArchivedSeasonScreen({
  route,
}: ScreenProps<'ArchivedSeason'>): ReactNode {
  const { leagueId, seasonId } = route.params;
  useChannel(`league:${leagueId}`);
  const seasonQuery = useGetArchivedSeasonQuery({ leagueId, seasonId });
  const loadedSeason = seasonQuery.data;

  const renderSeason = (season: ArchivedSeason): ReactNode =>
    season.standings.length > 0 ? (
      <SessionList
        leagueId={leagueId}
        seasonId={seasonId}
        header={<SeasonResults season={season} />}
      />
    ) : (
      <ScreenScrollView onRefresh={seasonQuery.refetch}>
        <EmptyView
          icon={Archive}
          title="No results"
          message={
            season.isProvisional
              ? PROVISIONAL_MESSAGE
              : 'Nobody played in this season.'
          }
        />
      </ScreenScrollView>
    );

  return (
    <ScreenLayout
      glowColor="highlight"
      header={
        <ScreenHeader
          title={loadedSeason ? `Season ${loadedSeason.number}` : 'Season'}
          subtitle={loadedSeason && formatSeasonDates(loadedSeason)}
        />
      }
    >
      <LeagueQueryView
        query={seasonQuery}
        errorTitle="Couldn’t load the season"
        skeleton={
          <>
            <View className="items-center gap-3 pb-1">
              <SkeletonBlock width={96} height={96} radius={48} />
              <SkeletonBlock width={70} height={12} />
              <SkeletonBlock width={200} height={30} />
            </View>
            <StandingsTableSkeleton />
          </>
        }
      >
        {renderSeason}
      </LeagueQueryView>
    </ScreenLayout>
  );
}

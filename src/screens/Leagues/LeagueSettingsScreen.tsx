import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import ConnectionHint from '../../components/Feedback/ConnectionHint';
import HeadingSkeleton from '../../components/Feedback/HeadingSkeleton';
import SkeletonBlock from '../../components/Feedback/SkeletonBlock';
import SkeletonRows from '../../components/Feedback/SkeletonRows';
import ExportResultsRow from '../../components/Import/ExportResultsRow';
import ListGroup from '../../components/Layout/ListGroup';
import ListRow from '../../components/Layout/ListRow';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import LeagueQueryView from '../../components/League/LeagueQueryView';
import { useLeague } from '../../components/League/useLeague';
import LeagueOverviewCard from '../../components/LeagueSettings/LeagueOverviewCard';
import LeaveLeagueRow from '../../components/LeagueSettings/LeaveLeagueRow';
import PendingMemberList from '../../components/LeagueSettings/PendingMemberList';
import PlayerSettings from '../../components/LeagueSettings/PlayerSettings';
import SectionHeading from '../../components/Text/SectionHeading';
import type { ScreenProps } from '../../navigation/rootStack';

export default function LeagueSettingsScreen({
  navigation,
  route,
}: ScreenProps<'LeagueSettings'>): ReactNode {
  const { leagueId } = route.params;
  const leagueQuery = useLeague(leagueId);

  return (
    <ScreenLayout header={<ScreenHeader title="Settings" />}>
      <LeagueQueryView
        query={leagueQuery}
        errorTitle="Couldn’t load the settings"
        skeleton={
          <>
            <SkeletonBlock height={108} />
            <HeadingSkeleton />
            <SkeletonRows />
          </>
        }
      >
        {league => (
          <ScreenScrollView onRefresh={leagueQuery.refetch}>
            <LeagueOverviewCard league={league} />
            {league.isCommissioner && (
              <>
                <PendingMemberList leagueId={leagueId} />
                <ConnectionHint action="Answering a request" />
              </>
            )}
            <PlayerSettings league={league} />
            <SectionHeading title="History" />
            <ListGroup>
              {league.isCommissioner && (
                <ListRow
                  icon={FileSpreadsheet}
                  title="Import history"
                  subtitle="Spreadsheet or Poker Now"
                  onPress={() =>
                    navigation.navigate('ImportHistory', { leagueId })
                  }
                />
              )}
              <ExportResultsRow leagueId={leagueId} />
            </ListGroup>
            <ListGroup className="mt-2">
              <LeaveLeagueRow league={league} />
            </ListGroup>
          </ScreenScrollView>
        )}
      </LeagueQueryView>
    </ScreenLayout>
  );
}

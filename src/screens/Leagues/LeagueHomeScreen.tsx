import Settings from 'lucide-react-native/icons/settings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import IconButton from '../../components/Button/IconButton';
import SkeletonBlock from '../../components/Feedback/SkeletonBlock';
import InviteSheet from '../../components/Invite/InviteSheet';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import FishCard from '../../components/League/FishCard';
import LeagueLinks from '../../components/League/LeagueLinks';
import LeagueQueryView from '../../components/League/LeagueQueryView';
import SeasonCard from '../../components/League/SeasonCard';
import { useLeague } from '../../components/League/useLeague';
import LiveSessionBanner from '../../components/Session/LiveSessionBanner';
import StartSessionButton, {
  canStartSession,
} from '../../components/Session/StartSessionButton';
import CurrentStandings from '../../components/Standings/CurrentStandings';
import StandingsTableSkeleton from '../../components/Standings/StandingsTableSkeleton';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { ScreenProps } from '../../navigation/rootStack';
import type { League } from '../../store/api/generated/leagues';
import { useListStandingsQuery } from '../../store/api/standingEndpoints';
import { formatCount } from '../../utils/formatCount';

export default function LeagueHomeScreen({
  navigation,
  route,
}: ScreenProps<'LeagueHome'>): ReactNode {
  const { leagueId } = route.params;
  const leagueQuery = useLeague(leagueId);
  const standingsQuery = useListStandingsQuery({ leagueId });
  const isNarrow = useIsNarrow();
  const [isInviting, setIsInviting] = useState(false);

  const handleRefresh = (): Promise<unknown> =>
    Promise.all([leagueQuery.refetch(), standingsQuery.refetch()]);

  const renderHeader = (league: League): ReactNode => (
    <ScreenHeader
      title={league.name}
      subtitle={`${league.city.name} · ${formatCount(league.memberCount, 'member')}`}
      right={
        <View className="flex-row gap-2">
          {!isNarrow && (
            <IconButton
              icon={UserPlus}
              label="Invite players"
              onPress={() => setIsInviting(true)}
            />
          )}
          <IconButton
            icon={Settings}
            label="Settings"
            badgeCount={league.pendingRequestCount}
            onPress={() => navigation.navigate('LeagueSettings', { leagueId })}
          />
        </View>
      }
    />
  );

  return (
    <ScreenLayout
      header={
        leagueQuery.data ? (
          renderHeader(leagueQuery.data)
        ) : (
          <ScreenHeader title="League" />
        )
      }
    >
      <LeagueQueryView
        query={leagueQuery}
        errorTitle="Couldn’t load the league"
        skeleton={
          <>
            <SkeletonBlock height={84} />
            <SkeletonBlock height={44} />
            <StandingsTableSkeleton />
          </>
        }
      >
        {league => (
          <ScreenScrollView onRefresh={handleRefresh}>
            <SeasonCard league={league} />
            <LiveSessionBanner league={league} />
            {canStartSession(league) && <StartSessionButton league={league} />}
            <LeagueLinks leagueId={leagueId} />
            <CurrentStandings
              league={league}
              query={standingsQuery}
              onInvite={() => setIsInviting(true)}
            />
            <FishCard league={league} />
            <InviteSheet
              league={league}
              isOpen={isInviting}
              onClose={() => setIsInviting(false)}
            />
          </ScreenScrollView>
        )}
      </LeagueQueryView>
    </ScreenLayout>
  );
}

import { SEASON_LENGTH_DAYS } from '@homefelt/domain';
import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { LeagueSummary } from '../../store/api/generated/leagues';
import { formatCount } from '../../utils/formatCount';
import ProgressBar from '../Feedback/ProgressBar';
import Card from '../Layout/Card';
import AvatarStack from '../Player/AvatarStack';
import AppText from '../Text/AppText';
import NetText from '../Text/NetText';
import Pill from '../Text/Pill';
import { toAvatar } from './leaguePlayers';
import { formatOrdinal, formatSeasonDay } from './leagueText';
import LeagueTitle from './LeagueTitle';
import NetSparkline from './NetSparkline';
import { usePreloadLeague } from './usePreloadLeague';

interface LeagueCardProps {
  league: LeagueSummary;
}

function SeasonFigures({ league }: LeagueCardProps): ReactNode {
  const hasLargeText = useHasLargeText();
  if (league.viewerStanding === null) {
    return (
      <AppText color="foregroundMuted">
        Play a session to get your rank.
      </AppText>
    );
  }
  const { rank, playerCount, net, netTrend } = league.viewerStanding;
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <View className={hasLargeText ? 'min-w-[48%]' : 'min-w-[31%]'}>
        <AppText variant="heading">{`${formatOrdinal(rank)} of ${playerCount}`}</AppText>
        <AppText variant="caption">Your rank</AppText>
      </View>
      <View>
        <NetText variant="heading" net={net} currency={league.currency} />
        <AppText variant="caption">This season</AppText>
      </View>
      {!hasLargeText && <NetSparkline nets={netTrend} />}
    </View>
  );
}

function LeagueCard({ league }: LeagueCardProps): ReactNode {
  const navigation = useNavigation();
  const { season, pendingRequestCount } = league;
  const isNarrow = useIsNarrow();
  usePreloadLeague(league.id);

  const livePill = league.isLive && (
    <Pill hasDot label="Live now" color="profit" />
  );
  const requestPill = pendingRequestCount > 0 && (
    <Pill
      icon={UserPlus}
      color="highlight"
      label={formatCount(pendingRequestCount, 'request')}
    />
  );

  return (
    <Card
      variant={league.isLive ? 'hero' : 'plain'}
      className="gap-3"
      onPress={() => navigation.navigate('LeagueHome', { leagueId: league.id })}
    >
      <View className="flex-row items-center gap-2">
        <LeagueTitle league={league} />
        {livePill && !isNarrow ? (
          livePill
        ) : (
          <AvatarStack players={league.otherMembers.map(toAvatar)} />
        )}
      </View>
      {isNarrow && (livePill || requestPill) && (
        <View className="flex-row flex-wrap gap-2">
          {livePill}
          {requestPill}
        </View>
      )}
      <SeasonFigures league={league} />
      <View className="gap-1.5">
        <View className="flex-row items-center gap-2">
          <AppText variant="caption">{`Season ${season.number}`}</AppText>
          {!isNarrow && requestPill}
          <AppText
            variant="caption"
            weight="bold"
            color="foreground"
            className="ml-auto"
          >
            {formatSeasonDay(season.dayNumber)}
          </AppText>
        </View>
        <ProgressBar progress={season.dayNumber / SEASON_LENGTH_DAYS} />
      </View>
    </Card>
  );
}

export default memo(LeagueCard);

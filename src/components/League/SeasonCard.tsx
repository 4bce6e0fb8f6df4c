import { SEASON_LENGTH_DAYS } from '@homefelt/domain';
import Copy from 'lucide-react-native/icons/copy';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { League } from '../../store/api/generated/leagues';
import { colors } from '../../theme/colors';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/metrics';
import ProgressRing from '../Feedback/ProgressRing';
import { useCopyInviteCode } from '../Invite/useCopyInviteCode';
import Card from '../Layout/Card';
import AppText from '../Text/AppText';
import { formatSeasonDay } from './leagueText';

interface SeasonCardProps {
  league: League;
}

function SeasonCard({
  league: { season, inviteCode },
}: SeasonCardProps): ReactNode {
  const copyInviteCode = useCopyInviteCode(inviteCode);
  const isNarrow = useIsNarrow();

  return (
    <Card
      variant="hero"
      isPadded={false}
      className="flex-row items-center gap-3 px-4 py-3.5"
    >
      {!isNarrow && (
        <ProgressRing
          size={54}
          progress={season.dayNumber / SEASON_LENGTH_DAYS}
        >
          <Trophy size={22} color={colors.highlight} />
        </ProgressRing>
      )}
      <View className="flex-1 flex-row gap-3">
        <View className="flex-1">
          <AppText variant="caption">{`Season ${season.number}`}</AppText>
          <AppText
            variant="cardTitle"
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          >
            {formatSeasonDay(season.dayNumber)}
          </AppText>
        </View>
        <Pressable
          role="button"
          aria-label={`Copy invite code ${inviteCode}`}
          className="min-h-11 items-end active:opacity-60"
          onPress={copyInviteCode}
        >
          <AppText variant="caption">Invite code</AppText>
          <View className="grow flex-row items-center gap-1.5">
            <AppText
              weight="extrabold"
              color="highlight"
              maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
              className="tracking-[1.5px]"
            >
              {inviteCode}
            </AppText>
            <Copy size={15} color={colors.highlight} />
          </View>
        </Pressable>
      </View>
    </Card>
  );
}

export default memo(SeasonCard);

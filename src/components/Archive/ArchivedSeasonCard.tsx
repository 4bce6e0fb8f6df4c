import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { ArchivedSeasonSummary } from '../../store/api/generated/seasons';
import { colors } from '../../theme/colors';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/metrics';
import { formatCount } from '../../utils/formatCount';
import { formatPlayerNames } from '../../utils/formatPlayerNames';
import HexMedal from '../Artwork/HexMedal';
import Card from '../Layout/Card';
import { toAvatar } from '../League/leaguePlayers';
import { formatSeasonDates, getChampionTitle } from '../League/leagueText';
import AvatarStack from '../Player/AvatarStack';
import AppText from '../Text/AppText';
import DetailLine from '../Text/DetailLine';
import NetText from '../Text/NetText';
import Pill from '../Text/Pill';

const MAX_AVATAR_COUNT = 2;

interface ArchivedSeasonCardProps {
  leagueId: string;
  season: ArchivedSeasonSummary;
}

export default function ArchivedSeasonCard({
  leagueId,
  season,
}: ArchivedSeasonCardProps): ReactNode {
  const navigation = useNavigation();
  const hasMedal = !useHasLargeText();
  const { champions } = season;
  const hasChampion = champions.length > 0;

  return (
    <Card
      className="gap-3"
      onPress={() =>
        navigation.navigate('ArchivedSeason', { leagueId, seasonId: season.id })
      }
    >
      <View className="flex-row items-center gap-3">
        {hasMedal && (
          <HexMedal
            icon={Trophy}
            size={44}
            color={hasChampion ? colors.highlight : colors.foregroundSubtle}
          />
        )}
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText variant="cardTitle">{`Season ${season.number}`}</AppText>
            {season.isProvisional && (
              <Pill label="Provisional" color="info" className="my-0.5" />
            )}
          </View>
          <DetailLine
            details={[
              formatSeasonDates(season),
              hasChampion && formatCount(season.sessionCount, 'session'),
            ]}
          />
        </View>
        <ChevronRight size={18} color={colors.foregroundSubtle} />
      </View>

      <View className="flex-row items-center gap-3 border-t border-divider pt-3">
        {hasChampion ? (
          <>
            <AvatarStack
              size={40}
              players={champions.slice(0, MAX_AVATAR_COUNT).map(toAvatar)}
            />
            <View className="flex-1">
              <AppText
                variant="caption"
                color="highlight"
                maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
              >
                {getChampionTitle(season)}
              </AppText>
              <View className="flex-row items-center gap-2">
                <AppText weight="bold" numberOfLines={1} className="flex-1">
                  {formatPlayerNames(
                    champions.map(player => player.displayName),
                  )}
                </AppText>
                <NetText
                  net={champions[0].net}
                  currency={season.currency}
                  className="max-w-[55%]"
                />
              </View>
            </View>
          </>
        ) : (
          <AppText color="foregroundMuted">Nobody played</AppText>
        )}
      </View>
    </Card>
  );
}

import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { LeaguePlayer } from '../../store/api/generated/leagues';
import type { ArchivedSeasonSummary } from '../../store/api/generated/seasons';
import { colors } from '../../theme/colors';
import { toAvatar, useOpenProfile } from '../League/leaguePlayers';
import { getChampionTitle } from '../League/leagueText';
import PlayerAvatar from '../Player/PlayerAvatar';
import WinnerHeadline from '../Player/WinnerHeadline';
import AppText from '../Text/AppText';

const SINGLE_AVATAR_SIZE = 96;
const SHARED_AVATAR_SIZE = 80;

interface ChampionHeroProps {
  /** Must have at least one champion. */
  season: ArchivedSeasonSummary;
}

function ChampionAvatar({
  champion,
  size,
}: {
  champion: LeaguePlayer;
  size: number;
}): ReactNode {
  const openProfile = useOpenProfile(champion);
  return (
    <Pressable
      role="button"
      aria-label={`${champion.displayName}’s profile`}
      disabled={!openProfile}
      className="active:opacity-70"
      onPress={openProfile}
    >
      <PlayerAvatar {...toAvatar(champion)} size={size} ringColor="highlight" />
      <View className="absolute -bottom-1 -right-1 h-8 w-8 items-center justify-center rounded-full border-2 border-background bg-highlight">
        <Crown size={16} color={colors.background} fill={colors.background} />
      </View>
    </Pressable>
  );
}

export default function ChampionHero({ season }: ChampionHeroProps): ReactNode {
  const { champions, currency } = season;
  const avatarSize =
    champions.length === 1 ? SINGLE_AVATAR_SIZE : SHARED_AVATAR_SIZE;

  return (
    <View className="items-center pb-1">
      <View className="mb-3 flex-row flex-wrap justify-center gap-3">
        {champions.map(champion => (
          <ChampionAvatar
            key={champion.membershipId}
            champion={champion}
            size={avatarSize}
          />
        ))}
      </View>
      <AppText variant="caption" weight="semibold" color="highlight">
        {getChampionTitle(season)}
      </AppText>
      <WinnerHeadline
        winners={champions}
        net={champions[0].net}
        currency={currency}
      />
    </View>
  );
}

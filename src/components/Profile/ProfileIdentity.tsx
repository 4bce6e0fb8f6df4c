import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { PlayerProfile } from '../../store/api/generated/profiles';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/metrics';
import { formatCount } from '../../utils/formatCount';
import PlayerAvatar from '../Player/PlayerAvatar';
import PlayerName from '../Player/PlayerName';
import DetailLine from '../Text/DetailLine';

interface ProfileIdentityProps {
  player: Pick<PlayerProfile, 'id' | 'displayName' | 'verified' | 'cityName'>;
  /** Undefined until the profile has loaded. */
  counts?: Pick<PlayerProfile, 'friendCount' | 'leagueCount'>;
  right?: ReactNode;
}

export default function ProfileIdentity({
  player,
  counts,
  right,
}: ProfileIdentityProps): ReactNode {
  // This is the Profile tab's header, so its text grows only as much as a header's.
  const nameVariant = useHasLargeText() ? 'heading' : 'cardTitle';

  return (
    <View className="flex-row items-center gap-3">
      <PlayerAvatar
        id={player.id}
        name={player.displayName}
        size={68}
        ringColor="brand"
      />
      <View className="flex-1">
        <View accessible role="heading">
          <PlayerName
            name={player.displayName}
            isVerified={player.verified}
            variant={nameVariant}
            canWrap
          />
        </View>
        <DetailLine
          details={[
            player.cityName,
            counts && formatCount(counts.friendCount, 'friend'),
            counts && formatCount(counts.leagueCount, 'league'),
          ]}
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          numberOfLines={1}
        />
      </View>
      {right}
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PlayerProfile } from '../../store/api/generated/profiles';
import { formatCount } from '../../utils/formatCount';
import PlayerAvatar from '../Player/PlayerAvatar';
import PlayerName from '../Player/PlayerName';
import AppText from '../Text/AppText';

const NO_BREAK_SPACE = '\u00A0';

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
  const countTexts = counts
    ? [
        formatCount(counts.friendCount, 'friend'),
        formatCount(counts.leagueCount, 'league'),
      ]
    : [];
  const facts = [
    player.cityName,
    ...countTexts.map(text => text.replace(' ', NO_BREAK_SPACE)),
  ];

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
            variant="cardTitle"
          />
        </View>
        <AppText variant="caption" numberOfLines={2}>
          {facts.join(' · ')}
        </AppText>
      </View>
      {right}
    </View>
  );
}

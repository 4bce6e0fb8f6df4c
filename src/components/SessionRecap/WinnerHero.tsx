import clsx from 'clsx';
import Drumstick from 'lucide-react-native/icons/drumstick';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SessionRecap } from '../../store/api/generated/sessions';
import { colors } from '../../theme/colors';
import { formatPlayerNames } from '../../utils/formatPlayerNames';
import Glow from '../Artwork/Glow';
import SessionPlayerAvatar from '../Session/SessionPlayerAvatar';
import AppText from '../Text/AppText';
import NetText from '../Text/NetText';

const MAX_AVATAR_COUNT = 3;

export default function WinnerHero({
  recap,
}: {
  recap: SessionRecap;
}): ReactNode {
  const winners = recap.results.filter(result => result.isDinner);

  return (
    <View accessible className="items-center pb-1 pt-2" testID="winner">
      <Glow color={colors.highlight} opacity={0.16} style={styles.glow} />
      <View className="flex-row">
        {winners.slice(0, MAX_AVATAR_COUNT).map((winner, index) => (
          <View
            key={winner.membershipId}
            className={clsx('rounded-full bg-background', index > 0 && '-ml-6')}
          >
            <SessionPlayerAvatar
              player={winner}
              size={96}
              ringColor="highlight"
            />
          </View>
        ))}
        <View className="absolute -bottom-1 -right-1.5 h-9 w-9 items-center justify-center rounded-full border-[3px] border-background bg-highlight">
          <Drumstick size={17} color={colors.background} />
        </View>
      </View>
      <AppText
        variant="caption"
        weight="semibold"
        color="highlight"
        className="mt-3"
      >
        Winner winner, chicken dinner
      </AppText>
      <View className="mt-0.5 max-w-full flex-row flex-wrap items-center justify-center gap-x-2">
        <AppText
          variant="title"
          numberOfLines={winners.length}
          adjustsFontSizeToFit
          className="max-w-full text-center"
        >
          {formatPlayerNames(winners.map(player => player.displayName))}
        </AppText>
        <NetText
          variant="title"
          weight="extrabold"
          net={recap.results[0].net}
          currency={recap.currency}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { top: -10, bottom: -20, left: 0, right: 0 },
});

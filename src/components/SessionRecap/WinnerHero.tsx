import clsx from 'clsx';
import Drumstick from 'lucide-react-native/icons/drumstick';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SessionRecap } from '../../store/api/generated/sessions';
import { colors } from '../../theme/colors';
import Glow from '../Artwork/Glow';
import WinnerHeadline from '../Player/WinnerHeadline';
import SessionPlayerAvatar from '../Session/SessionPlayerAvatar';
import AppText from '../Text/AppText';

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
      <WinnerHeadline
        winners={winners}
        net={recap.results[0].net}
        currency={recap.currency}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { top: -10, bottom: -20, left: 0, right: 0 },
});

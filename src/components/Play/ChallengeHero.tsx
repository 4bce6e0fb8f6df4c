import clsx from 'clsx';
import Swords from 'lucide-react-native/icons/swords';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import CardFan from '../Artwork/CardFan';
import ActionButton from '../Button/ActionButton';
import Card from '../Layout/Card';
import AppText from '../Text/AppText';
import Pill from '../Text/Pill';

const POCKET_QUEENS = [
  { rank: 'Q', suit: 'spades' },
  { rank: 'Q', suit: 'hearts' },
] as const;
const MIN_WIDE_WINDOW_WIDTH = 380;

interface ChallengeHeroProps {
  buttonLabel: string;
  isOffline: boolean;
  onPress(): void;
}

export default function ChallengeHero({
  buttonLabel,
  isOffline,
  onPress,
}: ChallengeHeroProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_WIDE_WINDOW_WIDTH;

  return (
    <Card variant="hero" isPadded={false} className="items-start p-5">
      <View className={clsx('absolute right-4', isWide ? 'top-8' : 'top-12')}>
        <CardFan
          cards={POCKET_QUEENS}
          cardWidth={isWide ? 72 : 42}
          spreadDegrees={20}
          overlapRatio={0.38}
        />
      </View>
      <View
        className={clsx(
          'mb-3.5 gap-1 self-stretch',
          isWide ? 'mr-32' : 'mr-20',
        )}
      >
        <AppText variant="cardTitle" role="heading">
          Challenge friend
        </AppText>
        <AppText variant="caption">
          Five minutes, rising blinds, sudden death.
        </AppText>
      </View>
      {isOffline ? (
        <View className="min-h-11 justify-center">
          <Pill icon={CloudOff} label="Needs a connection" color="highlight" />
        </View>
      ) : (
        <ActionButton
          label={buttonLabel}
          accessibilityLabel={`Challenge friend: ${buttonLabel}`}
          icon={isWide ? Swords : undefined}
          size="compact"
          onPress={onPress}
        />
      )}
    </Card>
  );
}

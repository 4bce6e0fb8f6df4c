import Swords from 'lucide-react-native/icons/swords';
import WifiOff from 'lucide-react-native/icons/wifi-off';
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
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;

  return (
    <Card
      variant="hero"
      isPadded={false}
      className="flex-row items-center gap-1 py-5 pl-5 pr-4"
    >
      <View className="flex-1 items-start">
        <AppText variant="cardTitle" role="heading">
          Challenge friend
        </AppText>
        <AppText variant="caption" className="mb-3.5 mt-1 max-w-[170px]">
          Five minutes, rising blinds, sudden death.
        </AppText>
        {isOffline ? (
          <View className="min-h-11 justify-center">
            <Pill icon={WifiOff} label="Needs a connection" color="highlight" />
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
      </View>
      <CardFan
        cards={POCKET_QUEENS}
        cardWidth={isWide ? 72 : 46}
        spreadDegrees={20}
        overlapRatio={0.38}
      />
    </Card>
  );
}

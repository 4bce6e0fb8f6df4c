import {
  calculateDifficulty,
  DIAL_MAX,
  MAX_DIFFICULTY,
  type BotStyle,
} from '@homefelt/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import HexMedal from '../Artwork/HexMedal';
import ProgressBar from '../Feedback/ProgressBar';
import Card from '../Layout/Card';
import AppText from '../Text/AppText';
import { BOT_MEDALS } from './botMedals';

export default function BotStyleDetails({
  botStyle,
}: {
  botStyle: BotStyle;
}): ReactNode {
  const hasLargeText = useHasLargeText();
  const medal = BOT_MEDALS[botStyle.id];
  const traits = [
    { label: 'Tightness', progress: botStyle.dials.tight / DIAL_MAX },
    { label: 'Aggression', progress: botStyle.dials.aggr / DIAL_MAX },
    { label: 'Bluffing', progress: botStyle.dials.bluff / DIAL_MAX },
    {
      label: 'Difficulty',
      progress: calculateDifficulty(botStyle.dials) / MAX_DIFFICULTY,
    },
  ];

  return (
    <Card accentColor={medal.color} className="flex-row items-center gap-3">
      {!hasLargeText && <HexMedal {...medal} size={72} />}
      <View aria-hidden className="gap-1.5">
        {traits.map(({ label }) => (
          <AppText key={label} variant="caption">
            {label}
          </AppText>
        ))}
      </View>
      <View className="flex-1 justify-around gap-1.5 self-stretch">
        {traits.map(({ label, progress }) => (
          <ProgressBar
            key={label}
            progress={progress}
            color={medal.color}
            accessibilityLabel={label}
          />
        ))}
      </View>
    </Card>
  );
}

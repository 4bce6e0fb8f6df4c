import {
  calculateDifficulty,
  MAX_DIFFICULTY,
  type BotDials,
} from '@homefelt/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import ProgressRing from '../Feedback/ProgressRing';
import Card from '../Layout/Card';
import AppText from '../Text/AppText';
import { describeDials, getDifficultyLabel } from './botText';

const MIN_FULL_LAYOUT_HEIGHT = 700;
/** The caption, the label and a description of two lines. */
const FULL_TEXT_HEIGHT = 80;

/** Its height does not depend on `dials`, so a slider below it stays under the thumb. */
export default function DifficultyMeter({
  dials,
}: {
  dials: BotDials;
}): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const fullTextHeight = FULL_TEXT_HEIGHT * useFontScale();
  const difficulty = calculateDifficulty(dials);
  const label = getDifficultyLabel(difficulty);

  return (
    <Card
      variant="hero"
      accessible
      aria-label={`Difficulty ${difficulty} of ${MAX_DIFFICULTY}, ${label}`}
      aria-live="polite"
      isPadded={false}
      className="flex-row items-center gap-4 px-4 py-3"
    >
      <ProgressRing
        progress={difficulty / MAX_DIFFICULTY}
        size={isCompact ? 56 : 92}
        thickness={isCompact ? 5 : 8}
      >
        <AppText variant={isCompact ? 'cardTitle' : 'title'} isTabular>
          {difficulty}
        </AppText>
        {!isCompact && (
          <AppText variant="caption" className="-mt-1">
            of {MAX_DIFFICULTY}
          </AppText>
        )}
      </ProgressRing>
      <View
        className="flex-1 justify-center"
        style={!isCompact && { minHeight: fullTextHeight }}
      >
        <AppText variant="caption">
          {isCompact
            ? `Difficulty ${difficulty} of ${MAX_DIFFICULTY}`
            : 'Difficulty'}
        </AppText>
        <AppText variant="cardTitle">{label}</AppText>
        {!isCompact && (
          <AppText variant="caption" numberOfLines={2}>
            {describeDials(dials)}
          </AppText>
        )}
      </View>
    </Card>
  );
}

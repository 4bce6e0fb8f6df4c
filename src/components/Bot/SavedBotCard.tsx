import { MAX_DIFFICULTY } from '@homefelt/domain';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SavedBot } from '../../store/api/generated/bots';
import ActionButton from '../Button/ActionButton';
import ProgressRing from '../Feedback/ProgressRing';
import Card from '../Layout/Card';
import AppText from '../Text/AppText';
import Pill from '../Text/Pill';
import { describeDials, getDifficultyLabel } from './botText';

interface SavedBotCardProps {
  bot: SavedBot;
  onEdit(): void;
  onPlay(): void;
}

export default function SavedBotCard({
  bot: { name, dials, difficulty },
  onEdit,
  onPlay,
}: SavedBotCardProps): ReactNode {
  const description = describeDials(dials);
  return (
    <Card className="gap-3.5">
      <View
        accessible
        aria-label={`${name}, difficulty ${difficulty} of ${MAX_DIFFICULTY}. ${description}`}
        className="flex-row items-center gap-3.5"
      >
        <ProgressRing
          progress={difficulty / MAX_DIFFICULTY}
          size={56}
          thickness={5}
        >
          <AppText variant="cardTitle" isTabular>
            {difficulty}
          </AppText>
        </ProgressRing>
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <AppText variant="heading" className="max-w-full">
              {name}
            </AppText>
            <Pill label={getDifficultyLabel(difficulty)} color="highlight" />
          </View>
          <AppText variant="caption">{description}</AppText>
        </View>
      </View>
      <View className="flex-row gap-3">
        <ActionButton
          label="Edit"
          accessibilityLabel={`Edit ${name}`}
          icon={SlidersHorizontal}
          variant="secondary"
          size="compact"
          className="flex-1"
          onPress={onEdit}
        />
        <ActionButton
          label="Play"
          accessibilityLabel={`Play ${name}`}
          icon={Swords}
          iconColor="highlight"
          variant="secondary"
          size="compact"
          className="flex-1"
          onPress={onPlay}
        />
      </View>
    </Card>
  );
}

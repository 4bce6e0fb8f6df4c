import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  formatDuration,
  formatWithPattern,
  HOUR_MS,
  MINUTE_MS,
} from '../../utils/formatTime';
import IconButton from '../Button/IconButton';
import ValueSlider from '../Input/ValueSlider';
import Card from '../Layout/Card';
import AppText from '../Text/AppText';

const STEP_MINUTES = 5;
const STEP_MS = STEP_MINUTES * MINUTE_MS;
/** Keeps the slider precise for a session that was left open for days. */
const SLIDER_HEADROOM_MS = 4 * HOUR_MS;

interface EndTimePickerProps {
  startedAtMs: number;
  nowMs: number;
  endedAtMs: number;
  onChange(endedAtMs: number): void;
}

export default function EndTimePicker({
  startedAtMs,
  nowMs,
  endedAtMs,
  onChange,
}: EndTimePickerProps): ReactNode {
  const [sliderEndMs] = useState(
    Math.min(nowMs, endedAtMs + SLIDER_HEADROOM_MS),
  );

  const countMinutes = (timeMs: number): number =>
    Math.round((timeMs - startedAtMs) / MINUTE_MS);
  const handleChange = (timeMs: number): void =>
    onChange(Math.max(startedAtMs, Math.min(timeMs, nowMs)));

  return (
    <Card isPadded={false} className="gap-2 px-4 pb-1 pt-4">
      <AppText weight="semibold" role="heading" className="text-center">
        When did the game end?
      </AppText>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={Minus}
          label={`${STEP_MINUTES} minutes earlier`}
          isDisabled={endedAtMs <= startedAtMs}
          onPress={() => handleChange(endedAtMs - STEP_MS)}
        />
        <View accessible aria-live="polite" className="flex-1 items-center">
          <AppText variant="cardTitle" color="highlight" isTabular>
            {formatWithPattern(endedAtMs, 'EEE h:mm a')}
          </AppText>
          <AppText variant="caption" isTabular>
            {formatDuration(endedAtMs - startedAtMs)} at the table
          </AppText>
        </View>
        <IconButton
          icon={Plus}
          label={`${STEP_MINUTES} minutes later`}
          isDisabled={endedAtMs >= nowMs}
          onPress={() => handleChange(endedAtMs + STEP_MS)}
        />
      </View>
      <ValueSlider
        label="Minutes at the table"
        isLabelHidden
        value={countMinutes(endedAtMs)}
        maxValue={countMinutes(Math.max(sliderEndMs, endedAtMs))}
        onChange={minuteCount =>
          handleChange(startedAtMs + minuteCount * MINUTE_MS)
        }
      />
    </Card>
  );
}

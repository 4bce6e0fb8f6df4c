import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { sizes } from '../../theme/metrics';
import ProgressBar from '../Feedback/ProgressBar';
import AppText from '../Text/AppText';

const THUMB_SIZE = 24;

interface ValueSliderProps {
  label: string;
  /** Hides the row with `label` and `value` above the track. */
  isLabelHidden?: boolean;
  value: number;
  onChange(value: number): void;
  minValue?: number;
  maxValue?: number;
}

export default function ValueSlider({
  label,
  isLabelHidden = false,
  value,
  onChange,
  minValue = 0,
  maxValue = 100,
}: ValueSliderProps): ReactNode {
  const range = maxValue - minValue;
  return (
    <View>
      {!isLabelHidden && (
        <View className="-mb-1.5 flex-row justify-between gap-3">
          <AppText weight="semibold" className="shrink">
            {label}
          </AppText>
          <AppText weight="bold" color="highlight" isTabular>
            {value}
          </AppText>
        </View>
      )}
      <View className="justify-center">
        {/* The native track's thickness is fixed, so it is hidden and drawn here. */}
        <ProgressBar
          progress={range === 0 ? 1 : (value - minValue) / range}
          color="brand"
          className="absolute left-0 right-0"
        />
        <Slider
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          minimumValue={minValue}
          maximumValue={maxValue}
          step={1}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor={colors.foreground}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The thumb stops short of the slider's edges.
  slider: { height: sizes.touchTarget, marginHorizontal: -4 },
});

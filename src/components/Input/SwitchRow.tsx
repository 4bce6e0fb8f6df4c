import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../theme/colors';
import ListRow, { type ListRowProps } from '../Layout/ListRow';

const THUMB_TRAVEL = 20;
const TIMING = { duration: 160 };

interface SwitchRowProps extends Pick<
  ListRowProps,
  'icon' | 'iconColor' | 'isDisabled' | 'className'
> {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch's touch target. Place it in a `ListGroup`. */
export default function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(value ? colors.brand : colors.outline, TIMING),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, TIMING) }],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      isChecked={value}
      onPress={() => onChange(!value)}
      right={
        <Animated.View style={[styles.track, trackStyle]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </Animated.View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, borderRadius: 15, padding: 3 },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.foreground,
  },
});

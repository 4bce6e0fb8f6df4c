import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { getAdjustableProps } from '../../utils/getAdjustableProps';
import { findNearestIndex } from './chartScale';

interface ChartTouchAreaProps {
  /** Describes the chart and its selected item to screen readers. */
  label: string;
  /** Each item's distance from the left edge. */
  itemOffsets: number[];
  selectedIndex: number;
  /** Called with null when the touch turns out to be a scroll or a swipe. */
  onSelect(index: number | null): void;
  children: ReactNode;
}

/** Selects the chart item nearest to the user's finger. */
export default function ChartTouchArea({
  label,
  itemOffsets,
  selectedIndex,
  onSelect,
  children,
}: ChartTouchAreaProps): ReactNode {
  const handleTouch = (event: GestureResponderEvent): void => {
    onSelect(findNearestIndex(itemOffsets, event.nativeEvent.locationX));
  };

  return (
    <View
      {...getAdjustableProps(selectedIndex, itemOffsets.length, onSelect)}
      aria-label={label}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      onResponderTerminate={() => onSelect(null)}
      style={styles.area}
    >
      {children}
    </View>
  );
}

// `locationX` is relative to the touched view, so the children must not be touchable.
const styles = StyleSheet.create({ area: { pointerEvents: 'box-only' } });

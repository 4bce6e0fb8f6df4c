import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { artworkColors, artworkShadows } from '../../theme/artwork';
import type { TableLayout } from './tableLayout';

function Felt({ top, width, height }: TableLayout['felt']): ReactNode {
  const gradientId = useId();

  return (
    <View
      aria-hidden
      className="absolute self-center rounded-full border-[1.5px] border-brand p-2.5"
      style={[styles.rail, { top, width, height }]}
    >
      <View className="flex-1 overflow-hidden rounded-full">
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <Defs>
            <RadialGradient id={gradientId} r="62%">
              <Stop offset={0} stopColor={artworkColors.feltCenter} />
              <Stop offset={0.55} stopColor={artworkColors.feltMiddle} />
              <Stop offset={1} stopColor={artworkColors.feltEdge} />
            </RadialGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
        <View className="absolute inset-3 rounded-full border border-foreground/10" />
      </View>
    </View>
  );
}

export default memo(Felt);

const styles = StyleSheet.create({
  rail: { backgroundColor: artworkColors.rail, boxShadow: artworkShadows.rail },
});

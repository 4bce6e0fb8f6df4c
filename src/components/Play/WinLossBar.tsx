import type { ReactNode } from 'react';
import { View } from 'react-native';

interface WinLossBarProps {
  winCount: number;
  lossCount: number;
}

/** Decorative: the text beside it gives both figures. */
export default function WinLossBar({
  winCount,
  lossCount,
}: WinLossBarProps): ReactNode {
  return (
    <View aria-hidden className="h-2 flex-row gap-[3px]">
      {winCount > 0 && (
        <View
          className="min-w-2 rounded-full bg-profit"
          style={{ flex: winCount }}
        />
      )}
      {lossCount > 0 && (
        <View
          className="min-w-2 rounded-full bg-loss"
          style={{ flex: lossCount }}
        />
      )}
      {winCount + lossCount === 0 && (
        <View className="flex-1 rounded-full bg-foreground/10" />
      )}
    </View>
  );
}

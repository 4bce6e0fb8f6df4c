import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getCardFrame } from './cardMetrics';

interface CardSlotProps {
  width: number;
}

export default function CardSlot({ width }: CardSlotProps): ReactNode {
  return (
    <View
      aria-hidden
      className="border border-dashed border-foreground/20 bg-background/10"
      style={getCardFrame(width)}
    />
  );
}

import { useWindowDimensions } from 'react-native';
import { spacing } from '../../theme/metrics';

const CARD_BORDER_WIDTH = 1;

/** The width inside a card that spans the screen. */
export function useChartWidth(): number {
  const { width } = useWindowDimensions();
  return (
    width - 2 * (spacing.screenMargin + spacing.cardPadding + CARD_BORDER_WIDTH)
  );
}

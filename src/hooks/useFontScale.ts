import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme/metrics';

/** The factor by which the system text size enlarges the app's text. It is at least 1. */
export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
}

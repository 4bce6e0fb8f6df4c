import { MAX_DISPLAY_FONT_SCALE } from '../theme/metrics';
import { useFontScale } from './useFontScale';

/** True for the system's accessibility text sizes, on any screen width. */
export function useHasLargeText(): boolean {
  return useFontScale() > MAX_DISPLAY_FONT_SCALE;
}

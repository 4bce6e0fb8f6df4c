import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { spacing } from '../../theme/metrics';
import { ScreenInsetsContext } from './ScreenInsetsContext';

/** The margins of a screen's body, and the `gap` between its children. */
export function useContentStyle(gap: number = spacing.gap): ViewStyle {
  const { bottomInset } = useContext(ScreenInsetsContext);
  return {
    flexGrow: 1,
    gap,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: bottomInset + spacing.cardPadding,
  };
}

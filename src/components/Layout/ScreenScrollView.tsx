import { useContext, type ReactNode } from 'react';
import {
  KeyboardAwareScrollView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { ScreenInsetsContext } from './ScreenInsetsContext';
import { useContentStyle } from './useContentStyle';
import { useRefreshControl } from './useRefreshControl';

/** Keeps the rest of the focused field, and its error, visible below the caret. */
const CARET_CLEARANCE = 56;

interface ScreenScrollViewProps {
  /** Enables pull to refresh. Usually a query's `refetch`. */
  onRefresh?(): unknown;
  gap?: number;
  children: ReactNode;
}

export default function ScreenScrollView({
  onRefresh,
  gap,
  children,
}: ScreenScrollViewProps): ReactNode {
  const { footerHeight } = useContext(ScreenInsetsContext);
  const keyboardHeight = useKeyboardState(state => state.height);
  const contentStyle = useContentStyle(gap);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + CARET_CLEARANCE}
      // `ScreenLayout` has already made room for the keyboard.
      extraKeyboardSpace={-keyboardHeight}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

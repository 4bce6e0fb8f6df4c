import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import AppText from '../Text/AppText';
import { IsInSheetContext } from './IsInSheetContext';

interface SheetContentProps {
  isOpen: boolean;
  title?: string;
  subtitle?: string;
  children: ReactNode;
}

function SheetContent({
  title,
  subtitle,
  children,
}: SheetContentProps): ReactNode {
  const safeArea = useSafeAreaInsets();
  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
    >
      <View
        className="gap-3 px-5 pt-2"
        style={{ paddingBottom: safeArea.bottom + spacing.cardPadding }}
      >
        {Boolean(title) && (
          <View className="mb-1 gap-1">
            <AppText variant="cardTitle" role="heading">
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText color="foregroundMuted">{subtitle}</AppText>
            )}
          </View>
        )}
        <IsInSheetContext value>{children}</IsInSheetContext>
      </View>
    </BottomSheetScrollView>
  );
}

// A closing sheet keeps its last content, so a screen can clear its selection at once.
export default memo(
  SheetContent,
  (_previousProps, nextProps) => !nextProps.isOpen,
);

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { PortalHost } from '@gorhom/portal';
import { memo, useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFontScale } from '../../hooks/useFontScale';
import { fontSizes, spacing } from '../../theme/metrics';
import AppText from '../Text/AppText';
import { FooterHostContext } from './FooterHostContext';
import { IsInSheetContext } from './IsInSheetContext';
import SheetCloseButton from './SheetCloseButton';

/** Makes one line of the title as high as the close button. */
const TITLE_PADDING = 9;

interface SheetContentProps {
  isOpen: boolean;
  title?: string;
  subtitle?: string;
  /** Adds a close button beside `title`. */
  onClose?(): void;
  children: ReactNode;
}

function SheetContent({
  title,
  subtitle,
  onClose,
  children,
}: SheetContentProps): ReactNode {
  const safeArea = useSafeAreaInsets();
  const footerHostName = useId();
  const [footerHeight, setFooterHeight] = useState(0);
  const firstLineHeight =
    fontSizes.cardTitle.lineHeight * useFontScale() + 2 * TITLE_PADDING;
  const minBottomPadding = safeArea.bottom + spacing.cardPadding;

  // A sheet is as high as its scroll content, so the footer overlaps padding of its own height.
  return (
    <>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
      >
        <View
          className="gap-3 px-5 pt-2"
          style={{ paddingBottom: Math.max(footerHeight, minBottomPadding) }}
        >
          {Boolean(title) && (
            <View className="-mt-2">
              <View className="-mb-[5px] flex-row items-start">
                <AppText
                  variant="cardTitle"
                  role="heading"
                  className="flex-1"
                  style={{ paddingVertical: TITLE_PADDING }}
                >
                  {title}
                </AppText>
                {onClose && (
                  <View
                    className="justify-center"
                    style={{ height: firstLineHeight }}
                  >
                    <SheetCloseButton onPress={onClose} />
                  </View>
                )}
              </View>
              {Boolean(subtitle) && (
                <AppText color="foregroundMuted" className="mb-1">
                  {subtitle}
                </AppText>
              )}
            </View>
          )}
          <FooterHostContext value={footerHostName}>
            <IsInSheetContext value>{children}</IsInSheetContext>
          </FooterHostContext>
        </View>
      </BottomSheetScrollView>
      <View
        style={{ marginTop: -footerHeight }}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <PortalHost name={footerHostName} />
      </View>
    </>
  );
}

// A closing sheet keeps its last content, so a screen can clear its selection at once.
export default memo(
  SheetContent,
  (_previousProps, nextProps) => !nextProps.isOpen,
);

import BottomSheet, {
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactNode,
} from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { RegisterSheetContext } from './RegisterSheetContext';
import { SHEET_ANIMATION_MS } from './useSheetPresence';

const ANIMATION = {
  duration: SHEET_ANIMATION_MS,
  easing: Easing.out(Easing.cubic),
};

const DRAG_THRESHOLDS: [number, number] = [-8, 8];

// Screen readers announce the library's own background and handle as sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactNode {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-10 rounded-full bg-outlineStrong" />
    </View>
  );
}

interface SheetPanelProps {
  isOpen: boolean;
  canDragToClose: boolean;
  onClose(): void;
  children: ReactNode;
}

/** Drives the imperative `BottomSheet` from `isOpen`. */
export default function SheetPanel({
  isOpen,
  canDragToClose,
  onClose,
  children,
}: SheetPanelProps): ReactNode {
  const safeArea = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const registerSheet = useContext(RegisterSheetContext);
  const sheetRef = useRef<BottomSheet>(null);
  const backdropOpacity = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: backdropOpacity.get(),
  }));

  useEffect(() => {
    backdropOpacity.set(withTiming(isOpen ? 1 : 0, ANIMATION));
  }, [backdropOpacity, isOpen]);

  useEffect(
    () => (isOpen ? registerSheet?.() : undefined),
    [isOpen, registerSheet],
  );

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose();
      return;
    }
    // The newest listener runs first, so the back button closes the top sheet.
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handleBackPress,
    );
    return () => subscription.remove();
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label="Close sheet"
          onPress={() => onClose()}
          className="flex-1 bg-background/80"
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        // An accessible container would hide its children from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION}
        topInset={safeArea.top}
        // The library ignores a move to position 0, so the gap is not part of `topInset`.
        maxDynamicContentSize={frame.height - safeArea.top - spacing.gap}
        // Without it, Android's sheet takes a horizontal drag from a slider inside it.
        activeOffsetY={DRAG_THRESHOLDS}
        enablePanDownToClose={canDragToClose}
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={isOpen ? onClose : undefined}
      >
        {children}
      </BottomSheet>
      {/* Absorbs the second tap of a double tap while the sheet closes. */}
      {!isOpen && <Pressable style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    // The side and bottom borders fall outside the screen.
    marginHorizontal: -1,
    marginBottom: -1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.heroEnd,
    pointerEvents: 'none',
  },
});

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { artworkShadows } from '../../theme/artwork';
import type { ThemeColor } from '../../theme/themeColor';
import OfflineBanner from '../Feedback/OfflineBanner';
import ScreenGlow from './ScreenGlow';
import { ScreenInsetsContext } from './ScreenInsetsContext';

interface ScreenLayoutProps {
  header?: ReactNode;
  /** Stays at the bottom, above the home bar or the keyboard. */
  footer?: ReactNode;
  /** Null removes the glow. */
  glowColor?: ThemeColor | null;
  hasOfflineBanner?: boolean;
  children: ReactNode;
}

export default function ScreenLayout({
  header,
  footer,
  glowColor = 'brand',
  hasOfflineBanner = true,
  children,
}: ScreenLayoutProps): ReactNode {
  const safeArea = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);

  const homeBarInset = isInTabs ? 0 : safeArea.bottom;
  const hasFooter = Boolean(footer);
  const screenInsets = useMemo(
    () =>
      hasFooter
        ? { bottomInset: 0, footerHeight }
        : { bottomInset: homeBarInset, footerHeight: 0 },
    [hasFooter, footerHeight, homeBarInset],
  );

  return (
    <View
      className="flex-1 overflow-hidden bg-background"
      style={{
        paddingTop: safeArea.top,
        paddingLeft: safeArea.left,
        paddingRight: safeArea.right,
      }}
    >
      {glowColor && <ScreenGlow color={glowColor} />}
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so the footer's margin may slide under it.
        keyboardVerticalOffset={-homeBarInset}
        style={styles.content}
      >
        <View className="z-10">
          {header}
          {hasOfflineBanner && <OfflineBanner />}
        </View>
        <View className="flex-1">
          <ScreenInsetsContext value={screenInsets}>
            {children}
          </ScreenInsetsContext>
        </View>
        {hasFooter && (
          <View
            className="gap-3 bg-background px-5 py-3"
            style={{
              marginBottom: homeBarInset,
              boxShadow: artworkShadows.screenFooter,
            }}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });

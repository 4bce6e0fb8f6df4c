import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, ZoomIn } from 'react-native-reanimated';
import { useRealtimeEvent } from '../../realtime/useRealtimeEvent';
import { useServices } from '../../services/ServicesContext';
import type { BadgeSummary } from '../../store/api/generated/realtime';
import { artworkShadows } from '../../theme/artwork';
import { radii } from '../../theme/metrics';
import { applyOpacity } from '../../theme/themeColor';
import Card from '../Layout/Card';
import AppText from '../Text/AppText';
import Pill from '../Text/Pill';
import BadgeBurst from './BadgeBurst';
import BadgeCaption from './BadgeCaption';
import { CELEBRATION_DURATION_MS } from './celebrationDuration';
import { useIsAtTable } from './useIsAtTable';

/** Shows each badge as the user earns it, over any screen. A press anywhere dismisses it. */
export default function BadgeCelebration(): ReactNode {
  const { haptics } = useServices();
  const [queuedBadges, setQueuedBadges] = useState<BadgeSummary[]>([]);
  // A match is decided before its showdown has played out, so a badge would reveal the result.
  const badge = useIsAtTable() ? undefined : queuedBadges.at(0);

  useRealtimeEvent('badge.earned', event =>
    setQueuedBadges(badges => [...badges, event.badge]),
  );

  useEffect(() => {
    if (!badge) {
      return;
    }
    haptics.trigger('success');
    AccessibilityInfo.announceForAccessibility(`Badge earned: ${badge.name}`);
    const timer = setTimeout(
      () => setQueuedBadges(badges => badges.slice(1)),
      CELEBRATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [badge, haptics]);

  const handleDismiss = (): void => setQueuedBadges(queuedBadges.slice(1));

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {badge && (
        <Animated.View
          entering={FadeIn}
          exiting={FadeOut}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        >
          <Pressable
            role="button"
            aria-label="Close celebration"
            className="flex-1"
            onPress={handleDismiss}
          />
        </Animated.View>
      )}
      {badge && (
        <Animated.View
          key={badge.code}
          entering={ZoomIn}
          exiting={FadeOut}
          style={styles.card}
        >
          <Card
            variant="hero"
            accessibilityHint="Dismisses the celebration"
            className="w-[280px] items-center gap-2 py-6"
            onPress={handleDismiss}
          >
            <Pill label="Badge earned" color="highlight" />
            <BadgeBurst code={badge.code} />
            <BadgeCaption badge={badge} />
            <AppText
              variant="caption"
              color="brandText"
              weight="semibold"
              className="mt-2"
            >
              Tap to close
            </AppText>
          </Card>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  backdrop: {
    backgroundColor: applyOpacity('background', 0.8),
  },
  card: { borderRadius: radii.card, boxShadow: artworkShadows.rail },
});

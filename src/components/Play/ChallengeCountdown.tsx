import { CHALLENGE_LIFETIME_MS } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServerTime } from '../../hooks/useServerTime';
import { formatCount } from '../../utils/formatCount';
import { SECOND_MS } from '../../utils/formatTime';
import ProgressRing from '../Feedback/ProgressRing';
import AppText from '../Text/AppText';

const TICK_INTERVAL_MS = 250;

export default function ChallengeCountdown({
  expiresAt,
}: {
  expiresAt: string;
}): ReactNode {
  const nowMs = useServerTime(TICK_INTERVAL_MS);
  const remainingMs = Math.max(0, Date.parse(expiresAt) - nowMs);
  const secondCount = Math.round(remainingMs / SECOND_MS);

  return (
    <View
      accessible
      role="timer"
      aria-label={`Expires in ${formatCount(secondCount, 'second')}`}
    >
      <ProgressRing
        progress={Math.min(1, remainingMs / CHALLENGE_LIFETIME_MS)}
        size={72}
        thickness={5}
      >
        <AppText variant="cardTitle" isTabular>
          {secondCount}
        </AppText>
      </ProgressRing>
    </View>
  );
}

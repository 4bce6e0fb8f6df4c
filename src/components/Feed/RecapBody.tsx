import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { RecapPost } from '../../store/api/generated/feed';
import { formatPlayerNames } from '../../utils/formatPlayerNames';
import { formatDuration } from '../../utils/formatTime';
import AppText from '../Text/AppText';
import NetText from '../Text/NetText';

interface RecapStatProps {
  label: string;
  children: ReactNode;
}

function RecapStat({ label, children }: RecapStatProps): ReactNode {
  const widthClass = useHasLargeText() ? 'min-w-[45%]' : 'min-w-[29%]';
  return (
    <View accessible className={clsx('max-w-full', widthClass)}>
      {children}
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}

interface RecapBodyProps {
  post: RecapPost;
}

export default function RecapBody({ post }: RecapBodyProps): ReactNode {
  const { dinnerWinnerNames, authorResult, playerCount, durationMs } = post;

  // Outside the league no other player is named, and the author's own net leads instead.
  const hasDinnerWinner = dinnerWinnerNames.length > 0;

  return (
    <View className="flex-row flex-wrap gap-3">
      {hasDinnerWinner && (
        <RecapStat label="Dinner">
          <AppText variant="heading" numberOfLines={2}>
            {formatPlayerNames(dinnerWinnerNames)}
          </AppText>
        </RecapStat>
      )}
      {!hasDinnerWinner && authorResult && (
        <RecapStat label="Net">
          <NetText {...authorResult} variant="heading" />
        </RecapStat>
      )}
      <RecapStat label="Players">
        <AppText variant="heading" isTabular>
          {playerCount}
        </AppText>
      </RecapStat>
      {durationMs !== null && (
        <RecapStat label="Duration">
          <AppText variant="heading" isTabular>
            {formatDuration(durationMs)}
          </AppText>
        </RecapStat>
      )}
    </View>
  );
}

import { STARTING_STACK } from '@homefelt/domain';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatInteger } from '../../utils/formatCount';

const TOTAL_CHIP_COUNT = 2 * STARTING_STACK;

/** With more bars, the gaps would take most of a small phone's width. */
const MAX_SPACED_BAR_COUNT = 40;

function getBarClass(change: number): string {
  if (change === 0) {
    return 'bg-foregroundSubtle';
  }
  return change > 0 ? 'bg-profit' : 'bg-loss';
}

/** One bar for each value of `stackHistory`, coloured by its change from the previous one. */
export default function StackChart({
  stackHistory,
}: {
  stackHistory: readonly number[];
}): ReactNode {
  const lowestStack = formatInteger(Math.min(...stackHistory));
  const highestStack = formatInteger(Math.max(...stackHistory));

  return (
    <View
      accessible
      role="img"
      aria-label={`Your stack ranged from ${lowestStack} to ${highestStack} chips`}
      className={clsx(
        'h-16 flex-row justify-around',
        stackHistory.length <= MAX_SPACED_BAR_COUNT && 'gap-0.5',
      )}
    >
      {stackHistory.map((stack, index) => (
        <View
          key={index}
          className="max-w-4 flex-1 justify-end overflow-hidden rounded bg-foreground/5"
        >
          <View
            className={clsx(
              'min-h-0.5 rounded',
              getBarClass(stack - (stackHistory[index - 1] ?? stack)),
            )}
            style={{ height: `${(100 * stack) / TOTAL_CHIP_COUNT}%` }}
          />
        </View>
      ))}
    </View>
  );
}

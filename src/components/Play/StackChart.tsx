import { STARTING_STACK } from '@homefelt/domain';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatInteger } from '../../utils/formatCount';

const TOTAL_CHIP_COUNT = 2 * STARTING_STACK;

/** The gaps take the rest of the chart's width. */
const TOTAL_BAR_WIDTH_PERCENT = 65;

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
  const barWidthPercent = TOTAL_BAR_WIDTH_PERCENT / stackHistory.length;
  const lowestStack = formatInteger(Math.min(...stackHistory));
  const highestStack = formatInteger(Math.max(...stackHistory));

  return (
    <View
      accessible
      role="img"
      aria-label={`Your stack ranged from ${lowestStack} to ${highestStack} chips`}
      className="h-16 flex-row justify-around"
    >
      {stackHistory.map((stack, index) => (
        <View
          key={index}
          className="max-w-4 justify-end overflow-hidden rounded bg-foreground/5"
          style={{ width: `${barWidthPercent}%` }}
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

import { STARTING_STACK } from '@homefelt/domain';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatInteger } from '../../utils/formatCount';
import AppText from '../Text/AppText';

const TOTAL_CHIP_COUNT = 2 * STARTING_STACK;

/** The gaps take the rest of the chart's width. */
const TOTAL_BAR_WIDTH_PERCENT = 65;

function getBarClass(change: number): string {
  if (change === 0) {
    return 'bg-foregroundSubtle';
  }
  return change > 0 ? 'bg-profit' : 'bg-loss';
}

interface StackChartProps {
  /** The starting stack, and then the stack after each hand. */
  stackHistory: readonly number[];
}

/** One bar for each hand, coloured by the change of the stack. A line marks `STARTING_STACK`. */
export default function StackChart({
  stackHistory,
}: StackChartProps): ReactNode {
  const [startingStack, ...stacks] = stackHistory;
  const barWidthPercent = TOTAL_BAR_WIDTH_PERCENT / stacks.length;
  const lowestStack = formatInteger(Math.min(...stackHistory));
  const highestStack = formatInteger(Math.max(...stackHistory));

  return (
    <View className="gap-1.5">
      <View
        accessible
        role="img"
        aria-label={`Your stack ranged from ${lowestStack} to ${highestStack} chips`}
        className="h-14 flex-row justify-around"
      >
        {stacks.map((stack, index) => (
          <View
            key={index}
            className="max-w-8 justify-end overflow-hidden rounded bg-foreground/5"
            style={{ width: `${barWidthPercent}%` }}
          >
            <View
              className={clsx(
                'min-h-0.5 rounded',
                getBarClass(stack - stackHistory[index]),
              )}
              style={{ height: `${(100 * stack) / TOTAL_CHIP_COUNT}%` }}
            />
          </View>
        ))}
      </View>
      <View className="absolute left-0 right-0 top-7 h-px bg-foreground/20" />
      <View className="flex-row justify-between gap-3">
        <AppText variant="caption" isTabular>
          Start {formatInteger(startingStack)}
        </AppText>
        <AppText variant="caption" isTabular>
          End {formatInteger(stacks.at(-1) ?? startingStack)}
        </AppText>
      </View>
    </View>
  );
}

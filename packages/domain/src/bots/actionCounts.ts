import type { ActionKind } from './betting.ts';

export type ActionCounts = Record<ActionKind, number>;

/** Shares that sum to 1, or all 0 when nothing was observed. */
export type ActionFrequencies = Record<ActionKind, number>;

export function countActions({ fold, call, raise }: ActionCounts): number {
  return fold + call + raise;
}

export function sumActionCounts(
  countsList: readonly ActionCounts[],
): ActionCounts {
  return countsList.reduce(
    (sum, counts) => ({
      fold: sum.fold + counts.fold,
      call: sum.call + counts.call,
      raise: sum.raise + counts.raise,
    }),
    { fold: 0, call: 0, raise: 0 },
  );
}

export function normalizeActionCounts(counts: ActionCounts): ActionFrequencies {
  const total = Math.max(1, countActions(counts));
  return {
    fold: counts.fold / total,
    call: counts.call / total,
    raise: counts.raise / total,
  };
}

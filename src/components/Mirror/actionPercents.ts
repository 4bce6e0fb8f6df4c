import type { ActionKind } from '@homefelt/domain';

/** Rounds the running totals of the shares, so that the percentages still sum to 100. */
export function toActionPercents({
  fold,
  call,
  raise,
}: Record<ActionKind, number>): Record<ActionKind, number> {
  const throughFold = Math.round(100 * fold);
  const throughCall = Math.round(100 * (fold + call));
  const throughRaise = Math.round(100 * (fold + call + raise));
  return {
    fold: throughFold,
    call: throughCall - throughFold,
    raise: throughRaise - throughCall,
  };
}

export type Interval = [start: number, end: number];

/** The smallest interval of non-zero length that holds `values` and zero. */
export function calculateDomain(values: number[]): Interval {
  const min = Math.min(0, ...values);
  const max = Math.max(0, ...values);
  return min === max ? [0, 1] : [min, max];
}

/** Maps `value` linearly from `domain` to `range`. */
export function scaleValue(
  value: number,
  [domainStart, domainEnd]: Interval,
  [rangeStart, rangeEnd]: Interval,
): number {
  const ratio = (value - domainStart) / (domainEnd - domainStart);
  return rangeStart + ratio * (rangeEnd - rangeStart);
}

export function findNearestIndex(values: number[], target: number): number {
  const distances = values.map(value => Math.abs(value - target));
  return distances.indexOf(Math.min(...distances));
}

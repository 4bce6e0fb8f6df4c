export const TENTHS_PER_HOUR = 10;

/** Unknown hours stay null. */
export function convertTenthsToHours(
  hoursTenths: number | null,
): number | null {
  return hoursTenths === null ? null : hoursTenths / TENTHS_PER_HOUR;
}

/** "Maya", "Maya & Theo" or "Maya & 2 others". */
export function formatPlayerNames(names: readonly string[]): string {
  return names.length > 2
    ? `${names[0]} & ${names.length - 1} others`
    : names.join(' & ');
}

const integerFormat = new Intl.NumberFormat('en-US');

/** "4,120" */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** "1 player", "9 players", or "2 matches" with `pluralNoun`. */
export function formatCount(
  count: number,
  singularNoun: string,
  pluralNoun = `${singularNoun}s`,
): string {
  return `${formatInteger(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

const integerFormat = new Intl.NumberFormat('en-US');

/** "4,120" */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** `singularNoun` when `count` is 1, otherwise `pluralNoun`. */
export function pluralizeNoun(
  count: number,
  singularNoun: string,
  pluralNoun = `${singularNoun}s`,
): string {
  return count === 1 ? singularNoun : pluralNoun;
}

/** "1 player", "9 players", or "2 matches" with `pluralNoun`. */
export function formatCount(
  count: number,
  singularNoun: string,
  pluralNoun?: string,
): string {
  return `${formatInteger(count)} ${pluralizeNoun(count, singularNoun, pluralNoun)}`;
}

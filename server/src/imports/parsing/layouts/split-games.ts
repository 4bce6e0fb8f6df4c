import type { ParsedResult } from '../history.types.js';

/** Cuts after each row that brings the running total of nets to zero. */
function splitAtZeroBalance(results: ParsedResult[]): ParsedResult[][] {
  const blocks: ParsedResult[][] = [];
  let balance = 0;
  for (const result of results) {
    if (balance === 0) {
      blocks.push([]);
    }
    blocks[blocks.length - 1].push(result);
    balance += result.net;
  }
  return blocks;
}

/**
 * Splits the rows of one date into games. A new game starts where the rows so far balance and one
 * of their players appears again.
 */
export function splitGames(results: ParsedResult[]): ParsedResult[][] {
  const games: ParsedResult[][] = [];
  const playerKeys = new Set<string>();

  for (const block of splitAtZeroBalance(results)) {
    const repeatsPlayer = block.some(result =>
      playerKeys.has(result.playerKey),
    );
    if (games.length === 0 || repeatsPlayer) {
      games.push([]);
      playerKeys.clear();
    }
    for (const result of block) {
      games[games.length - 1].push(result);
      playerKeys.add(result.playerKey);
    }
  }
  return games;
}

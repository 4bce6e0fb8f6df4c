import { writeFileSync } from 'node:fs';
import { estimateEquity } from '../src/bots/equity.ts';
import {
  formatStartingHand,
  listPossibleHoleCards,
} from '../src/bots/holeCards.ts';
import { createSeededRandom } from '../src/holdem/index.ts';

// The standard error of each equity is at most 0.0007.
const SAMPLE_COUNT = 500_000;
const OUTPUT_PATH = 'packages/domain/src/bots/preflopEquities.generated.ts';

const random = createSeededRandom(1);
const holeCardsByStartingHand = new Map(
  listPossibleHoleCards([]).map(cards => [formatStartingHand(cards), cards]),
);

const rows = [...holeCardsByStartingHand]
  .map(([startingHand, holeCards]) => ({
    startingHand,
    equity: estimateEquity(
      { holeCards, boardCards: [] },
      listPossibleHoleCards(holeCards),
      SAMPLE_COUNT,
      random,
    ),
  }))
  .sort((first, second) => second.equity - first.equity)
  .map(
    ({ startingHand, equity }) => `'${startingHand}': ${equity.toFixed(4)},`,
  );

writeFileSync(
  OUTPUT_PATH,
  `// Written by \`npm run equities:generate\`. Do not edit.

/** Each starting hand's share of the pot against a random hand. */
export const PREFLOP_EQUITIES: Record<string, number> = {
${rows.join('\n')}
};
`,
);

import {
  createDeck,
  getRankIndex,
  getSuit,
  RANK_COUNT,
  type Card,
  type Suit,
} from './cards.ts';

/** A set of ranks: bit 0 is a two and bit 12 is an ace. */
type RankMask = number;

/**
 * A higher score wins and equal scores split. From the high bits down: the
 * category, the mask of the ranks that make it, and the mask of the kickers.
 */
export type HandScore = number;

export const HAND_CATEGORIES = [
  'highCard',
  'pair',
  'twoPair',
  'threeOfAKind',
  'straight',
  'flush',
  'fullHouse',
  'fourOfAKind',
  'straightFlush',
] as const;
export type HandCategory = (typeof HAND_CATEGORIES)[number];

const SECOND_SUIT_SHIFT = RANK_COUNT;
const PRIMARY_SHIFT = RANK_COUNT;
const CATEGORY_SHIFT = 2 * RANK_COUNT;
const ALL_RANKS: RankMask = (1 << RANK_COUNT) - 1;
const ACE_TO_FIVE: RankMask = 0b1_0000_0000_1111;
const FIVE: RankMask = 0b1000;

const [
  HIGH_CARD,
  PAIR,
  TWO_PAIR,
  THREE_OF_A_KIND,
  STRAIGHT,
  FLUSH,
  FULL_HOUSE,
  FOUR_OF_A_KIND,
  STRAIGHT_FLUSH,
] = HAND_CATEGORIES.map((_, index) => index << CATEGORY_SHIFT);

const BLACK_BIT_BY_CARD = createCardBits(['clubs', 'spades']);
const RED_BIT_BY_CARD = createCardBits(['diamonds', 'hearts']);

const RANK_COUNT_BY_MASK = new Uint8Array(ALL_RANKS + 1);
const STRAIGHT_TOP_BY_MASK = new Uint16Array(ALL_RANKS + 1);
for (let ranks = 1; ranks <= ALL_RANKS; ranks += 1) {
  RANK_COUNT_BY_MASK[ranks] = RANK_COUNT_BY_MASK[ranks >> 1] + (ranks & 1);
  STRAIGHT_TOP_BY_MASK[ranks] = findStraightTop(ranks);
}

/** Each card's bit in a word that packs the rank masks of two suits, or 0. */
function createCardBits(suits: Suit[]): number[] {
  return createDeck().map(card => {
    const suitIndex = suits.indexOf(getSuit(card));
    return suitIndex < 0
      ? 0
      : 1 << (suitIndex * SECOND_SUIT_SHIFT + getRankIndex(card));
  });
}

/** The top rank of the best straight in `ranks`, or 0. */
function findStraightTop(ranks: RankMask): RankMask {
  const tops =
    ranks & (ranks << 1) & (ranks << 2) & (ranks << 3) & (ranks << 4);
  if (tops) {
    return keepHighest(tops, 1);
  }
  return (ranks & ACE_TO_FIVE) === ACE_TO_FIVE ? FIVE : 0;
}

function keepHighest(ranks: RankMask, count: number): RankMask {
  let kept = ranks;
  while (RANK_COUNT_BY_MASK[kept] > count) {
    kept &= kept - 1;
  }
  return kept;
}

function scoreFlush(suitedRanks: RankMask): HandScore {
  const straightTop = STRAIGHT_TOP_BY_MASK[suitedRanks];
  return straightTop
    ? STRAIGHT_FLUSH | (straightTop << PRIMARY_SHIFT)
    : FLUSH | (keepHighest(suitedRanks, 5) << PRIMARY_SHIFT);
}

/** The masks hold the ranks that occur at least one, two, three and four times. */
function scoreRanks(
  ranks: RankMask,
  pairs: RankMask,
  trips: RankMask,
  quads: RankMask,
): HandScore {
  if (quads) {
    const kicker = keepHighest(ranks ^ quads, 1);
    return FOUR_OF_A_KIND | (quads << PRIMARY_SHIFT) | kicker;
  }
  if (trips && RANK_COUNT_BY_MASK[pairs] > 1) {
    const topTrips = keepHighest(trips, 1);
    const topPair = keepHighest(pairs ^ topTrips, 1);
    return FULL_HOUSE | (topTrips << PRIMARY_SHIFT) | topPair;
  }
  const straightTop = STRAIGHT_TOP_BY_MASK[ranks];
  if (straightTop) {
    return STRAIGHT | (straightTop << PRIMARY_SHIFT);
  }
  if (trips) {
    const kickers = keepHighest(ranks ^ trips, 2);
    return THREE_OF_A_KIND | (trips << PRIMARY_SHIFT) | kickers;
  }
  if (RANK_COUNT_BY_MASK[pairs] > 1) {
    const topPairs = keepHighest(pairs, 2);
    const kicker = keepHighest(ranks ^ topPairs, 1);
    return TWO_PAIR | (topPairs << PRIMARY_SHIFT) | kicker;
  }
  if (pairs) {
    return PAIR | (pairs << PRIMARY_SHIFT) | keepHighest(ranks ^ pairs, 3);
  }
  return HIGH_CARD | (keepHighest(ranks, 5) << PRIMARY_SHIFT);
}

/** Scores the best poker hand among at most seven distinct cards. */
export function evaluateCards(cards: readonly Card[]): HandScore {
  let blackCards = 0;
  let redCards = 0;
  // Hermes has no JIT, so this loop uses no iterator and calls no function.
  for (let index = cards.length - 1; index >= 0; index -= 1) {
    const card = cards[index];
    blackCards |= BLACK_BIT_BY_CARD[card];
    redCards |= RED_BIT_BY_CARD[card];
  }
  const clubs = blackCards & ALL_RANKS;
  const spades = blackCards >> SECOND_SUIT_SHIFT;
  const diamonds = redCards & ALL_RANKS;
  const hearts = redCards >> SECOND_SUIT_SHIFT;

  // Seven cards with a flush cannot also hold a full house or four of a kind.
  const flushRanks =
    (RANK_COUNT_BY_MASK[clubs] >= 5 && clubs) ||
    (RANK_COUNT_BY_MASK[diamonds] >= 5 && diamonds) ||
    (RANK_COUNT_BY_MASK[hearts] >= 5 && hearts) ||
    (RANK_COUNT_BY_MASK[spades] >= 5 && spades);
  if (flushRanks) {
    return scoreFlush(flushRanks);
  }

  const anyBlack = clubs | spades;
  const bothBlack = clubs & spades;
  const anyRed = diamonds | hearts;
  const bothRed = diamonds & hearts;
  return scoreRanks(
    anyBlack | anyRed,
    bothBlack | bothRed | (anyBlack & anyRed),
    (bothBlack & anyRed) | (bothRed & anyBlack),
    bothBlack & bothRed,
  );
}

export interface DecodedScore {
  category: HandCategory;
  /** Highest first. A straight lists only its top rank. */
  primaryRankIndexes: number[];
  /** Highest first. A full house lists its pair. */
  kickerRankIndexes: number[];
}

export function decodeScore(score: HandScore): DecodedScore {
  return {
    category: HAND_CATEGORIES[score >> CATEGORY_SHIFT],
    primaryRankIndexes: listRankIndexes((score >> PRIMARY_SHIFT) & ALL_RANKS),
    kickerRankIndexes: listRankIndexes(score & ALL_RANKS),
  };
}

function listRankIndexes(ranks: RankMask): number[] {
  return Array.from({ length: RANK_COUNT }, (_, rankIndex) => rankIndex)
    .filter(rankIndex => ranks & (1 << rankIndex))
    .reverse();
}

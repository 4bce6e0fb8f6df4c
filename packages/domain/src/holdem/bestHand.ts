import type { Card } from './cards.ts';
import {
  decodeScore,
  evaluateCards,
  type DecodedScore,
  type HandCategory,
} from './evaluator.ts';

export interface BestHand {
  category: HandCategory;
  /** User-facing, for example "Two pair, aces and jacks". */
  name: string;
  /** The five cards that play, or all of them when fewer are given. */
  cards: Card[];
}

const PLAYING_CARD_COUNT = 5;

const RANK_NAMES =
  'two three four five six seven eight nine ten jack queen king ace'.split(' ');

function formatRankPlural(rankIndex: number): string {
  const name = RANK_NAMES[rankIndex];
  return name === 'six' ? 'sixes' : `${name}s`;
}

function formatHandName(score: DecodedScore): string {
  const [topRankIndex, secondRankIndex] = score.primaryRankIndexes;
  const topRank = RANK_NAMES[topRankIndex];
  const topRanks = formatRankPlural(topRankIndex);
  switch (score.category) {
    case 'highCard':
      return `${topRank[0].toUpperCase()}${topRank.slice(1)} high`;
    case 'pair':
      return `Pair of ${topRanks}`;
    case 'twoPair':
      return `Two pair, ${topRanks} and ${formatRankPlural(secondRankIndex)}`;
    case 'threeOfAKind':
      return `Three of a kind, ${topRanks}`;
    case 'straight':
      return `Straight, ${topRank} high`;
    case 'flush':
      return `Flush, ${topRank} high`;
    case 'fullHouse':
      return `Full house, ${topRanks} over ${formatRankPlural(score.kickerRankIndexes[0])}`;
    case 'fourOfAKind':
      return `Four of a kind, ${topRanks}`;
    case 'straightFlush':
      return topRank === 'ace'
        ? 'Royal flush'
        : `Straight flush, ${topRank} high`;
  }
}

/** Names the best hand among two to seven cards. */
export function findBestHand(cards: readonly Card[]): BestHand {
  const score = evaluateCards(cards);
  let playingCards = [...cards];
  for (const candidate of cards) {
    const otherCards = playingCards.filter(card => card !== candidate);
    if (
      otherCards.length >= PLAYING_CARD_COUNT &&
      evaluateCards(otherCards) === score
    ) {
      playingCards = otherCards;
    }
  }
  const decodedScore = decodeScore(score);
  return {
    category: decodedScore.category,
    name: formatHandName(decodedScore),
    cards: playingCards,
  };
}

import {
  findBestHand,
  type ActionRecord,
  type Blinds,
  type ClockStatus,
  type HandResult,
  type HandView,
  type Street,
} from '@homefelt/domain';
import { formatInteger } from '../../utils/formatCount';
import { formatCountdown } from '../../utils/formatTime';

export const STREET_LABELS: Record<Street, string> = {
  preflop: 'Preflop',
  flop: 'Flop',
  turn: 'Turn',
  river: 'River',
};

const ACTION_WORDS: Record<
  ActionRecord['type'],
  { label: string; thirdPerson: string }
> = {
  fold: { label: 'Fold', thirdPerson: 'folds' },
  check: { label: 'Check', thirdPerson: 'checks' },
  call: { label: 'Call', thirdPerson: 'calls' },
  bet: { label: 'Bet', thirdPerson: 'bets' },
  raise: { label: 'Raise to', thirdPerson: 'raises to' },
};
const ALL_IN_WORDS = { label: 'All-in', thirdPerson: 'is all-in for' };

type ActionSummary = Pick<ActionRecord, 'type' | 'amount' | 'isAllIn'>;

function appendAmount(text: string, amount: number): string {
  return amount === 0 ? text : `${text} ${formatInteger(amount)}`;
}

/** "Check", "Raise to 240" or "All-in 760". */
export function formatActionLabel({
  type,
  amount,
  isAllIn,
}: ActionSummary): string {
  const words = isAllIn ? ALL_IN_WORDS : ACTION_WORDS[type];
  return appendAmount(words.label, amount);
}

/** "Maya raises to 240" */
export function describeAction(
  { type, amount, isAllIn }: ActionSummary,
  playerName: string,
): string {
  const words = isAllIn ? ALL_IN_WORDS : ACTION_WORDS[type];
  return appendAmount(`${playerName} ${words.thirdPerson}`, amount);
}

/** "Maya" and "wins", separate so that a label can truncate the name alone. */
export function describeHandWinner(
  hand: HandView,
  { winnerSeatIndex }: HandResult,
  opponentName: string,
): { subject: string; verb: string } {
  if (winnerSeatIndex === null) {
    return { subject: 'You', verb: 'split' };
  }
  return winnerSeatIndex === hand.seatIndex
    ? { subject: 'You', verb: 'win' }
    : { subject: opponentName, verb: 'wins' };
}

/** The name of the winning hand, or who folded. */
export function describeHandEnding(
  hand: HandView,
  result: HandResult,
  opponentName: string,
): string {
  const isViewerWinner = result.winnerSeatIndex === hand.seatIndex;
  if (hand.opponentHoleCards === null) {
    return `${isViewerWinner ? opponentName : 'You'} folded`;
  }
  const holeCards = isViewerWinner ? hand.holeCards : hand.opponentHoleCards;
  return findBestHand([...holeCards, ...hand.boardCards]).name;
}

/** "Pair of aces. You win 480." */
export function describeHandResult(
  hand: HandView,
  result: HandResult,
  opponentName: string,
  potText: string = formatInteger(result.pot),
): string {
  const ending = describeHandEnding(hand, result, opponentName);
  const { subject, verb } = describeHandWinner(hand, result, opponentName);
  return `${ending}. ${subject} ${verb} ${potText}.`;
}

/** "20/40" */
export function formatBlinds({ smallBlind, bigBlind }: Blinds): string {
  return `${formatInteger(smallBlind)}/${formatInteger(bigBlind)}`;
}

/** "Level 2 · 40/80 in 0:24". A hand in progress keeps `handBlinds` after the level changes. */
export function describeBlindLevel(
  { level, blinds, nextLevel }: ClockStatus,
  handBlinds: Blinds,
): string {
  if (blinds.bigBlind > handBlinds.bigBlind) {
    return `${formatBlinds(blinds)} next hand`;
  }
  if (nextLevel === null) {
    return `Level ${level}`;
  }
  return `Level ${level} · ${formatBlinds(nextLevel.blinds)} in ${formatCountdown(nextLevel.startsInMs)}`;
}

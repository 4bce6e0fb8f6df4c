import {
  BOARD_CARD_COUNTS,
  RUN_OUT_CARD_DELAY_MS,
  SEAT_INDEXES,
  type ActionRecord,
  type HandResult,
  type HandView,
  type Street,
} from '@homefelt/domain';

export interface ChipTransfer {
  seatIndex: number;
  /** `collect`: bet to pot. `award`: pot to stack. */
  kind: 'collect' | 'award';
}

/** One step of a hand's animation. Per-seat arrays are indexed by seat. */
export interface HandFrame {
  /** `closed`: the betting is over but the winner is not yet shown. */
  phase: 'betting' | 'closed' | 'decided';
  /** The minimum time on screen. */
  durationMs: number;
  stacks: number[];
  bets: number[];
  pot: number;
  boardCardCount: number;
  /** The actions of the current street. */
  streetActions: ActionRecord[];
  transfers: ChipTransfer[];
}

const DEAL_DURATION_MS = 600;
const ACTION_DURATION_MS = 450;
const COLLECT_DURATION_MS = 450;
const REVEAL_DURATION_MS = 1300;
const SHOWDOWN_DURATION_MS = 1700;
const AWARD_DURATION_MS = 900;

function createDealFrame(hand: HandView): HandFrame {
  const bets = hand.startingStacks.map((stack, seatIndex) =>
    Math.min(
      stack,
      seatIndex === hand.buttonSeatIndex ? hand.smallBlind : hand.bigBlind,
    ),
  );
  return {
    phase: 'betting',
    durationMs: DEAL_DURATION_MS,
    stacks: hand.startingStacks.map((stack, index) => stack - bets[index]),
    bets,
    pot: 0,
    boardCardCount: 0,
    streetActions: [],
    transfers: [],
  };
}

function createActionFrame(
  previous: HandFrame,
  action: ActionRecord,
): HandFrame {
  const { seatIndex, type, amount } = action;
  const addedChips =
    type === 'raise' ? amount - previous.bets[seatIndex] : amount;
  const stacks = [...previous.stacks];
  const bets = [...previous.bets];
  stacks[seatIndex] -= addedChips;
  bets[seatIndex] += addedChips;
  return {
    ...previous,
    durationMs: ACTION_DURATION_MS,
    stacks,
    bets,
    streetActions: [...previous.streetActions, action],
    transfers: [],
  };
}

function collectBets(previous: HandFrame): HandFrame {
  const bettingSeatIndexes = SEAT_INDEXES.filter(
    seatIndex => previous.bets[seatIndex] > 0,
  );
  return {
    ...previous,
    bets: [0, 0],
    pot: previous.pot + previous.bets[0] + previous.bets[1],
    streetActions: [],
    transfers: bettingSeatIndexes.map(seatIndex => ({
      seatIndex,
      kind: 'collect',
    })),
  };
}

function buildBettingFrames(hand: HandView): HandFrame[] {
  const frames = [createDealFrame(hand)];

  function advanceToStreet(street: Street): void {
    const previous = frames[frames.length - 1];
    const boardCardCount = BOARD_CARD_COUNTS[street];
    if (boardCardCount > previous.boardCardCount) {
      frames.push({
        ...collectBets(previous),
        durationMs: DEAL_DURATION_MS,
        boardCardCount,
      });
    }
  }

  for (const action of hand.actions) {
    advanceToStreet(action.street);
    frames.push(createActionFrame(frames[frames.length - 1], action));
  }
  advanceToStreet(hand.street);
  return frames;
}

/** One frame for each street that is dealt after the betting has closed. */
function buildRunOutFrames(closedFrame: HandFrame): HandFrame[] {
  const boardCardCounts = Object.values(BOARD_CARD_COUNTS).filter(
    count => count > closedFrame.boardCardCount,
  );
  const runOutDurationMs =
    (BOARD_CARD_COUNTS.river - closedFrame.boardCardCount) *
    RUN_OUT_CARD_DELAY_MS;
  return boardCardCounts.map(boardCardCount => ({
    ...closedFrame,
    durationMs: runOutDurationMs / boardCardCounts.length,
    boardCardCount,
    transfers: [],
  }));
}

function buildSettlementFrames(
  hand: HandView,
  result: HandResult,
  lastBettingFrame: HandFrame,
): HandFrame[] {
  const closedFrame: HandFrame = {
    ...collectBets(lastBettingFrame),
    phase: 'closed',
    durationMs: result.isShowdown ? REVEAL_DURATION_MS : COLLECT_DURATION_MS,
    // An uncalled bet returns to its stack, so each seat has paid half the pot.
    stacks: hand.startingStacks.map(stack => stack - result.pot / 2),
    pot: result.pot,
  };
  const paidSeatIndexes =
    result.winnerSeatIndex === null ? SEAT_INDEXES : [result.winnerSeatIndex];
  const awardFrame: HandFrame = {
    ...closedFrame,
    phase: 'decided',
    durationMs: AWARD_DURATION_MS,
    stacks: hand.stacks,
    pot: 0,
    boardCardCount: hand.boardCards.length,
    transfers: paidSeatIndexes.map(seatIndex => ({ seatIndex, kind: 'award' })),
  };
  if (!result.isShowdown) {
    return [closedFrame, awardFrame];
  }

  const showdownFrame: HandFrame = {
    ...closedFrame,
    phase: 'decided',
    durationMs: SHOWDOWN_DURATION_MS,
    boardCardCount: BOARD_CARD_COUNTS.river,
    transfers: [],
  };
  return [
    closedFrame,
    ...buildRunOutFrames(closedFrame),
    showdownFrame,
    awardFrame,
  ];
}

/**
 * Replays `hand` from the deal to its current state. A later view of the same
 * hand only appends frames, so playback continues across views.
 */
export function buildHandFrames(hand: HandView): HandFrame[] {
  const bettingFrames = buildBettingFrames(hand);
  if (hand.result === null) {
    return bettingFrames;
  }
  const lastBettingFrame = bettingFrames[bettingFrames.length - 1];
  return [
    ...bettingFrames,
    ...buildSettlementFrames(hand, hand.result, lastBettingFrame),
  ];
}

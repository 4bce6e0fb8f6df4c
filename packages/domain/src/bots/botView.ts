import {
  getHandView,
  type HandView,
  type MatchState,
} from '../holdem/index.ts';

export const RECENT_HAND_COUNT = 15;

/** What a player in the bot's seat would see and remember. */
export interface BotView {
  hand: HandView;
  isOvertimeHand: boolean;
  /** Oldest first. */
  recentHands: HandView[];
}

export function getBotView(match: MatchState, seatIndex: number): BotView {
  return {
    hand: getHandView(match.hand, seatIndex),
    isOvertimeHand: match.isOvertimeHand,
    recentHands: match.previousHands
      .slice(-RECENT_HAND_COUNT)
      .map(hand => getHandView(hand, seatIndex)),
  };
}

import { getHandNet, type HandView } from '../holdem/index.ts';
import { DIAL_MAX, type BotDials } from './dials.ts';

const LARGE_LOSS_STACK_SHARE = 0.25;
const DECAY_PER_HAND = 0.75;
const MAX_DIAL_SHIFT = 50;

function isLargeLoss(hand: HandView): boolean {
  const loss = -getHandNet(hand, hand.seatIndex);
  return loss >= hand.startingStacks[hand.seatIndex] * LARGE_LOSS_STACK_SHARE;
}

/** Shifts the dials towards loose, aggressive play after a large loss. */
export function applyTilt(
  dials: BotDials,
  recentHands: readonly HandView[],
): BotDials {
  const intensity = recentHands.reduce(
    (previous, hand) => (isLargeLoss(hand) ? 1 : previous * DECAY_PER_HAND),
    0,
  );
  const shift = MAX_DIAL_SHIFT * intensity * (dials.tilt / DIAL_MAX);
  return {
    ...dials,
    tight: Math.max(0, dials.tight - shift),
    aggr: Math.min(DIAL_MAX, dials.aggr + shift),
    bluff: Math.min(DIAL_MAX, dials.bluff + shift),
    sticky: Math.min(DIAL_MAX, dials.sticky + shift),
  };
}

import type { HandView } from '@homefelt/domain';
import type { HandFrame } from './handFrames';
import {
  describeAction,
  describeHandEnding,
  describeHandResult,
} from './tableText';

/** One sentence on what `frame` shows. It reveals nothing from later frames. */
export function describeFrame(
  hand: HandView,
  frame: HandFrame,
  opponentName: string,
): string {
  const { result } = hand;
  if (result !== null && frame.phase === 'decided') {
    return describeHandResult(hand, result, opponentName);
  }
  if (result !== null && frame.phase === 'closed') {
    return result.isShowdown
      ? 'Showdown'
      : `${describeHandEnding(hand, result, opponentName)}.`;
  }
  const lastAction = frame.streetActions.at(-1);
  if (lastAction && lastAction.seatIndex !== hand.seatIndex) {
    return describeAction(lastAction, opponentName);
  }
  const isOpponentActing =
    hand.actingSeatIndex !== null && hand.actingSeatIndex !== hand.seatIndex;
  return isOpponentActing ? `Waiting for ${opponentName}` : '';
}

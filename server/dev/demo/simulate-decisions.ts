import {
  applyMatchAction,
  type BotDials,
  chooseBotAction,
  createDecision,
  createMatch,
  createSeededRandom,
  type Decision,
  getBotStyle,
  getBotView,
} from '@homefelt/domain';

export interface DemoMirror {
  dials: BotDials;
  handCount: number;
  simulatedHandCount?: number;
}

/** Plays `simulatedHandCount` hands and repeats their decisions, since playing all `handCount` would slow down seeding. */
export function simulateDecisions({
  dials,
  handCount,
  simulatedHandCount = 50,
}: DemoMirror): Decision[] {
  const random = createSeededRandom(handCount);
  const seatDials = [dials, getBotStyle('gambler').dials];
  const simulatedHands: Decision[][] = [];
  while (simulatedHands.length < simulatedHandCount) {
    const decisions: Decision[] = [];
    let match = createMatch(0, random);
    while (match.hand.actingSeatIndex !== null) {
      const seatIndex = match.hand.actingSeatIndex;
      const view = getBotView(match, seatIndex);
      const action = chooseBotAction(seatDials[seatIndex], view, random);
      if (seatIndex === 0) {
        decisions.push(createDecision({ ...view, handNumber: 1 }, action));
      }
      match = applyMatchAction(match, seatIndex, action);
    }
    if (decisions.length > 0) {
      simulatedHands.push(decisions);
    }
  }
  return Array.from({ length: handCount }, (_, handIndex) =>
    simulatedHands[handIndex % simulatedHandCount].map(decision => ({
      ...decision,
      handNumber: handIndex + 1,
    })),
  ).flat();
}

import type { MatchResult } from '@homefelt/domain';

export interface MatchOutcome {
  kind: 'won' | 'lost' | 'void';
  title: string;
  explanation: string;
}

const WIN_EXPLANATIONS: Record<MatchResult['reason'], string> = {
  bust: 'You took every chip.',
  overtime: 'You won the deciding hand in overtime.',
  forfeit: 'Your opponent forfeited the match.',
};

const LOSS_EXPLANATIONS: Record<MatchResult['reason'], string> = {
  bust: 'You ran out of chips.',
  overtime: 'You lost the deciding hand in overtime.',
  forfeit: 'You forfeited the match.',
};

export const VOID_OUTCOME: MatchOutcome = {
  kind: 'void',
  title: 'No result',
  explanation: 'You both lost the connection, so this match doesn’t count.',
};

export function describeMatchResult(
  result: MatchResult,
  viewerSeatIndex: number,
  opponentName: string,
): MatchOutcome {
  return result.winnerSeatIndex === viewerSeatIndex
    ? {
        kind: 'won',
        title: 'You win',
        explanation: WIN_EXPLANATIONS[result.reason],
      }
    : {
        kind: 'lost',
        title: `${opponentName} wins`,
        explanation: LOSS_EXPLANATIONS[result.reason],
      };
}

import type { MatchOutcome } from '../../store/api/generated/matches';

export interface OutcomeSummary {
  kind: 'won' | 'lost' | 'void';
  title: string;
  explanation: string;
}

export function summarizeOutcome(
  { winnerSeatIndex, reason }: MatchOutcome,
  viewerSeatIndex: number,
  opponentName: string,
): OutcomeSummary {
  if (reason === 'void') {
    return {
      kind: 'void',
      title: 'No result',
      explanation: 'You both lost the connection.',
    };
  }
  if (winnerSeatIndex === viewerSeatIndex) {
    const explanations = {
      bust: 'You took every chip.',
      overtime: 'You won the deciding hand in overtime.',
      forfeit: `${opponentName} lost the connection and forfeited.`,
      left: `${opponentName} left the match.`,
    };
    return { kind: 'won', title: 'You win', explanation: explanations[reason] };
  }
  const explanations = {
    bust: 'You ran out of chips.',
    overtime: 'You lost the deciding hand in overtime.',
    forfeit: 'You were disconnected for too long and forfeited.',
    left: 'You left the match.',
  };
  return {
    kind: 'lost',
    title: `${opponentName} wins`,
    explanation: explanations[reason],
  };
}

import { summarizeOutcome } from '../../../src/components/Play/matchOutcome';

const VIEWER_SEAT_INDEX = 1;

it.each([
  [1, 'bust', 'You win', 'You took every chip.'],
  [1, 'forfeit', 'You win', 'Maya lost the connection and forfeited.'],
  [1, 'left', 'You win', 'Maya left the match.'],
  [0, 'overtime', 'Maya wins', 'You lost the deciding hand in overtime.'],
  [
    0,
    'forfeit',
    'Maya wins',
    'You were disconnected for too long and forfeited.',
  ],
  [null, 'void', 'No result', 'You both lost the connection.'],
] as const)(
  'explains winnerSeatIndex %s with reason %s',
  (winnerSeatIndex, reason, title, explanation) => {
    const summary = summarizeOutcome(
      { winnerSeatIndex, reason },
      VIEWER_SEAT_INDEX,
      'Maya',
    );

    expect(summary).toMatchObject({ title, explanation });
  },
);

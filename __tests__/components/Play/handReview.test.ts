import { listStreetReviews } from '../../../src/components/Play/handReview';
import { CHECKED_DOWN_ACTIONS, createSeatView } from '../../fixtures/play';

it.each([
  [
    'a checked-down hand',
    { actions: CHECKED_DOWN_ACTIONS },
    { Preflop: 0, Flop: 3, Turn: 1, River: 1 },
  ],
  [
    'a preflop all-in',
    { actions: [1000, 'call'] },
    { Preflop: 0, 'Run-out': 5 },
  ],
  [
    'an all-in on the flop',
    { actions: ['call', 'check', 980, 'call'] },
    { Preflop: 0, Flop: 3, 'Run-out': 2 },
  ],
  ['an all-in blind', { stacks: [1995, 5] }, { 'Run-out': 5 }],
])('groups the board cards of %s', (_name, options, expectedCardCounts) => {
  const { hand } = createSeatView(options);

  const reviews = listStreetReviews(hand);

  expect(reviews.map(({ name, cards }) => [name, cards.length])).toEqual(
    Object.entries(expectedCardCounts),
  );
});

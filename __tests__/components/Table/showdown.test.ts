import { findWinningCards } from '../../../src/components/Table/showdown';
import { createHandView, parseCards } from '../../fixtures/play';

it.each([
  {
    winner: 'the viewer',
    opponentHoleCards: 'Kh Kc',
    expectedCards: 'As Ah Jd Js 9c',
  },
  {
    winner: 'the opponent',
    opponentHoleCards: '9h 9d',
    expectedCards: '9h 9d 9c Ah Js',
  },
  {
    winner: 'both players',
    opponentHoleCards: 'Ad Jh',
    expectedCards: 'As Jd Ad Jh Ah Js 9c',
  },
])(
  'finds the cards that play when the pot goes to $winner',
  ({ opponentHoleCards, expectedCards }) => {
    const hand = createHandView({ opponentHoleCards, actions: [1000, 'call'] });

    expect(new Set(findWinningCards(hand))).toEqual(
      new Set(parseCards(expectedCards)),
    );
  },
);

it('finds no cards after a fold', () => {
  expect(findWinningCards(createHandView({ actions: ['fold'] }))).toBeNull();
});

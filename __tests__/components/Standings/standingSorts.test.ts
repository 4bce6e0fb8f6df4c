import { orderStandings } from '../../../src/components/Standings/standingSorts';
import { createStanding } from '../../fixtures/leagues';

function getOrderedNames(standings, sortKey) {
  return orderStandings(standings, sortKey).map(
    standing => standing.displayName,
  );
}

describe.each(['winRate', 'hours', 'dinnerCount'])('sorting by %s', sortKey => {
  it('puts the highest value first', () => {
    const standings = [
      createStanding('Maya', { rank: 1, [sortKey]: 0 }),
      createStanding('Theo', { rank: 2, [sortKey]: 1 }),
    ];

    expect(getOrderedNames(standings, sortKey)).toEqual(['Theo', 'Maya']);
  });

  it('breaks a tie by the money rank', () => {
    const standings = [
      createStanding('Maya', { rank: 2 }),
      createStanding('Theo', { rank: 1 }),
    ];

    expect(getOrderedNames(standings, sortKey)).toEqual(['Theo', 'Maya']);
  });
});

it('puts unknown hours after zero hours', () => {
  const standings = [
    createStanding('Maya', { rank: 1, hours: null }),
    createStanding('Theo', { rank: 2, hours: 0 }),
  ];

  expect(getOrderedNames(standings, 'hours')).toEqual(['Theo', 'Maya']);
});

import { formatOrdinal } from '../../../src/components/League/leagueText';

it.each([
  [1, '1st'],
  [2, '2nd'],
  [3, '3rd'],
  [4, '4th'],
  [11, '11th'],
  [13, '13th'],
  [21, '21st'],
  [112, '112th'],
])('formats rank %i as %s', (rank, expectedText) => {
  expect(formatOrdinal(rank)).toBe(expectedText);
});

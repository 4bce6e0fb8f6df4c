import { formatPlayerNames } from '../../src/utils/formatPlayerNames';

it.each([
  [['Maya'], 'Maya'],
  [['Maya', 'Theo'], 'Maya & Theo'],
  [['Maya', 'Theo', 'Priya'], 'Maya & 2 others'],
])('formats %j as "%s"', (names, expectedText) => {
  expect(formatPlayerNames(names)).toBe(expectedText);
});

import {
  formatAge,
  formatClock,
  formatCountdown,
  formatDay,
  formatDuration,
  formatRelativeDay,
} from '../../src/utils/formatTime';

const NOW_MS = new Date(2027, 3, 8, 20, 0).getTime();

it.each([
  ['2027-04-08', 'Thu, Apr 8'],
  ['2025-04-08', 'Apr 8, 2025'],
])('formats the day %s as %s', (date, expected) => {
  expect(formatDay(date, NOW_MS)).toBe(expected);
});

it.each([
  ['2026-11-10', 'Tue, Nov 10'],
  ['2026-11-09', 'Nov 9, 2026'],
])('formats last year’s %s as %s on January 9', (date, expected) => {
  expect(formatDay(date, new Date(2027, 0, 9).getTime())).toBe(expected);
});

it.each([
  ['2027-04-08T00:00', 'Today'],
  ['2027-04-07T23:59', 'Yesterday'],
  ['2027-04-06T23:59', 'Tue, Apr 6'],
])('formats the relative day %s as %s', (time, expected) => {
  expect(formatRelativeDay(time, NOW_MS)).toBe(expected);
});

it.each([
  ['2027-04-08T20:05', 'now'],
  ['2027-04-08T19:48', '12m'],
  ['2027-04-08T16:30', '3h'],
  ['2027-04-06T12:00', 'Tue'],
  ['2027-04-01T12:00', 'Apr 1'],
  ['2025-04-01T12:00', 'Apr 2025'],
])('formats the age of %s as %s', (time, expected) => {
  expect(formatAge(time, NOW_MS)).toBe(expected);
});

it.each([
  [-1, '0m'],
  [3_599_999, '59m'],
  [11_100_000, '3h 05m'],
])('formats a duration of %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
  [204_000, '3:24'],
  [8_048_000, '2:14:08'],
])('formats a clock at %i ms as %s', (durationMs, expected) => {
  expect(formatClock(durationMs)).toBe(expected);
});

it.each([
  [29_001, '0:30'],
  [1, '0:01'],
  [0, '0:00'],
])('counts down %i ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

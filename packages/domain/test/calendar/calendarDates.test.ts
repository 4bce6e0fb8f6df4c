import { describe, expect, it } from 'vitest';
import {
  addCalendarDays,
  countDaysBetween,
  getNextMonth,
  getPreviousMonth,
} from '../../src/index.ts';

describe('addCalendarDays', () => {
  it.each([
    ['2027-01-31', 1, '2027-02-01'],
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-03-01', -1, '2027-02-28'],
  ])('moves %s by %i days to %s', (date, dayCount, expectedDate) => {
    expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
  });
});

describe('countDaysBetween', () => {
  it.each([
    ['2027-03-13', '2027-03-13', 0],
    ['2027-03-13', '2027-03-15', 2],
    ['2027-03-15', '2027-03-13', -2],
    ['2028-01-01', '2029-01-01', 366],
  ])('counts %s to %s as %i', (startDate, endDate, expectedCount) => {
    expect(countDaysBetween(startDate, endDate)).toBe(expectedCount);
  });
});

describe('getNextMonth', () => {
  it.each([
    ['2027-01', '2027-02'],
    ['2027-02', '2027-03'],
    ['2027-04', '2027-05'],
    ['2027-12', '2028-01'],
  ])('follows %s with %s', (month, expectedMonth) => {
    expect(getNextMonth(month)).toBe(expectedMonth);
  });
});

describe('getPreviousMonth', () => {
  it.each([
    ['2027-03', '2027-02'],
    ['2028-01', '2027-12'],
  ])('precedes %s with %s', (month, expectedMonth) => {
    expect(getPreviousMonth(month)).toBe(expectedMonth);
  });
});

import { describe, expect, it } from 'vitest';
import { describeWarnings, parseLines } from './parse-lines.js';

function createDateLines(...dateCells: string[]): string[] {
  return ['Date;Player;Net', ...dateCells.map(dateCell => `${dateCell};Ana;0`)];
}

describe('dates', () => {
  it.each([
    '2025-06-14',
    '2025/6/14',
    '20250614',
    '6/14/2025',
    '6/14/25',
    '14/06/2025',
    '14.06.2025',
    '14 Jun 2025',
    '14-Jun-25',
    '14. Juni 2025',
    'Saturday, June 14th, 2025',
    '6/14/2025 8:30 PM',
    '45822',
    '2025-06-15T02:30:00Z',
    '2025-06-14T00:00:00.000Z',
  ])('reads %s without a question', dateCell => {
    const history = parseLines(createDateLines(dateCell));

    expect(history.sessions?.[0].localDate).toBe('2025-06-14');
  });

  it('asks for the order when every date reads both ways', () => {
    const history = parseLines(createDateLines('6/7/2025', '6/8/2025'));

    expect(history.sessions).toBeNull();
    expect(history.questions).toEqual([
      {
        kind: 'dateOrder',
        cellText: '6/7/2025',
        readings: { monthFirst: 'June 7', dayFirst: 'July 6' },
      },
    ]);
  });

  it('asks for the order when the other dates contradict each other', () => {
    const history = parseLines(
      createDateLines('6/7/2025', '6/14/2025', '21/6/2025'),
    );

    expect(history.questions).toMatchObject([{ kind: 'dateOrder' }]);
  });

  it.each([
    ['monthFirst', '2025-06-07'],
    ['dayFirst', '2025-07-06'],
  ] as const)('applies the answer %s', (dateOrder, expectedDate) => {
    const history = parseLines(createDateLines('6/7/2025'), { dateOrder });

    expect(history.sessions?.[0].localDate).toBe(expectedDate);
  });

  it('takes the order from another date in the file', () => {
    const history = parseLines(createDateLines('6/7/2025', '20/7/2025'));

    expect(history.sessions?.[0].localDate).toBe('2025-07-06');
  });

  it('asks for a missing year', () => {
    const history = parseLines(createDateLines('Jun 14'));

    expect(history.questions).toEqual([{ kind: 'year', cellText: 'Jun 14' }]);
  });

  it.each(['Jun 14', '6/14', '14.6.'])(
    'gives %s the answered year',
    dateCell => {
      const history = parseLines(createDateLines(dateCell), { year: 2023 });

      expect(history.sessions?.[0].localDate).toBe('2023-06-14');
    },
  );

  it('warns when dates without a year pass New Year', () => {
    const history = parseLines(createDateLines('Dec 19', 'Jan 9'), {
      year: 2023,
    });

    expect(describeWarnings(history)).toEqual([
      expect.stringContaining('3: “Jan 9” is read as 2023'),
    ]);
  });

  it.each(['2025-02-30', '13/13/2025', 'last week'])(
    'leaves out %s',
    dateCell => {
      const history = parseLines(createDateLines(dateCell));

      expect(describeWarnings(history)).toEqual([
        `2: “${dateCell}” is not a date, so its results are left out.`,
      ]);
    },
  );

  it('refuses a date after today', () => {
    const history = parseLines(createDateLines('2025-06-14', '2025-06-15'), {
      today: '2025-06-14',
    });

    expect(history.sessions).toMatchObject([{ localDate: '2025-06-14' }]);
    expect(describeWarnings(history)).toEqual([
      '3: June 15, 2025 is in the future, so its session is left out.',
    ]);
  });
});

import { describe, expect, it } from 'vitest';
import { describeWarnings, parseLines } from './parse-lines.js';

const COUNT_LINES = ['Date,Player,Buy-ins,Cash-out', '2025-06-14,Ana,2,35'];

describe('the buy-in columns of a list', () => {
  it.each([
    ['Buy-ins', '2', 4000],
    ['Buy-ins', '20', 2000],
    ['Buy-in,Buy-ins', '10,3', 3000],
    ['Buy-in,# of buy-ins', '10,6', 6000],
    ['Buy-ins,Total in', '2,30', 3000],
    ['Buy-in,Rebuys,Add-on', '20,2,10', 7000],
  ])('reads %s of %s as %d', (headers, cells, expectedTotal) => {
    const lines = [`Date,Player,${headers},Out`, `2025-06-14,Ana,${cells},0`];

    const history = parseLines(lines, { leagueBuyIn: 2000 });

    expect(history.sessions?.[0].results[0].buyInTotal).toBe(expectedTotal);
  });

  it('says that it reads a column as counts', () => {
    const history = parseLines(COUNT_LINES, { leagueBuyIn: 2500 });

    expect(describeWarnings(history)).toEqual([
      expect.stringContaining('number of buy-ins, each of $25'),
    ]);
  });

  it('reads the column as amounts once it is assigned that role', () => {
    const history = parseLines(COUNT_LINES, {
      columnRoles: ['date', 'player', 'buyIn', 'cashOut'],
    });

    expect(history.sessions?.[0].results[0].buyInTotal).toBe(200);
  });

  it.each([
    ['Buy-in,Rebuys,Out', '6000000,1,0'],
    ['In,Out,In,Out', '1,6000000,1,6000000'],
  ])(
    'leaves out a row whose %s of %s total over 10,000,000',
    (headers, cells) => {
      const history = parseLines([
        `Date,Player,${headers}`,
        `2025-06-14,Ana,${cells}`,
      ]);

      expect(describeWarnings(history)).toEqual([
        '2: This row’s total is too large, so its session is left out.',
      ]);
    },
  );

  it('adds up two pairs of In and Out', () => {
    const history = parseLines([
      'Date,Player,In,Out,In,Out',
      '2025-06-14,Ana,20,50,20,10',
    ]);

    expect(history.sessions?.[0].results[0].net).toBe(2000);
  });
});

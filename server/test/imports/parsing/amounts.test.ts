import { describe, expect, it } from 'vitest';
import {
  describeSessions,
  describeWarnings,
  parseLines,
} from './parse-lines.js';

function createNetLines(...netCells: string[]): string[] {
  return [
    'Date;Player;Net',
    ...netCells.map(
      (netCell, index) => `2025-06-14;Player ${index};${netCell}`,
    ),
  ];
}

describe('amounts', () => {
  it.each([
    ['12.5', 1250],
    ['12,50', 1250],
    ['+$12.50', 1250],
    ['12.50 USD', 1250],
    ['１２．５', 1250],
    ['1.25E+01', 1250],
    ['12.499999999999998', 1250],
    ['$1,234.50', 123450],
    ['1.234,50', 123450],
    ['1\u00A0234,50', 123450],
    ['1,234', 123400],
    ['-$12.50', -1250],
    ['$-12.50', -1250],
    ['\u221212.50', -1250],
    ['12.50-', -1250],
    ['($12.50)', -1250],
    ['$ (12.50)', -1250],
    ['$ -', 0],
    ['-1.42E-14', 0],
  ])('reads %s as %i without a warning', (netCell, expectedNet) => {
    const history = parseLines(createNetLines(netCell));

    expect(history.sessions?.[0].results[0].net).toBe(expectedNet);
    expect(describeWarnings(history)).toEqual([]);
  });

  it.each([
    ['1.250', '12,50', 125000],
    ['1.250', '500', 125000],
    ['1.250', '12.50', 125],
    ['1,250', '12,50', 125],
  ])('reads %s beside %s as %i', (netCell, otherCell, expectedNet) => {
    const history = parseLines(createNetLines(netCell, otherCell));

    expect(history.sessions?.[0].results[0].net).toBe(expectedNet);
  });

  it.each([
    ['JPY', 0, '¥1,500', 1500],
    ['KWD', 3, '1.505', 1505],
  ])('uses the exponent of %s', (code, exponent, netCell, expectedNet) => {
    const history = parseLines(createNetLines(netCell), {
      currency: { code, exponent },
    });

    expect(history.sessions?.[0].results[0].net).toBe(expectedNet);
  });

  it('says when it rounds an amount', () => {
    const history = parseLines(createNetLines('33.3333'));

    expect(describeWarnings(history)).toEqual([
      '2: “33.3333” is rounded to $33.33.',
    ]);
  });

  it.each([
    ['#DIV/0!', 'is not an amount in USD'],
    ['about 20', 'is not an amount in USD'],
    ['20+20', 'is not an amount in USD'],
    ['20-40', 'is not an amount in USD'],
    ['€20', 'is not an amount in USD'],
    ['1.234', 'could mean thousands or decimals'],
    ['10000001', 'is too large'],
  ])('names the row of %s, which %s', (netCell, reason) => {
    const history = parseLines(createNetLines('5', netCell));

    expect(describeWarnings(history)).toEqual([
      `3: “${netCell}” ${reason}, so its session is left out.`,
    ]);
  });

  it('leaves out the whole session of an unreadable amount, and no other', () => {
    const lines = [...createNetLines('5', '?'), '2025-06-21;Ana;0'];

    const history = parseLines(lines);

    expect(describeSessions(history)).toEqual(['2025-06-21 Ana 0']);
  });

  it('leaves out a session in another currency', () => {
    const lines = ['Date,Player,Net,Currency', '2025-06-14,Ana,0,EUR'];

    const history = parseLines(lines);

    expect(history.sessions).toEqual([]);
    expect(describeWarnings(history)).toEqual([
      expect.stringContaining('2: The league plays in USD, not “EUR”'),
    ]);
  });
});

import { describe, expect, it } from 'vitest';
import { describeSessions, parseLines } from './parse-lines.js';

describe('a column per date', () => {
  it('reads an empty cell as an absence and 0 as even', () => {
    const lines = ['Name,2025-06-14,2025-06-21', 'Ana,5,', 'Ben,-5,0'];

    const history = parseLines(lines);

    expect(describeSessions(history)).toEqual([
      '2025-06-14 Ana 500, Ben -500',
      '2025-06-21 Ben 0',
    ]);
  });

  it('skips summary columns, totals and unnamed rows', () => {
    const lines = [
      'Rank,,Total,2025-06-14',
      '1,Ana,99,5',
      '2,Ben,99,-5',
      ',Total,0,0',
      ',,0,0',
    ];

    const history = parseLines(lines);

    expect(describeSessions(history)).toEqual(['2025-06-14 Ana 500, Ben -500']);
  });

  it('reads two columns of one date as two sessions', () => {
    const lines = ['Name,6/14/2025,6/14/2025', 'Ana,5,7', 'Ben,-5,-7'];

    const history = parseLines(lines);

    expect(history.sessions).toHaveLength(2);
  });
});

describe('a column per player', () => {
  const LINES = [
    'Date,Description,Category,Cost,Ana,Ben,Cy',
    '2025-06-14,Early,General,5,5,-4,-1',
    '2025-06-14,Late,General,7,-7,7,',
  ];
  const EXPECTED_SESSIONS = [
    '2025-06-14 Ana 500, Ben -400, Cy -100',
    '2025-06-14 Ana -700, Ben 700',
  ];

  it('reads each row as a session', () => {
    const history = parseLines(LINES);

    expect(describeSessions(history)).toEqual(EXPECTED_SESSIONS);
  });

  it.each([
    ['a labelled total', '2025-06-30,Total balance,,,9,-9,0'],
    ['a last row that sums the others', '2025-06-30,,,,-2,3,-1'],
    ['a payment', '2025-06-30,Ana paid Ben,Payment,2,2,-2,0'],
  ])('skips %s', (_, line) => {
    const history = parseLines([...LINES, line]);

    expect(describeSessions(history)).toEqual(EXPECTED_SESSIONS);
  });
});

import { describe, expect, it } from 'vitest';
import {
  describeSessions,
  describeWarnings,
  parseLines,
} from './parse-lines.js';

const MERGED_HEADERS = ['Player,2025-06-14,,2025-06-21,', ',In,Out,In,Out'];
const ROWS = ['Ana,20,35,40,0', 'Ben,20,5,20,60'];
const EXPECTED_SESSIONS = [
  '2025-06-14 Ana 1500, Ben -1500',
  '2025-06-21 Ana -4000, Ben 4000',
];

describe('several columns under each date', () => {
  it.each([
    { headers: MERGED_HEADERS },
    {
      headers: [
        ',2025-06-14,,2025-06-21,',
        'Name,Buy-in,Cash-out,Buy in,Cash out',
      ],
    },
    {
      headers: [
        ',2025-06-14,2025-06-14,2025-06-21,2025-06-21',
        ',In,Out,In,Out',
      ],
    },
    { headers: ['Name,6/14/25 In,6/14/25 Out,6/21/25 In,6/21/25 Out'] },
  ])('reads the headers $headers', ({ headers }) => {
    const history = parseLines([...headers, ...ROWS]);

    expect(describeSessions(history)).toEqual(EXPECTED_SESSIONS);
  });

  it.each([
    ['Total', 'In,Out'],
    ['', 'Total in,Net'],
  ])(
    'skips final columns labelled "%s" with the headers %s',
    (label, headers) => {
      const history = parseLines([
        `${MERGED_HEADERS[0]},${label}`,
        `${MERGED_HEADERS[1]},${headers}`,
        ...ROWS.map(row => `${row},99,77`),
      ]);

      expect(describeSessions(history)).toEqual(EXPECTED_SESSIONS);
    },
  );

  it('reads a column that only one date has', () => {
    const history = parseLines([
      MERGED_HEADERS[0],
      ',In,Out,In,Rebuys,Out',
      'Ana,20,20,20,2,0',
    ]);

    expect(describeSessions(history)).toEqual([
      '2025-06-14 Ana 0',
      '2025-06-21 Ana -6000',
    ]);
  });

  it('reads empty cells as an absence', () => {
    const history = parseLines([
      ...MERGED_HEADERS,
      'Ana,20,20,,',
      'Ben,,,20,20',
    ]);

    expect(describeSessions(history)).toEqual([
      '2025-06-14 Ana 0',
      '2025-06-21 Ben 0',
    ]);
  });

  it('keeps two games of one date apart', () => {
    const history = parseLines([
      'Player,2025-06-14,,2025-06-14,',
      MERGED_HEADERS[1],
      ...ROWS,
    ]);

    expect(history.sessions).toHaveLength(2);
  });

  it('reports a total row once', () => {
    const history = parseLines([
      ...MERGED_HEADERS,
      ...ROWS,
      'Total,40,40,60,60',
    ]);

    expect(describeWarnings(history)).toEqual([
      '5: This row is a total, so it is skipped.',
    ]);
  });

  it('does not apply to a list with a date in its title', () => {
    const history = parseLines([
      'Updated,,2025-07-01',
      'Date,Player,Net',
      '2025-06-14,Ana,0',
    ]);

    expect(describeSessions(history)).toEqual(['2025-06-14 Ana 0']);
  });
});

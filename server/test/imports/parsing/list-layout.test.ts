import { describe, expect, it } from 'vitest';
import {
  describeSessions,
  describeWarnings,
  parseLines,
} from './parse-lines.js';

function createRowLines(headers: string, cells: string): string[] {
  return [`Date,Player,${headers}`, `2025-06-14,Ana,${cells}`];
}

describe('a row per player per night', () => {
  it.each([
    [
      'Buy-in,Cash-out',
      '20,35',
      { net: 1500, buyInTotal: 2000, cashOut: 3500 },
    ],
    ['Buy-in,Rebuys,Total in,Out', '20,20,40,35', { buyInTotal: 4000 }],
    ['Buy-in,Final stack,Cash-out', '20,3500,35', { cashOut: 3500 }],
    ['Result,Buy-in,Prize', '1,20,35', { net: 1500 }],
    ['Buy-in,Cash-out', '-20,35', { net: 1500, buyInTotal: 2000 }],
    ['Buy-in,Rebuys,Cash-out', '20,40,35', { net: -2500, buyInTotal: 6000 }],
    ['Buy-in,Rebuys,Cash-out', '20,2,35', { net: -2500, buyInTotal: 6000 }],
    [
      '+/-',
      '15',
      { net: 1500, buyInTotal: null, cashOut: null, hoursTenths: null },
    ],
  ])('reads %s of %s', (headers, cells, expectedResult) => {
    const history = parseLines(createRowLines(headers, cells));

    expect(history.sessions?.[0].results).toMatchObject([expectedResult]);
  });

  it.each(['4.5', '"4,5 h"', '4:30', '4h 30m', '270 min'])(
    'reads %s as 4.5 hours',
    hoursCell => {
      const history = parseLines(createRowLines('Net,Hours', `0,${hoursCell}`));

      expect(history.sessions?.[0].results[0].hoursTenths).toBe(45);
    },
  );

  it.each([
    ['Net,Hours', '0,late', { hoursTenths: null }, 'not a number of hours'],
    ['In,Out', '20,', { net: -2000, cashOut: 0 }, 'cash-out is empty'],
    [
      'In,Out,Net',
      '20,35,-5',
      { net: -500, buyInTotal: null },
      'Only the net is kept',
    ],
  ])(
    'says how it reads %s of %s',
    (headers, cells, expectedResult, expectedWarning) => {
      const history = parseLines(createRowLines(headers, cells));

      expect(history.sessions?.[0].results).toMatchObject([expectedResult]);
      expect(describeWarnings(history)).toEqual([
        expect.stringContaining(expectedWarning),
      ]);
    },
  );

  it('leaves out a session with a cash-out but no buy-in', () => {
    const history = parseLines(createRowLines('In,Out', ',35'));

    expect(history.warningLog.listWarnings()).toMatchObject([
      { rowNumber: 2, isLeftOut: true },
    ]);
  });

  it('reads a row without amounts as an absence', () => {
    const history = parseLines([
      ...createRowLines('Net', '0'),
      '2025-06-14,Ben,',
    ]);

    expect(describeSessions(history)).toEqual(['2025-06-14 Ana 0']);
  });

  it('skips a total', () => {
    const history = parseLines([
      ...createRowLines('Net', '0'),
      '2025-06-14,Total,0',
    ]);

    expect(describeSessions(history)).toEqual(['2025-06-14 Ana 0']);
  });

  it('fills a merged date cell down', () => {
    const history = parseLines([...createRowLines('Net', '5'), ',Ben,-5']);

    expect(describeSessions(history)).toEqual(['2025-06-14 Ana 500, Ben -500']);
  });

  it('does not fill a date across an empty row', () => {
    const history = parseLines([...createRowLines('Net', '0'), '', ',Ana,120']);

    expect(describeWarnings(history)).toEqual([
      '4: This row has no date, so it is left out.',
    ]);
  });

  it('separates the games of one date by the game column', () => {
    const lines = [
      'Date,Game,Player,Net',
      '2025-06-14,1,Ana,5',
      '2025-06-14,2,Ana,7',
      '2025-06-14,1,Ben,-4',
    ];

    const history = parseLines(lines);

    expect(describeSessions(history)).toEqual([
      '2025-06-14 Ana 500, Ben -400',
      '2025-06-14 Ana 700',
    ]);
  });

  it('starts another game where a balanced night repeats a player', () => {
    const lines = [
      ...createRowLines('Net', '5'),
      ',Ben,-5',
      ',Cy,7',
      ',Ana,-7',
    ];

    const history = parseLines(lines);

    expect(describeSessions(history)).toEqual([
      '2025-06-14 Ana 500, Ben -500',
      '2025-06-14 Cy 700, Ana -700',
    ]);
  });

  it('warns about a player with two rows in one game', () => {
    const lines = [...createRowLines('Net', '-5'), ',ana,15', ',Ben,-10'];

    const history = parseLines(lines);

    expect(describeWarnings(history)).toEqual([
      expect.stringContaining('3: ana has another row that night'),
    ]);
  });
});

import { MAX_IMPORT_BYTE_COUNT } from '@homefelt/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ApiException } from '../../../src/common/api.exception.js';
import {
  describeSessions,
  describeWarnings,
  parseLines,
} from './parse-lines.js';

const LINES = ['Date,Player,Net', '2025-06-14,Ana,10', '2025-06-14,Ben,-10'];
const TEXT = LINES.join('\n');
const EXPECTED_SESSIONS = ['2025-06-14 Ana 1000, Ben -1000'];

describe('table', () => {
  it.each([
    ['semicolons', TEXT.replaceAll(',', ';')],
    ['tabs', TEXT.replaceAll(',', '\t')],
    ['a space after each comma', TEXT.replaceAll(',', ', ')],
    ['quotes around every cell', TEXT.replace(/[^,\n]+/g, '"$&"')],
    ['CRLF line endings', LINES.join('\r\n')],
    ['CR line endings', LINES.join('\r')],
    ['a byte-order mark', `\uFEFF${TEXT}`],
    ['empty rows', LINES.join('\n,,\n\n')],
    ['a title', `Friday poker\n\n${TEXT}`],
    ['details above the header', `Date,2025-07-01\nBuy-in,20\n${TEXT}`],
    ['a footnote', `${TEXT}\nKept by Ana`],
    ['a repeated header', `${TEXT}\n${LINES[0]}`],
    ['headers in capitals', TEXT.replace(LINES[0], 'DATE,PLAYER,NET ($)')],
  ])('reads a file with %s', (_, text) => {
    const history = parseLines([text]);

    expect(describeSessions(history)).toEqual(EXPECTED_SESSIONS);
    expect(describeWarnings(history)).toEqual([]);
  });

  it('keeps the empty cells of pasted rows in their columns', () => {
    const lines = ['\tAna\tBen\tCy', 'Jun 14, 2025\t\t$1,200.00\t-$1,200.00'];

    const history = parseLines(lines);

    expect(describeSessions(history)).toEqual([
      '2025-06-14 Ben 120000, Cy -120000',
    ]);
  });

  it('numbers rows as a spreadsheet does', () => {
    const lines = ['Title', '', ...LINES, '', '2025-06-14,,5'];

    const history = parseLines(lines);

    expect(describeWarnings(history)).toEqual([
      '7: This row names no player, so it is skipped.',
    ]);
  });

  it.each([
    ['an empty file', '', 'No table was found'],
    ['prose', 'See you on Friday', 'No table was found'],
    ['a header alone', LINES[0], 'no rows under the header'],
    ['a workbook', 'PK\u0003\u0004\u0014', 'That is a workbook'],
    ['a PDF', '%PDF-1.7', 'not a CSV file'],
    ['JSON', '[{"player":"Ana","net":10}]', 'not a CSV file'],
    ['binary data', '\uFFFDPNG\0\0\0', 'not a CSV file'],
    ['a hand log', 'entry,at,order\nAna folds,2025-06-14,1', 'hand log'],
    [
      'an unclosed quote',
      `${TEXT}\n2025-06-14,"Cy,0`,
      'Row 4 has a quotation mark',
    ],
    ['over 5 MB', 'x'.repeat(MAX_IMPORT_BYTE_COUNT + 1), 'over 5 MB'],
  ])('refuses %s and says why', (_, text, expectedMessage) => {
    expect(() => parseLines([text])).toThrow(expectedMessage);
  });

  it('refuses more than 50,000 results', () => {
    const names = Array.from({ length: 200 }, (_, index) => `P${index}`);
    const row = `2025-06-14${',5,-5'.repeat(100)}`;
    const lines = [`Date,${names.join(',')}`, ...Array<string>(251).fill(row)];

    expect(() => parseLines(lines)).toThrow('over 50,000 results');
  });

  it('throws nothing but an ApiException for arbitrary cells', () => {
    const cell = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(
        'Date',
        'Player',
        'Net',
        'In',
        'Out',
        '',
        '-5',
        '1e999',
        '0/0/00',
        '6/14/2025',
      ),
    );
    const line = fc.array(cell).map(cells => cells.join(','));

    fc.assert(
      fc.property(fc.array(line), lines => {
        try {
          return parseLines(lines).columns.length > 0;
        } catch (error) {
          return error instanceof ApiException;
        }
      }),
      { seed: 1 },
    );
  });
});

describe('columns', () => {
  const UNKNOWN_HEADER_LINES = [
    'Quando,Chi,Entrata,Uscita',
    '2025-06-14,Ana,20,30',
    '2025-06-14,Ben,20,10',
  ];

  it('reads no sessions while a needed column is not recognized', () => {
    const history = parseLines(UNKNOWN_HEADER_LINES);

    expect(history.sessions).toBeNull();
    expect(history.columns[1]).toEqual({
      header: 'Chi',
      sampleCells: ['Ana', 'Ben'],
      role: 'ignored',
    });
  });

  it.each([
    ['unknown headers', UNKNOWN_HEADER_LINES],
    ['no header', UNKNOWN_HEADER_LINES.slice(1)],
  ])('reads a file with %s once its columns are assigned', (_, lines) => {
    const history = parseLines(lines, {
      columnRoles: ['date', 'player', 'buyIn', 'cashOut'],
    });

    expect(describeSessions(history)).toEqual(EXPECTED_SESSIONS);
  });

  it('warns about a column of numbers that it does not use', () => {
    const lines = ['Date,Player,Net,Bounty', '2025-06-14,Ana,0,5'];

    const history = parseLines(lines);

    expect(describeWarnings(history)).toEqual([
      expect.stringContaining('1: Column “Bounty” has numbers'),
    ]);
  });
});

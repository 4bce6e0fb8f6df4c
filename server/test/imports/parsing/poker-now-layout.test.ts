import { describe, expect, it } from 'vitest';
import {
  describeSessions,
  describeWarnings,
  parseLines,
} from './parse-lines.js';

const HEADER =
  'player_nickname,player_id,session_start_at,session_end_at,buy_in,buy_out,stack,net';
const ANA_ROW =
  'Ana,a1,2025-06-15T01:00:00.000Z,2025-06-15T02:30:00.000Z,1000,400,0,-600';
const BEN_ROW = 'Ben,b2,,,1000,,1600,600';
const LINES = [HEADER, ANA_ROW, BEN_ROW];

describe('a Poker Now ledger', () => {
  it('asks whether amounts are cents', () => {
    const history = parseLines(LINES);

    expect(history.questions).toEqual([
      {
        kind: 'amountUnit',
        cellText: '1000',
        readings: { cents: '$10', wholeUnits: '$1,000' },
      },
    ]);
  });

  it('asks nothing in a currency without decimals', () => {
    const history = parseLines(LINES, {
      currency: { code: 'JPY', exponent: 0 },
    });

    expect(history.questions).toEqual([]);
  });

  it.each([
    ['cents', '2025-06-14 Ana -600, Ben 600'],
    ['wholeUnits', '2025-06-14 Ana -60000, Ben 60000'],
  ] as const)(
    'reads %s as one session on the local date',
    (amountUnit, expectedSession) => {
      const history = parseLines(LINES, { amountUnit });

      expect(describeSessions(history)).toEqual([expectedSession]);
    },
  );

  it('has hours only for a row with both timestamps', () => {
    const history = parseLines(LINES, { amountUnit: 'cents' });

    expect(history.sessions?.[0].results).toMatchObject([
      { hoursTenths: 15 },
      { hoursTenths: null },
    ]);
  });

  it('selects columns by name', () => {
    const lines = [`nit_escrow,${HEADER}`, `0,${ANA_ROW}`];

    const history = parseLines(lines, { amountUnit: 'cents' });

    expect(describeSessions(history)).toEqual(['2025-06-14 Ana -600']);
  });

  it('warns about a net that contradicts the other amounts', () => {
    const lines = [HEADER, ANA_ROW.replace('-600', '-100')];

    const history = parseLines(lines, { amountUnit: 'cents' });

    expect(describeWarnings(history)).toEqual([
      '2: The net says −$1, but the other amounts give −$6, which is used.',
    ]);
  });

  it('reads each of several pasted ledgers as a session', () => {
    const lines = [...LINES, HEADER, ANA_ROW.replaceAll('06-15', '06-22')];

    const history = parseLines(lines, { amountUnit: 'cents' });

    expect(history.sessions).toMatchObject([
      { localDate: '2025-06-14' },
      { localDate: '2025-06-21' },
    ]);
  });

  it('leaves out a ledger without any start time', () => {
    const history = parseLines([HEADER, BEN_ROW], { amountUnit: 'cents' });

    expect(describeWarnings(history)).toEqual([
      expect.stringContaining('No row has a start time'),
    ]);
  });

  it('names a missing column', () => {
    const lines = [HEADER.replace('buy_out', 'other'), ANA_ROW];

    expect(() => parseLines(lines)).toThrow('no buy_out column');
  });
});

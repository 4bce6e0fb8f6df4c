import type { ImportColumnRole } from '@homefelt/domain';

const SUMMARY_LABELS =
  'total totals grandtotal subtotal totalbalance balance sum check checksum diff difference pot average avg summe gesamt';

/** Space-separated headers in the form that `normalizeLabel` returns. */
const HEADERS_BY_ROLE: [ImportColumnRole, string][] = [
  ['date', 'date gamedate sessiondate dateplayed playedon datum fecha'],
  [
    'player',
    'player playername name nickname member who spieler jugador nombre joueur nom',
  ],
  [
    'net',
    'net netprofit netresult netwinnings profit profitloss pl pnl winloss wonlost gainloss result +- ergebnis gewinn',
  ],
  [
    'buyIn',
    'buyin buyins totalbuyin totalbuyins buyintotal buyinamount boughtin in totalin moneyin invested rebuyamount addon addons einsatz',
  ],
  ['buyInCount', 'buyincount numberofbuyins noofbuyins ofbuyins bullets'],
  ['rebuyCount', 'rebuy rebuys rebuycount'],
  [
    'cashOut',
    'cashout cashouts cashedout totalcashout cashoutamount buyout out totalout moneyout payout prize finalstack auszahlung',
  ],
  ['hours', 'hours hoursplayed hrs duration stunden'],
  [
    'game',
    'game gameid gameno gamenumber session sessionid sessionnumber table spiel',
  ],
  ['currency', 'currency währung'],
  [
    'ignored',
    `${SUMMARY_LABELS} games gamesplayed players sessions rank wins year month week cost rake stakes category description location host note notes comment comments`,
  ],
];

const ROLES_BY_HEADER = new Map(
  HEADERS_BY_ROLE.flatMap(([role, headers]) =>
    headers.split(' ').map(header => [header, role] as const),
  ),
);
const SUMMARY_LABEL_SET = new Set(SUMMARY_LABELS.split(' '));

/** "Buy-in ($)" and "buy_in" both become "buyin", and "+/-" becomes "+-". */
export function normalizeLabel(label: string): string {
  return label
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\([^()]*\)/g, '')
    .replace(/[^\p{L}\p{N}+-]/gu, '')
    .replace(/(?<!\+)-/g, '');
}

export function findHeaderRole(header: string): ImportColumnRole | undefined {
  return ROLES_BY_HEADER.get(normalizeLabel(header));
}

export function isSummaryLabel(cellText: string): boolean {
  return SUMMARY_LABEL_SET.has(normalizeLabel(cellText));
}

import type {
  ImportColumn,
  ImportColumnRole,
  ImportPlayer,
} from '../../store/api/generated/imports';

export const COLUMN_ROLES: Record<
  ImportColumnRole,
  { label: string; hint: string }
> = {
  date: { label: 'Date', hint: 'The night of the game' },
  player: { label: 'Player', hint: 'A name in each row' },
  net: { label: 'Net', hint: 'Won or lost that night' },
  buyIn: { label: 'Buy-in', hint: 'Money in. Several columns add up' },
  buyInCount: { label: 'Buy-in count', hint: 'How many times they bought in' },
  rebuyCount: { label: 'Rebuy count', hint: 'How many times they rebought' },
  cashOut: { label: 'Cash-out', hint: 'Money out. Several columns add up' },
  hours: { label: 'Hours', hint: 'Time at the table' },
  game: { label: 'Game', hint: 'Separates games on one date' },
  currency: { label: 'Currency', hint: 'Must be the league’s currency' },
  playerNet: {
    label: 'One player’s results',
    hint: 'Their name is the heading',
  },
  dateNet: { label: 'One night’s results', hint: 'Its date is the heading' },
  ignored: { label: 'Not used', hint: 'Leave this column out' },
};

export function getSourceName(fileName: string | null): string {
  return fileName ?? 'Pasted cells';
}

export function getColumnName(
  column: ImportColumn,
  columnIndex: number,
): string {
  return column.header || `Column ${columnIndex + 1}`;
}

/** `player`'s name as the file spells it, before any shortening or match. */
export function getSourcePlayerName(player: ImportPlayer): string {
  const names = player.filePlayers.flatMap(filePlayer => filePlayer.names);
  return names.includes(player.name) ? player.name : names[0];
}

/** The names that the file has for `player`, other than the one that is shown. */
export function listAliases(player: ImportPlayer): string[] {
  const names = new Set(
    player.filePlayers.flatMap(filePlayer => filePlayer.names),
  );
  return [...names].filter(
    name => name.toLowerCase() !== player.name.toLowerCase(),
  );
}

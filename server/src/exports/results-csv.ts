import { stringify } from 'csv-stringify/sync';
import type { EntityManager } from 'typeorm';
import { formatNameCell } from '../imports/parsing/cells/name-cell.js';
import { listRoster } from '../imports/planning/roster.js';
import { listExportLines } from './export-lines.js';
import type { ResultsExport } from './export.schemas.js';

/** Without it, Excel reads UTF-8 as the local code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const HEADER_LINE = 'Date,Game,Player,Buy-in,Cash-out,Net,Hours,Currency\r\n';
const MEMBERSHIP_ID_CELL = /^[0-9a-f-]{36}/gm;

function formatCsvName(displayName: string): string {
  return stringify([[formatNameCell(displayName)]], { eof: false });
}

/** `manager` must read one snapshot, so that the roster has the player of every result. */
export async function createResultsCsv(
  manager: EntityManager,
  leagueId: string,
): Promise<Omit<ResultsExport, 'fileName'>> {
  const roster = await listRoster(manager, leagueId);
  const namesByMembershipId = Object.fromEntries(
    roster.map(player => [
      player.membershipId,
      formatCsvName(player.displayName),
    ]),
  );

  const sessions = await listExportLines(manager, leagueId);
  const lines = sessions.map(({ localDate, text }, index) => {
    // The game number keeps two games of one date apart.
    const gameCells = `${localDate},${index + 1},`;
    return text.replace(
      MEMBERSHIP_ID_CELL,
      membershipId => gameCells + namesByMembershipId[membershipId],
    );
  });
  return {
    sessionCount: sessions.length,
    csv: BYTE_ORDER_MARK + HEADER_LINE + lines.join(''),
  };
}

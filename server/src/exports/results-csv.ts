import { convertToWholeUnits } from '@homefelt/domain';
import { stringify } from 'csv-stringify/sync';
import type { EntityManager } from 'typeorm';
import { formatNameCell } from '../imports/parsing/cells/name-cell.js';
import { listRoster } from '../imports/planning/roster.js';
import { toCurrency } from '../leagues/currency.schemas.js';
import type { League } from '../leagues/league.entity.js';
import type { ResultsExport } from './export.schemas.js';

/** Without it, Excel reads UTF-8 as the local code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const HEADER_LINE = 'Date,Game,Player,Buy-in,Cash-out,Net,Hours,Currency\r\n';

// PostgreSQL writes the lines, because parsing and formatting each cell here would dominate the request.
// The game number keeps two games of one date apart. `concat` writes a null as an empty cell.
const SELECT_LINES_BY_SESSION = `
  SELECT (
    SELECT string_agg(
      concat(game.cells, ($3::text[])[array_position($2::uuid[], "membershipId")], ',',
        "buyInTotal" * $4::numeric, ',', "cashOut" * $4, ',', net * $4, ',',
        trim_scale("hoursTenths" * 0.1), ',' || $5 || E'\\r\\n'),
      '' ORDER BY net DESC, "membershipId")
    FROM result
    WHERE "sessionId" = game.id
  ) AS lines
  FROM (
    SELECT id, "startedAt",
      concat("localDate", ',', row_number() OVER (ORDER BY "startedAt", id), ',') AS cells
    FROM session
    WHERE "leagueId" = $1 AND status = 'locked'
  ) AS game
  ORDER BY game."startedAt", game.id`;

function formatCsvName(displayName: string): string {
  return stringify([[formatNameCell(displayName)]], { eof: false });
}

/** `manager` must read one snapshot, so that the roster has the player of every result. */
export async function createResultsCsv(
  manager: EntityManager,
  league: League,
): Promise<Omit<ResultsExport, 'fileName'>> {
  const currency = toCurrency(league);
  const roster = await listRoster(manager, league.id);
  const sessions = await manager.query<{ lines: string }[]>(
    SELECT_LINES_BY_SESSION,
    [
      league.id,
      roster.map(player => player.membershipId),
      roster.map(player => formatCsvName(player.displayName)),
      // One minor unit, such as 0.01. A product with it has the currency's decimals.
      convertToWholeUnits(1, currency),
      currency.code,
    ],
  );
  const lines = sessions.map(session => session.lines).join('');
  return {
    sessionCount: sessions.length,
    csv: BYTE_ORDER_MARK + HEADER_LINE + lines,
  };
}

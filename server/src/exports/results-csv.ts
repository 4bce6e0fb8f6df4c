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
const SELECT_LINES = `
  WITH game AS (
    SELECT id, row_number() OVER by_start AS number,
      concat("localDate", ',', row_number() OVER by_start, ',') AS cells
    FROM session
    WHERE "leagueId" = $1 AND status = 'locked'
    WINDOW by_start AS (ORDER BY "startedAt", id)
  )
  SELECT coalesce(max(game.number), 0)::integer AS "sessionCount",
    coalesce(string_agg(
      concat(game.cells, player."nameCell", ',', result."buyInTotal" * $4::numeric, ',',
        result."cashOut" * $4, ',', result.net * $4, ',',
        trim_scale(result."hoursTenths" * 0.1), ',', $5::text, E'\\r\\n'),
      '' ORDER BY game.number, result.net DESC, result."membershipId"
    ), '') AS lines
  FROM game
  JOIN result ON result."sessionId" = game.id
  JOIN unnest($2::uuid[], $3::text[]) AS player ("membershipId", "nameCell") USING ("membershipId")`;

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
  const [{ sessionCount, lines }] = await manager.query<
    { sessionCount: number; lines: string }[]
  >(SELECT_LINES, [
    league.id,
    roster.map(player => player.membershipId),
    roster.map(player => formatCsvName(player.displayName)),
    // One minor unit, such as 0.01. A product with it has the currency's decimals.
    convertToWholeUnits(1, currency),
    currency.code,
  ]);
  return { sessionCount, csv: BYTE_ORDER_MARK + HEADER_LINE + lines };
}

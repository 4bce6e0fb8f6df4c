import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { listRoster } from '../imports/planning/roster.js';
import { toCurrency } from '../leagues/currency.schemas.js';
import { LeagueAccessService } from '../leagues/league-access.service.js';
import { getLocalDate } from '../leagues/league-time.js';
import type { ResultsExport } from './export.schemas.js';
import {
  createExportFileName,
  type ExportedResult,
  formatResultsCsv,
} from './results-csv.js';

/** Raw rows, because building an entity for each of thousands of results dominates the request. */
function listResults(
  manager: EntityManager,
  leagueId: string,
): Promise<ExportedResult[]> {
  return manager.query<ExportedResult[]>(
    `SELECT to_char(session."localDate", 'YYYY-MM-DD') AS "localDate",
            dense_rank() OVER (ORDER BY session."startedAt", session.id)::int AS "gameNumber",
            result."membershipId", result."buyInTotal", result."cashOut", result.net,
            result."hoursTenths"
     FROM session
     JOIN result ON result."sessionId" = session.id
     WHERE session."leagueId" = $1
     ORDER BY "gameNumber", result.net DESC, result."membershipId"`,
    [leagueId],
  );
}

@Injectable()
export class ExportsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly leagueAccess: LeagueAccessService,
  ) {}

  exportResults(userId: string, leagueId: string): Promise<ResultsExport> {
    // One snapshot, so that the roster has the player of every result.
    return this.dataSource.transaction('REPEATABLE READ', async manager => {
      const { league } = await this.leagueAccess.assertActiveMember(
        manager,
        userId,
        leagueId,
      );
      const roster = await listRoster(manager, leagueId);
      const results = await listResults(manager, leagueId);
      const today = getLocalDate(this.clock.now(), league.timeZone);
      return {
        fileName: createExportFileName(league.name, today),
        csv: formatResultsCsv(results, roster, toCurrency(league)),
        sessionCount: results.at(-1)?.gameNumber ?? 0,
      };
    });
  }
}

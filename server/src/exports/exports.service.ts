import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { LeagueAccessService } from '../leagues/league-access.service.js';
import { getLocalDate } from '../leagues/league-time.js';
import type { ResultsExport } from './export.schemas.js';
import { createResultsCsv } from './results-csv.js';

/** "Büro Runde" gives "Büro-Runde-results-2026-03-05.csv". */
function createExportFileName(leagueName: string, localDate: string): string {
  const words = leagueName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[...words, 'results', localDate].join('-')}.csv`;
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
      const today = getLocalDate(this.clock.now(), league.timeZone);
      return {
        fileName: createExportFileName(league.name, today),
        ...(await createResultsCsv(manager, leagueId)),
      };
    });
  }
}

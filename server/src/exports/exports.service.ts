import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { listRoster } from '../imports/planning/roster.js';
import { toCurrency } from '../leagues/currency.schemas.js';
import { LeagueAccessService } from '../leagues/league-access.service.js';
import { getLocalDate } from '../leagues/league-time.js';
import { Session } from '../sessions/session.entity.js';
import type { ResultsExport } from './export.schemas.js';
import { createExportFileName, formatResultsCsv } from './results-csv.js';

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
      const sessions = await manager.find(Session, {
        select: { id: true, localDate: true, results: true },
        where: { leagueId, status: 'locked' },
        relations: { results: true },
        order: {
          startedAt: 'ASC',
          id: 'ASC',
          results: { net: 'DESC', membershipId: 'ASC' },
        },
      });

      const namesById = new Map(
        roster.map(player => [player.membershipId, player.displayName]),
      );
      const results = sessions.flatMap((session, index) =>
        session.results.map(result => ({
          localDate: session.localDate,
          gameNumber: index + 1,
          playerName: namesById.get(result.membershipId) ?? result.membershipId,
          net: result.net,
          buyInTotal: result.buyInTotal,
          cashOut: result.cashOut,
          hoursTenths: result.hoursTenths,
        })),
      );
      const today = getLocalDate(this.clock.now(), league.timeZone);
      return {
        fileName: createExportFileName(league.name, today),
        csv: formatResultsCsv(results, toCurrency(league)),
        sessionCount: sessions.length,
      };
    });
  }
}

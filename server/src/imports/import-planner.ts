import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';
import type { EntityManager } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { MINUTE_MS } from '../clock/durations.js';
import { ApiException } from '../common/api.exception.js';
import { toCurrency } from '../leagues/currency.schemas.js';
import type { League } from '../leagues/league.entity.js';
import { Session } from '../sessions/session.entity.js';
import type { PreviewImportRequest } from './import.schemas.js';
import { ImportedSession } from './imported-session.entity.js';
import type { ImportPlan, PlanInput } from './planning/plan-import.js';
import type { PlanOutcome } from './planning/plan-import.worker.js';
import { listRoster } from './planning/roster.js';
import type { StoredSessionRow } from './planning/stored-sessions.js';

const WORKER_URL = new URL('planning/plan-import.worker.js', import.meta.url);
const WORKER_IDLE_TIMEOUT_MS = 10 * MINUTE_MS;

function listStoredSessions(
  manager: EntityManager,
  leagueId: string,
  localDates: string[],
): Promise<StoredSessionRow[]> {
  return manager
    .createQueryBuilder(Session, 'session')
    .innerJoin('session.results', 'result')
    .leftJoin(ImportedSession, 'imported', 'imported.sessionId = session.id')
    .select(`to_char(session.localDate, 'YYYY-MM-DD')`, 'localDate')
    .addSelect('imported.fileFingerprint', 'fileFingerprint')
    .addSelect(
      'json_object_agg(result.membershipId, result.net)',
      'netsByMembershipId',
    )
    .where('session.leagueId = :leagueId', { leagueId })
    .andWhere('session.localDate = ANY(:localDates)', { localDates })
    .groupBy('session.id')
    .addGroupBy('imported.sessionId')
    .getRawMany<StoredSessionRow>();
}

/** Plans in a worker thread, because a large file would block the event loop for seconds. */
@Injectable()
export class ImportPlanner implements OnApplicationShutdown {
  private readonly workerPool = new Piscina<PlanInput, PlanOutcome>({
    filename: WORKER_URL.href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });

  constructor(private readonly clock: Clock) {}

  async onApplicationShutdown(): Promise<void> {
    await this.workerPool.destroy();
  }

  async planImport(
    manager: EntityManager,
    league: League,
    { text, options }: PreviewImportRequest,
  ): Promise<ImportPlan> {
    const input = {
      text,
      options,
      currency: toCurrency(league),
      leagueBuyIn: league.buyIn,
      timeZone: league.timeZone,
      now: this.clock.now(),
      roster: await listRoster(manager, league.id),
    };
    // The first plan reveals the file's dates, so that the rest of the history is not read.
    const plan = await this.runWorker({ ...input, storedSessionRows: [] });
    const localDates =
      plan.changes?.newSessions.map(session => session.localDate) ?? [];
    const storedSessionRows = await listStoredSessions(
      manager,
      league.id,
      localDates,
    );
    return storedSessionRows.length === 0
      ? plan
      : this.runWorker({ ...input, storedSessionRows });
  }

  private async runWorker(input: PlanInput): Promise<ImportPlan> {
    const outcome = await this.workerPool.run(input);
    if (outcome.kind === 'refused') {
      throw new ApiException(outcome.status, outcome.code, outcome.message);
    }
    return outcome.plan;
  }
}

import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { BadgesService } from '../badges/badges.service.js';
import { Clock } from '../clock/clock.js';
import { LeagueEventsService } from '../leagues/league-events.service.js';
import type { League } from '../leagues/league.entity.js';
import { Membership } from '../memberships/membership.entity.js';
import { MembershipsService } from '../memberships/memberships.service.js';
import { refreshLifetimeTotals } from '../profiles/refresh-lifetime-totals.js';
import { SeasonsService } from '../seasons/seasons.service.js';
import { Result } from '../sessions/result.entity.js';
import { Session } from '../sessions/session.entity.js';
import { StandingsService } from '../standings/standings.service.js';
import { HistoryImport } from './history-import.entity.js';
import { ImportedSession } from './imported-session.entity.js';
import { insertSessions } from './insert-sessions.js';
import type { ImportChanges } from './planning/plan-import.js';

async function listImportedUserIds(
  manager: EntityManager,
  historyImportId: string,
): Promise<string[]> {
  const rows = await manager
    .createQueryBuilder(ImportedSession, 'imported')
    .innerJoin(Result, 'result', 'result.sessionId = imported.sessionId')
    .innerJoin(
      'result.membership',
      'membership',
      'membership.userId IS NOT NULL',
    )
    .select('membership.userId', 'userId')
    .distinct()
    .where({ historyImportId })
    .getRawMany<{ userId: string }>();
  return rows.map(row => row.userId);
}

/** Totalling a large file's results for all users at once would block the event loop. */
async function refreshTotalsPerUser(
  manager: EntityManager,
  userIds: string[],
): Promise<void> {
  // Sorted, because every writer locks users in the order of their ids.
  for (const userId of userIds.toSorted()) {
    await refreshLifetimeTotals(manager, [userId]);
  }
}

/** Writes and deletes imports for a caller that has checked access and holds `lockLeague`. */
@Injectable()
export class ImportStorageService {
  constructor(
    private readonly clock: Clock,
    private readonly memberships: MembershipsService,
    private readonly seasons: SeasonsService,
    private readonly standings: StandingsService,
    private readonly badges: BadgesService,
    private readonly leagueEvents: LeagueEventsService,
  ) {}

  async saveImport(
    manager: EntityManager,
    league: League,
    { id, fileName }: Pick<HistoryImport, 'id' | 'fileName'>,
    { newSessions, players }: ImportChanges,
  ): Promise<HistoryImport> {
    const now = this.clock.now();
    const leagueId = league.id;
    const results = newSessions.flatMap(session => session.results);
    const participantNames = new Set(results.map(result => result.playerName));

    const membershipIdsByName = new Map<string, string>();
    const guestMembershipIds: string[] = [];
    for (const { name, leaguePlayer } of players) {
      if (leaguePlayer) {
        membershipIdsByName.set(name, leaguePlayer.membershipId);
      } else if (participantNames.has(name)) {
        const guest = await this.memberships.findOrCreateGuest(
          manager,
          leagueId,
          name,
        );
        membershipIdsByName.set(name, guest.id);
        guestMembershipIds.push(guest.id);
      }
    }

    const historyImport = manager.create(HistoryImport, {
      id,
      leagueId,
      number: (await manager.countBy(HistoryImport, { leagueId })) + 1,
      fileName,
      sessionCount: newSessions.length,
      resultCount: results.length,
      guestMembershipIds,
      createdAt: now,
    });
    await manager.insert(HistoryImport, historyImport);
    const currentSeason = await this.seasons.getCurrentSeason(
      manager,
      leagueId,
      now,
    );
    await insertSessions(manager, newSessions, {
      league,
      currentSeason,
      historyImport,
      membershipIdsByName,
    });

    const userIds = players.flatMap(
      player => player.leaguePlayer?.userId ?? [],
    );
    if (
      newSessions.every(session => session.localDate >= currentSeason.startDate)
    ) {
      await this.standings.recomputeSeason(manager, leagueId, currentSeason.id);
    } else {
      await this.standings.recomputeLeague(manager, leagueId);
    }
    await refreshTotalsPerUser(manager, userIds);
    await this.badges.awardDueBadges(manager, userIds, { isSilent: true });
    await this.leagueEvents.publishLeagueUpdated(manager, leagueId);
    return historyImport;
  }

  async deleteImport(
    manager: EntityManager,
    { id, leagueId, guestMembershipIds }: HistoryImport,
  ): Promise<void> {
    const userIds = await listImportedUserIds(manager, id);
    await manager
      .createQueryBuilder()
      .delete()
      .from(Session)
      .where(
        'id IN (SELECT "sessionId" FROM imported_session WHERE "historyImportId" = :id)',
        { id },
      )
      .execute();
    await manager.delete(HistoryImport, { id });

    await this.standings.recomputeLeague(manager, leagueId);
    await refreshTotalsPerUser(manager, userIds);
    await this.badges.revokeUnearnedBadges(manager, userIds);
    await this.deleteUnusedGuests(manager, guestMembershipIds);
    await this.leagueEvents.publishLeagueUpdated(manager, leagueId);
  }

  /** A guest who has played since the import stays. */
  private async deleteUnusedGuests(
    manager: EntityManager,
    membershipIds: string[],
  ): Promise<void> {
    const unusedGuests = await manager
      .createQueryBuilder(Membership, 'guest')
      .where('guest.id = ANY(:membershipIds)', { membershipIds })
      .andWhere(
        'NOT EXISTS (SELECT FROM entry WHERE "membershipId" = guest.id)',
      )
      .andWhere(
        'NOT EXISTS (SELECT FROM result WHERE "membershipId" = guest.id)',
      )
      .getMany();
    await this.memberships.deleteGuests(
      manager,
      unusedGuests.map(guest => guest.id),
    );
  }
}

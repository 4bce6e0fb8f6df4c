import { getSeasonProgress } from '@homefelt/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, Not } from 'typeorm';
import { City } from '../cities/city.entity.js';
import { Clock } from '../clock/clock.js';
import { AppConfig } from '../config/app-config.js';
import { FishHistoryService } from '../fish/fish-history.service.js';
import { Membership } from '../memberships/membership.entity.js';
import { Season } from '../seasons/season.entity.js';
import { Session } from '../sessions/session.entity.js';
import { LeagueAccessService } from './league-access.service.js';
import { toLeagueProfile } from './league-profile.schemas.js';
import { getLocalDate } from './league-time.js';
import type { LeagueDetails } from './league.schemas.js';

@Injectable()
export class LeagueDetailsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly config: AppConfig,
    private readonly fishHistory: FishHistoryService,
    private readonly leagueAccess: LeagueAccessService,
  ) {}

  async getLeague(userId: string, leagueId: string): Promise<LeagueDetails> {
    const { manager } = this.dataSource;
    const { league, viewerMembershipId } =
      await this.leagueAccess.assertActiveMember(manager, userId, leagueId);

    const [city, season, memberships, openSession, hasSessions, latestFish] =
      await Promise.all([
        manager.findOneByOrFail(City, { id: league.cityId }),
        manager.findOneByOrFail(Season, { leagueId, status: 'active' }),
        manager.findBy(Membership, {
          leagueId,
          kind: 'member',
          status: Not('removed'),
        }),
        manager.findOneBy(Session, { leagueId, status: 'open' }),
        manager.existsBy(Session, { leagueId }),
        this.fishHistory.findLatestFish(manager, leagueId),
      ]);

    const isCommissioner = league.commissionerId === userId;
    const requests = memberships.filter(({ status }) => status === 'pending');
    const today = getLocalDate(this.clock.now(), league.timeZone);
    return {
      ...toLeagueProfile({ ...league, city }),
      isPublic: league.isPublic,
      timeZone: league.timeZone,
      inviteCode: league.inviteCode,
      inviteUrl: `${this.config.publicUrl}/join/${league.inviteCode}`,
      membershipId: viewerMembershipId,
      isCommissioner,
      memberCount: memberships.length - requests.length,
      pendingRequestCount: isCommissioner ? requests.length : 0,
      hasSessions,
      openSessionId: openSession?.id ?? null,
      season: getSeasonProgress(season, today),
      fishOfTheMonth: latestFish,
    };
  }
}

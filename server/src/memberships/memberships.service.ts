import { randomUUID } from 'node:crypto';
import { normalizeDisplayName } from '@homefelt/domain';
import { Injectable } from '@nestjs/common';
import { type EntityManager, In, Not } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { getUserChannel } from '../events/channels.js';
import { EventPublisher } from '../events/event-publisher.js';
import { LeagueEventsService } from '../leagues/league-events.service.js';
import { League } from '../leagues/league.entity.js';
import { lockLeague } from '../leagues/lock-league.js';
import {
  ACTIVE_MEMBER,
  getMemberUserId,
  Membership,
  type MembershipStatus,
} from './membership.entity.js';
import { HandOverRequiredException } from './membership.exceptions.js';

/** Writes memberships for callers that have already checked access. */
@Injectable()
export class MembershipsService {
  constructor(
    private readonly clock: Clock,
    private readonly eventPublisher: EventPublisher,
    private readonly leagueEvents: LeagueEventsService,
  ) {}

  async addFirstMember(
    manager: EntityManager,
    leagueId: string,
    userId: string,
  ): Promise<void> {
    const now = this.clock.now();
    await manager.insert(Membership, {
      ...ACTIVE_MEMBER,
      leagueId,
      userId,
      requestedAt: now,
      joinedAt: now,
    });
  }

  /** Saves `status` and announces it to the membership's user and league. Requires `lockLeague`. */
  async changeStatus(
    manager: EntityManager,
    membership: Membership,
    status: MembershipStatus,
  ): Promise<void> {
    const { id, leagueId } = membership;
    const userId = getMemberUserId(membership);
    const now = this.clock.now();
    await manager.update(Membership, id, {
      status,
      requestedAt: status === 'pending' ? now : undefined,
      joinedAt: status === 'active' ? now : undefined,
    });

    if (status === 'removed') {
      await this.eventPublisher.revalidateAccess(manager, userId);
    }
    await this.eventPublisher.publish(manager, getUserChannel(userId), {
      type: 'membership.updated',
      leagueId,
      membershipId: id,
      status,
    });
    await this.leagueEvents.publishLeagueUpdated(manager, leagueId);
  }

  /** Names that differ only in case or spacing are the same guest. `id` applies to a new guest only. */
  async findOrCreateGuest(
    manager: EntityManager,
    leagueId: string,
    guestName: string,
    id: string = randomUUID(),
  ): Promise<Membership> {
    const now = this.clock.now();
    const normalizedGuestName = normalizeDisplayName(guestName);
    await manager
      .createQueryBuilder()
      .insert()
      .into(Membership)
      .values({
        id,
        leagueId,
        kind: 'guest',
        guestName,
        normalizedGuestName,
        status: 'active',
        requestedAt: now,
        joinedAt: now,
      })
      .orIgnore()
      .execute();
    return manager.findOneByOrFail(Membership, {
      leagueId,
      normalizedGuestName,
    });
  }

  /** The guests' entries and results must have been moved or deleted. */
  async deleteGuests(
    manager: EntityManager,
    membershipIds: string[],
  ): Promise<void> {
    await manager.delete(Membership, { id: In(membershipIds), kind: 'guest' });
  }

  /**
   * Ends every membership and join request of a league whose only member is its
   * commissioner. Results stay, for past players' lifetime stats. Requires `lockLeague`.
   */
  async closeLeague(manager: EntityManager, league: League): Promise<void> {
    const memberships = await manager.findBy(Membership, {
      leagueId: league.id,
      kind: 'member',
      status: Not('removed'),
    });
    const hasOtherMembers = memberships.some(
      ({ status, userId }) =>
        status === 'active' && userId !== league.commissionerId,
    );
    if (hasOtherMembers) {
      throw new HandOverRequiredException(league.name);
    }

    for (const membership of memberships) {
      await this.changeStatus(manager, membership, 'removed');
    }
    await manager.update(League, league.id, {
      commissionerId: null,
      isPublic: false,
    });
  }

  /** Prepares the deletion of `userId`: their memberships keep their results and lose their name. */
  async detachUser(manager: EntityManager, userId: string): Promise<void> {
    const memberships = await manager.find(Membership, {
      where: { userId },
      order: { leagueId: 'ASC' },
    });
    const leagueIds = memberships.map(membership => membership.leagueId);
    for (const leagueId of leagueIds) {
      await lockLeague(manager, leagueId);
    }

    const ownLeagues = await manager.findBy(League, { commissionerId: userId });
    for (const league of ownLeagues) {
      await this.closeLeague(manager, league);
    }
    await manager.update(
      Membership,
      { userId },
      { userId: null, kind: 'deleted', status: 'removed' },
    );
    await this.leagueEvents.publishLeagueUpdated(manager, ...leagueIds);
  }
}

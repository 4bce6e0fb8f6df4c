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
    { id, leagueId, userId }: Membership,
    status: MembershipStatus,
  ): Promise<void> {
    if (userId === null) {
      throw new Error(`membership ${id} has no userId`);
    }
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

  /** Names that differ only in case or spacing are the same guest. */
  async findOrCreateGuest(
    manager: EntityManager,
    leagueId: string,
    guestName: string,
  ): Promise<Membership> {
    const now = this.clock.now();
    const normalizedGuestName = normalizeDisplayName(guestName);
    await manager
      .createQueryBuilder()
      .insert()
      .into(Membership)
      .values({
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
   * Prepares the deletion of `userId`: their memberships keep their results and lose
   * their name, and a league in which they are the last member is closed.
   */
  async detachUser(manager: EntityManager, userId: string): Promise<void> {
    const memberships = await manager.find(Membership, {
      where: { userId },
      order: { leagueId: 'ASC' },
    });
    const leagueIds = memberships.map(membership => membership.leagueId);
    for (const leagueId of leagueIds) {
      await lockLeague(manager, leagueId);
    }

    const otherMember = await manager.findOne(Membership, {
      where: {
        ...ACTIVE_MEMBER,
        userId: Not(userId),
        league: { commissionerId: userId },
      },
      relations: { league: true },
    });
    if (otherMember) {
      throw new HandOverRequiredException(otherMember.league.name);
    }

    await this.closeLeagues(manager, userId);
    await manager.update(
      Membership,
      { userId },
      { userId: null, kind: 'deleted', status: 'removed' },
    );
    await this.leagueEvents.publishLeagueUpdated(manager, ...leagueIds);
  }

  private async closeLeagues(
    manager: EntityManager,
    commissionerId: string,
  ): Promise<void> {
    const joinRequests = await manager.findBy(Membership, {
      status: 'pending',
      league: { commissionerId },
    });
    for (const joinRequest of joinRequests) {
      await this.changeStatus(manager, joinRequest, 'removed');
    }
    await manager.update(
      League,
      { commissionerId },
      { commissionerId: null, isPublic: false },
    );
  }
}

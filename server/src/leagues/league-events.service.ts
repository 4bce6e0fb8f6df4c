import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { EventPublisher } from '../events/event-publisher.js';

@Injectable()
export class LeagueEventsService {
  constructor(private readonly eventPublisher: EventPublisher) {}

  /** Makes the members' apps refetch each league's settings, members, standings and archive. */
  async publishLeagueUpdated(
    manager: EntityManager,
    ...leagueIds: string[]
  ): Promise<void> {
    await this.eventPublisher.publishAll(
      manager,
      leagueIds.map(leagueId => ({
        channels: [`league:${leagueId}`],
        event: { type: 'league.updated', leagueId },
      })),
    );
  }
}

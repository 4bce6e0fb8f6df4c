import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import type { Channel } from '../events/channels.js';
import { EventPublisher } from '../events/event-publisher.js';

@Injectable()
export class LeagueEventsService {
  constructor(private readonly eventPublisher: EventPublisher) {}

  /** Makes the members' apps refetch each league's settings, members, standings and archive. */
  async publishLeagueUpdated(
    manager: EntityManager,
    ...leagueIds: string[]
  ): Promise<void> {
    const channels = leagueIds.map((id): Channel => `league:${id}`);
    await this.eventPublisher.publish(manager, channels, {
      type: 'league.updated',
    });
  }
}

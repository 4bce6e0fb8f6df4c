import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { EventPublisher } from '../events/event-publisher.js';
import { LeagueEventsService } from '../leagues/league-events.service.js';
import type { SessionRow } from './session.entity.js';

@Injectable()
export class SessionEventsService {
  constructor(
    private readonly eventPublisher: EventPublisher,
    private readonly leagueEvents: LeagueEventsService,
  ) {}

  async publishStatusChange(
    manager: EntityManager,
    { id: sessionId, leagueId }: SessionRow,
    type: 'session.started' | 'session.locked' | 'session.discarded',
  ): Promise<void> {
    await this.eventPublisher.publish(
      manager,
      [`session:${sessionId}`, `league:${leagueId}`],
      { type, leagueId, sessionId },
    );
    await this.leagueEvents.publishLeagueUpdated(manager, leagueId);
  }
}

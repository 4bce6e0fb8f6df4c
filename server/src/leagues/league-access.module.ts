import { Module } from '@nestjs/common';
import { LeagueAccessService } from './league-access.service.js';
import { LeagueEventsService } from './league-events.service.js';

/** What every feature inside a league needs. It imports no feature, so any can import it. */
@Module({
  providers: [LeagueAccessService, LeagueEventsService],
  exports: [LeagueAccessService, LeagueEventsService],
})
export class LeagueAccessModule {}

import { Module } from '@nestjs/common';
import { BadgesModule } from '../badges/badges.module.js';
import { LeagueAccessModule } from '../leagues/league-access.module.js';
import { MembershipsModule } from '../memberships/memberships.module.js';
import { SeasonsModule } from '../seasons/seasons.module.js';
import { StandingsModule } from '../standings/standings.module.js';
import { GuestLinkService } from './guest-link.service.js';
import { GuestsController } from './guests.controller.js';
import { GuestsService } from './guests.service.js';

@Module({
  imports: [
    BadgesModule,
    LeagueAccessModule,
    MembershipsModule,
    SeasonsModule,
    StandingsModule,
  ],
  controllers: [GuestsController],
  providers: [GuestLinkService, GuestsService],
})
export class GuestsModule {}

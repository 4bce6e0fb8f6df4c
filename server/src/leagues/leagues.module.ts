import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CitiesModule } from '../cities/cities.module.js';
import { FishModule } from '../fish/fish.module.js';
import { MembershipsModule } from '../memberships/memberships.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { SeasonsModule } from '../seasons/seasons.module.js';
import { StandingsModule } from '../standings/standings.module.js';
import { LeagueAccessModule } from './league-access.module.js';
import { LeagueDetailsService } from './league-details.service.js';
import { LeagueListService } from './league-list.service.js';
import { League } from './league.entity.js';
import { LeaguesController } from './leagues.controller.js';
import { LeaguesService } from './leagues.service.js';
import { PublicLeaguesService } from './public-leagues.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([League]),
    CitiesModule,
    FishModule,
    LeagueAccessModule,
    MembershipsModule,
    NotificationsModule,
    SeasonsModule,
    StandingsModule,
  ],
  controllers: [LeaguesController],
  providers: [
    LeagueDetailsService,
    LeagueListService,
    LeaguesService,
    PublicLeaguesService,
  ],
})
export class LeaguesModule {}

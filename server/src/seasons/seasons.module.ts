import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { BadgesModule } from '../badges/badges.module.js';
import { LeagueAccessModule } from '../leagues/league-access.module.js';
import { StandingsModule } from '../standings/standings.module.js';
import { SeasonArchiveService } from './season-archive.service.js';
import { Season } from './season.entity.js';
import { SeasonsController } from './seasons.controller.js';
import { SeasonsService } from './seasons.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([Season]),
    BadgesModule,
    LeagueAccessModule,
    StandingsModule,
  ],
  controllers: [SeasonsController],
  providers: [SeasonsService, SeasonArchiveService],
  exports: [SeasonsService],
})
export class SeasonsModule {}

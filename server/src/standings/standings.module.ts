import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LeagueAccessModule } from '../leagues/league-access.module.js';
import { Standing } from './standing.entity.js';
import { StandingsQueryService } from './standings-query.service.js';
import { StandingsController } from './standings.controller.js';
import { StandingsService } from './standings.service.js';
import { ViewerStandingsService } from './viewer-standings.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Standing]), LeagueAccessModule],
  controllers: [StandingsController],
  providers: [StandingsService, StandingsQueryService, ViewerStandingsService],
  exports: [StandingsService, StandingsQueryService, ViewerStandingsService],
})
export class StandingsModule {}

import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { BadgesModule } from '../badges/badges.module.js';
import { LeagueAccessModule } from '../leagues/league-access.module.js';
import { MembershipsModule } from '../memberships/memberships.module.js';
import { SeasonsModule } from '../seasons/seasons.module.js';
import { StandingsModule } from '../standings/standings.module.js';
import { HistoryImport } from './history-import.entity.js';
import { ImportLimiter } from './import-limiter.js';
import { ImportPlanner } from './import-planner.js';
import { ImportStorageService } from './import-storage.service.js';
import { ImportedSession } from './imported-session.entity.js';
import { ImportsController } from './imports.controller.js';
import { ImportsService } from './imports.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([HistoryImport, ImportedSession]),
    BadgesModule,
    LeagueAccessModule,
    MembershipsModule,
    SeasonsModule,
    StandingsModule,
  ],
  controllers: [ImportsController],
  providers: [
    ImportLimiter,
    ImportPlanner,
    ImportsService,
    ImportStorageService,
  ],
})
export class ImportsModule {}

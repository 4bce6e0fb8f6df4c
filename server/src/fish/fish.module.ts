import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LeagueAccessModule } from '../leagues/league-access.module.js';
import { FishHistoryService } from './fish-history.service.js';
import { FishOutcome } from './fish-outcome.entity.js';
import { FishController } from './fish.controller.js';
import { FishService } from './fish.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([FishOutcome]), LeagueAccessModule],
  controllers: [FishController],
  providers: [FishService, FishHistoryService],
  exports: [FishService, FishHistoryService],
})
export class FishModule {}

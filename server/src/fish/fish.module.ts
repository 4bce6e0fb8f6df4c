import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LeagueAccessModule } from '../leagues/league-access.module.js';
import { FishOutcome } from './fish-outcome.entity.js';
import { FishService } from './fish.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([FishOutcome]), LeagueAccessModule],
  providers: [FishService],
  exports: [FishService],
})
export class FishModule {}

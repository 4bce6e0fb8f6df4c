import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LeagueAccessModule } from '../leagues/league-access.module.js';
import { Season } from './season.entity.js';
import { SeasonsService } from './seasons.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Season]), LeagueAccessModule],
  providers: [SeasonsService],
  exports: [SeasonsService],
})
export class SeasonsModule {}

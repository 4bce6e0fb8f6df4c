import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Standing } from './standing.entity.js';
import { StandingsService } from './standings.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Standing])],
  providers: [StandingsService],
  exports: [StandingsService],
})
export class StandingsModule {}

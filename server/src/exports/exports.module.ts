import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LeagueAccessModule } from '../leagues/league-access.module.js';
import { ExportLines } from './export-lines.entity.js';
import { ExportsController } from './exports.controller.js';
import { ExportsService } from './exports.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([ExportLines]), LeagueAccessModule],
  controllers: [ExportsController],
  providers: [ExportsService],
})
export class ExportsModule {}

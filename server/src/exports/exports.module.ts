import { Module } from '@nestjs/common';
import { LeagueAccessModule } from '../leagues/league-access.module.js';
import { ExportsController } from './exports.controller.js';
import { ExportsService } from './exports.service.js';

@Module({
  imports: [LeagueAccessModule],
  controllers: [ExportsController],
  providers: [ExportsService],
})
export class ExportsModule {}

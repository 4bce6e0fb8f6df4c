import { Module } from '@nestjs/common';
import { LeagueAccessModule } from '../leagues/league-access.module.js';
import { SessionAccessService } from './session-access.service.js';

@Module({
  imports: [LeagueAccessModule],
  providers: [SessionAccessService],
  exports: [SessionAccessService],
})
export class SessionAccessModule {}

import { Controller, Get } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { IdParam } from '../common/id-param.decorator.js';
import { Responds } from '../common/responds.decorator.js';
import { type StandingResponse, standingSchema } from './standing.schemas.js';
import { StandingsQueryService } from './standings-query.service.js';

@ApiTags('standings')
@Controller('leagues/:leagueId')
export class StandingsController {
  constructor(private readonly standingsQuery: StandingsQueryService) {}

  @Get('standings')
  @Responds(standingSchema.array())
  listStandings(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
  ): Promise<StandingResponse[]> {
    return this.standingsQuery.listCurrentStandings(userId, leagueId);
  }

  @Get('all-time-standings')
  @Responds(standingSchema.array())
  listAllTimeStandings(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
  ): Promise<StandingResponse[]> {
    return this.standingsQuery.listAllTimeStandings(userId, leagueId);
  }
}

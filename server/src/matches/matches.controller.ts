import type { HandView } from '@homefelt/domain';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { IdParam } from '../common/id-param.decorator.js';
import { Responds } from '../common/responds.decorator.js';
import {
  type CurrentMatch,
  currentMatchSchema,
  type LiveMatch,
  liveMatchSchema,
  type MatchActionRequest,
  matchActionRequestSchema,
  type MirrorMatchRequest,
  mirrorMatchRequestSchema,
} from './match.schemas.js';
import { MatchesService } from './matches.service.js';
import { handViewSchema } from './seat-view.schemas.js';

@ApiTags('matches')
@Controller()
export class MatchesController {
  constructor(private readonly matchesService: MatchesService) {}

  @Post('mirror-matches')
  @Responds(liveMatchSchema)
  startMirrorMatch(
    @CurrentUserId() userId: string,
    @Body({ schema: mirrorMatchRequestSchema }) request: MirrorMatchRequest,
  ): Promise<LiveMatch> {
    return this.matchesService.startMirrorMatch(userId, request);
  }

  @Get('matches/current')
  @Responds(currentMatchSchema)
  getCurrentMatch(@CurrentUserId() userId: string): Promise<CurrentMatch> {
    return this.matchesService.getCurrentMatch(userId);
  }

  @Get('matches/:matchId')
  @Responds(liveMatchSchema)
  getMatch(
    @CurrentUserId() userId: string,
    @IdParam('matchId') matchId: string,
  ): Promise<LiveMatch> {
    return this.matchesService.getMatch(userId, matchId);
  }

  @Get('matches/:matchId/hands')
  @Responds(handViewSchema.array())
  listMatchHands(
    @CurrentUserId() userId: string,
    @IdParam('matchId') matchId: string,
  ): Promise<HandView[]> {
    return this.matchesService.listHands(userId, matchId);
  }

  @Post('matches/:matchId/actions')
  @Responds(liveMatchSchema)
  submitMatchAction(
    @CurrentUserId() userId: string,
    @IdParam('matchId') matchId: string,
    @Body({ schema: matchActionRequestSchema }) request: MatchActionRequest,
  ): Promise<LiveMatch> {
    return this.matchesService.submitAction(userId, matchId, request);
  }

  @Post('matches/:matchId/leave')
  @Responds(liveMatchSchema)
  leaveMatch(
    @CurrentUserId() userId: string,
    @IdParam('matchId') matchId: string,
  ): Promise<LiveMatch> {
    return this.matchesService.leaveMatch(userId, matchId);
  }
}

import { Body, Controller, Get, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { IdParam } from '../common/id-param.decorator.js';
import { Responds } from '../common/responds.decorator.js';
import {
  type ChallengeRequest,
  challengeRequestSchema,
  type ChallengeResponse,
  challengeSchema,
} from './challenge.schemas.js';
import { ChallengesService } from './challenges.service.js';

@ApiTags('challenges')
@Controller('challenges')
export class ChallengesController {
  constructor(private readonly challengesService: ChallengesService) {}

  @Get()
  @Responds(challengeSchema.array())
  listChallenges(
    @CurrentUserId() userId: string,
  ): Promise<ChallengeResponse[]> {
    return this.challengesService.listPendingChallenges(userId);
  }

  @Post()
  @Responds(challengeSchema)
  createChallenge(
    @CurrentUserId() userId: string,
    @Body({ schema: challengeRequestSchema }) request: ChallengeRequest,
  ): Promise<ChallengeResponse> {
    return this.challengesService.createChallenge(userId, request);
  }

  @Get(':challengeId')
  @Responds(challengeSchema)
  getChallenge(
    @CurrentUserId() userId: string,
    @IdParam('challengeId') challengeId: string,
  ): Promise<ChallengeResponse> {
    return this.challengesService.getChallenge(userId, challengeId);
  }

  @Post(':challengeId/accept')
  @Responds(challengeSchema)
  acceptChallenge(
    @CurrentUserId() userId: string,
    @IdParam('challengeId') challengeId: string,
  ): Promise<ChallengeResponse> {
    return this.challengesService.acceptChallenge(userId, challengeId);
  }

  @Post(':challengeId/decline')
  @Responds(challengeSchema)
  declineChallenge(
    @CurrentUserId() userId: string,
    @IdParam('challengeId') challengeId: string,
  ): Promise<ChallengeResponse> {
    return this.challengesService.declineChallenge(userId, challengeId);
  }

  @Post(':challengeId/cancel')
  @Responds(challengeSchema)
  cancelChallenge(
    @CurrentUserId() userId: string,
    @IdParam('challengeId') challengeId: string,
  ): Promise<ChallengeResponse> {
    return this.challengesService.cancelChallenge(userId, challengeId);
  }
}

import { Body, Controller, Get, HttpStatus, Post, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { IdParam } from '../common/id-param.decorator.js';
import type { Page } from '../common/paging.js';
import { Responds } from '../common/responds.decorator.js';
import { SessionEndService } from './session-end.service.js';
import { SessionStartService } from './session-start.service.js';
import {
  type EndSessionRequest,
  endSessionRequestSchema,
  type EndSessionResponse,
  endSessionResponseSchema,
  type SessionDetail,
  sessionDetailSchema,
  type SessionListQuery,
  sessionListQuerySchema,
  sessionPageSchema,
  type SessionRecap,
  sessionRecapSchema,
  type SessionSummary,
  type StartSessionRequest,
  startSessionRequestSchema,
} from './session.schemas.js';
import { SessionsService } from './sessions.service.js';

@ApiTags('sessions')
@Controller()
export class SessionsController {
  constructor(
    private readonly sessionsService: SessionsService,
    private readonly sessionStartService: SessionStartService,
    private readonly sessionEndService: SessionEndService,
  ) {}

  @Post('leagues/:leagueId/sessions')
  @Responds(sessionDetailSchema, HttpStatus.CREATED)
  startSession(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
    @Body({ schema: startSessionRequestSchema }) request: StartSessionRequest,
  ): Promise<SessionDetail> {
    return this.sessionStartService.startSession(userId, leagueId, request);
  }

  @Get('leagues/:leagueId/sessions')
  @Responds(sessionPageSchema)
  listSessions(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
    @Query({ schema: sessionListQuerySchema }) query: SessionListQuery,
  ): Promise<Page<SessionSummary>> {
    return this.sessionsService.listSessions(userId, leagueId, query);
  }

  @Get('sessions/:sessionId')
  @Responds(sessionDetailSchema)
  getSession(
    @CurrentUserId() userId: string,
    @IdParam('sessionId') sessionId: string,
  ): Promise<SessionDetail> {
    return this.sessionsService.getSession(userId, sessionId);
  }

  @Post('sessions/:sessionId/end')
  @Responds(endSessionResponseSchema)
  endSession(
    @CurrentUserId() userId: string,
    @IdParam('sessionId') sessionId: string,
    @Body({ schema: endSessionRequestSchema }) request: EndSessionRequest,
  ): Promise<EndSessionResponse> {
    return this.sessionEndService.endSession(userId, sessionId, request);
  }

  @Get('sessions/:sessionId/recap')
  @Responds(sessionRecapSchema)
  getSessionRecap(
    @CurrentUserId() userId: string,
    @IdParam('sessionId') sessionId: string,
  ): Promise<SessionRecap> {
    return this.sessionsService.getSessionRecap(userId, sessionId);
  }
}

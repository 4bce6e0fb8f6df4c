import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Patch,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { IdParam } from '../common/id-param.decorator.js';
import type { Page } from '../common/paging.js';
import { Responds, RespondsNoContent } from '../common/responds.decorator.js';
import { CURRENCY_OPTIONS } from './currencies.js';
import {
  type CurrencyOption,
  currencyOptionSchema,
} from './currency.schemas.js';
import { LeagueDetailsService } from './league-details.service.js';
import { LeagueListService } from './league-list.service.js';
import {
  type CreateLeagueRequest,
  createLeagueRequestSchema,
  type EditLeagueRequest,
  editLeagueRequestSchema,
  type HandOverRequest,
  handOverRequestSchema,
  type LeagueDetails,
  leagueSchema,
  type LeagueSummary,
  leagueSummarySchema,
  type PublicLeague,
  publicLeaguePageSchema,
  type PublicLeagueQuery,
  publicLeagueQuerySchema,
} from './league.schemas.js';
import { LeaguesService } from './leagues.service.js';
import { PublicLeaguesService } from './public-leagues.service.js';

@ApiTags('leagues')
@Controller()
export class LeaguesController {
  constructor(
    private readonly leagues: LeaguesService,
    private readonly leagueDetails: LeagueDetailsService,
    private readonly leagueList: LeagueListService,
    private readonly publicLeagues: PublicLeaguesService,
  ) {}

  @Get('currencies')
  @Responds(currencyOptionSchema.array())
  listCurrencies(): CurrencyOption[] {
    return CURRENCY_OPTIONS;
  }

  @Get('public-leagues')
  @Responds(publicLeaguePageSchema)
  listPublicLeagues(
    @CurrentUserId() userId: string,
    @Query({ schema: publicLeagueQuerySchema }) query: PublicLeagueQuery,
  ): Promise<Page<PublicLeague>> {
    return this.publicLeagues.listPublicLeagues(userId, query);
  }

  @Get('leagues')
  @Responds(leagueSummarySchema.array())
  listLeagues(@CurrentUserId() userId: string): Promise<LeagueSummary[]> {
    return this.leagueList.listLeagues(userId);
  }

  @Post('leagues')
  @Responds(leagueSchema, HttpStatus.CREATED)
  async createLeague(
    @CurrentUserId() userId: string,
    @Body({ schema: createLeagueRequestSchema }) request: CreateLeagueRequest,
  ): Promise<LeagueDetails> {
    await this.leagues.createLeague(userId, request);
    return this.leagueDetails.getLeague(userId, request.id);
  }

  @Get('leagues/:leagueId')
  @Responds(leagueSchema)
  getLeague(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
  ): Promise<LeagueDetails> {
    return this.leagueDetails.getLeague(userId, leagueId);
  }

  @Patch('leagues/:leagueId')
  @Responds(leagueSchema)
  async editLeague(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
    @Body({ schema: editLeagueRequestSchema }) request: EditLeagueRequest,
  ): Promise<LeagueDetails> {
    await this.leagues.editLeague(userId, leagueId, request);
    return this.leagueDetails.getLeague(userId, leagueId);
  }

  @Delete('leagues/:leagueId')
  @RespondsNoContent()
  closeLeague(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
  ): Promise<void> {
    return this.leagues.closeLeague(userId, leagueId);
  }

  @Post('leagues/:leagueId/invite-code')
  @Responds(leagueSchema)
  async replaceInviteCode(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
  ): Promise<LeagueDetails> {
    await this.leagues.replaceInviteCode(userId, leagueId);
    return this.leagueDetails.getLeague(userId, leagueId);
  }

  @Put('leagues/:leagueId/commissioner')
  @Responds(leagueSchema)
  async handOverLeague(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
    @Body({ schema: handOverRequestSchema }) request: HandOverRequest,
  ): Promise<LeagueDetails> {
    await this.leagues.handOverLeague(userId, leagueId, request.membershipId);
    return this.leagueDetails.getLeague(userId, leagueId);
  }
}

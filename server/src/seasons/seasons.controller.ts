import { Controller, Get, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { IdParam } from '../common/id-param.decorator.js';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../common/paging.js';
import { Responds } from '../common/responds.decorator.js';
import { SeasonArchiveService } from './season-archive.service.js';
import {
  type ArchivedSeason,
  archivedSeasonPageSchema,
  archivedSeasonSchema,
  type ArchivedSeasonSummary,
} from './season.schemas.js';

@ApiTags('seasons')
@Controller('leagues/:leagueId/seasons')
export class SeasonsController {
  constructor(private readonly seasonArchive: SeasonArchiveService) {}

  @Get()
  @Responds(archivedSeasonPageSchema)
  listArchivedSeasons(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ArchivedSeasonSummary>> {
    return this.seasonArchive.listArchivedSeasons(userId, leagueId, query);
  }

  @Get(':seasonId')
  @Responds(archivedSeasonSchema)
  getArchivedSeason(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
    @IdParam('seasonId') seasonId: string,
  ): Promise<ArchivedSeason> {
    return this.seasonArchive.getArchivedSeason(userId, leagueId, seasonId);
  }
}

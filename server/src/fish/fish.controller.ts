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
import { FishHistoryService } from './fish-history.service.js';
import { type FishOfTheMonth, fishPageSchema } from './fish.schemas.js';

@ApiTags('fish')
@Controller('leagues/:leagueId/fish')
export class FishController {
  constructor(private readonly fishHistory: FishHistoryService) {}

  @Get()
  @Responds(fishPageSchema)
  listFishHistory(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<FishOfTheMonth>> {
    return this.fishHistory.listFishHistory(userId, leagueId, query);
  }
}

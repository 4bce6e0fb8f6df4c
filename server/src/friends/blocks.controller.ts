import { Controller, Delete, Get, Put, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { IdParam } from '../common/id-param.decorator.js';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../common/paging.js';
import { Responds, RespondsNoContent } from '../common/responds.decorator.js';
import { BlocksService } from './blocks.service.js';
import {
  type RelatedPlayer,
  relatedPlayerPageSchema,
} from './friend.schemas.js';
import { PlayerListsService } from './player-lists.service.js';

@ApiTags('blocks')
@Controller('blocks')
export class BlocksController {
  constructor(
    private readonly blocksService: BlocksService,
    private readonly playerListsService: PlayerListsService,
  ) {}

  @Get()
  @Responds(relatedPlayerPageSchema)
  listBlockedPlayers(
    @CurrentUserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<RelatedPlayer>> {
    return this.playerListsService.listBlockedPlayers(userId, query);
  }

  @Put(':userId')
  @RespondsNoContent()
  blockPlayer(
    @CurrentUserId() userId: string,
    @IdParam('userId') blockedId: string,
  ): Promise<void> {
    return this.blocksService.blockPlayer(userId, blockedId);
  }

  @Delete(':userId')
  @RespondsNoContent()
  unblockPlayer(
    @CurrentUserId() userId: string,
    @IdParam('userId') blockedId: string,
  ): Promise<void> {
    return this.blocksService.unblockPlayer(userId, blockedId);
  }
}

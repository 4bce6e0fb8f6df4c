import { Body, Controller, Delete, Get, Put } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { IdParam } from '../common/id-param.decorator.js';
import { Responds, RespondsNoContent } from '../common/responds.decorator.js';
import {
  type SaveBotRequest,
  saveBotRequestSchema,
  type SavedBot,
  savedBotSchema,
} from './bot.schemas.js';
import { BotsService } from './bots.service.js';

@ApiTags('bots')
@Controller('bots')
export class BotsController {
  constructor(private readonly botsService: BotsService) {}

  @Get()
  @Responds(savedBotSchema.array())
  listBots(@CurrentUserId() userId: string): Promise<SavedBot[]> {
    return this.botsService.listBots(userId);
  }

  @Put(':botId')
  @Responds(savedBotSchema)
  saveBot(
    @CurrentUserId() userId: string,
    @IdParam('botId') botId: string,
    @Body({ schema: saveBotRequestSchema }) request: SaveBotRequest,
  ): Promise<SavedBot> {
    return this.botsService.saveBot(userId, botId, request);
  }

  @Delete(':botId')
  @RespondsNoContent()
  deleteBot(
    @CurrentUserId() userId: string,
    @IdParam('botId') botId: string,
  ): Promise<void> {
    return this.botsService.deleteBot(userId, botId);
  }
}

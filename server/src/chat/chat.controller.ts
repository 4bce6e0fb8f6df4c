import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { IdParam } from '../common/id-param.decorator.js';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../common/paging.js';
import { Responds, RespondsNoContent } from '../common/responds.decorator.js';
import {
  type CreateMessageRequest,
  createMessageRequestSchema,
  messagePageSchema,
  type MessageResponse,
  messageSchema,
  type SetLikeRequest,
  setLikeRequestSchema,
  type UnreadMessages,
  unreadMessagesSchema,
} from './chat.schemas.js';
import { MessageListService } from './message-list.service.js';
import { MessagesService } from './messages.service.js';
import { ReadMarkersService } from './read-markers.service.js';

@ApiTags('chat')
@Controller('leagues/:leagueId/messages')
export class ChatController {
  constructor(
    private readonly messageListService: MessageListService,
    private readonly messagesService: MessagesService,
    private readonly readMarkersService: ReadMarkersService,
  ) {}

  @Get()
  @Responds(messagePageSchema)
  listMessages(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<MessageResponse>> {
    return this.messageListService.listMessages(userId, leagueId, query);
  }

  @Post()
  @Responds(messageSchema, HttpStatus.CREATED)
  createMessage(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
    @Body({ schema: createMessageRequestSchema }) request: CreateMessageRequest,
  ): Promise<MessageResponse> {
    return this.messagesService.createMessage(userId, leagueId, request);
  }

  @Delete(':messageId')
  @RespondsNoContent()
  deleteMessage(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
    @IdParam('messageId') messageId: string,
  ): Promise<void> {
    return this.messagesService.deleteMessage(userId, leagueId, messageId);
  }

  @Put(':messageId/like')
  @RespondsNoContent()
  setMessageLike(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
    @IdParam('messageId') messageId: string,
    @Body({ schema: setLikeRequestSchema }) { isLiked }: SetLikeRequest,
  ): Promise<void> {
    return this.messagesService.setLike(userId, leagueId, messageId, isLiked);
  }

  @Get('unread')
  @Responds(unreadMessagesSchema)
  countUnreadMessages(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
  ): Promise<UnreadMessages> {
    return this.readMarkersService.countUnreadMessages(userId, leagueId);
  }

  @Put(':messageId/read')
  @RespondsNoContent()
  markMessageRead(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
    @IdParam('messageId') messageId: string,
  ): Promise<void> {
    return this.readMarkersService.markMessageRead(userId, leagueId, messageId);
  }
}

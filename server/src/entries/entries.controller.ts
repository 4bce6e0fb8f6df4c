import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { IdParam } from '../common/id-param.decorator.js';
import { Responds } from '../common/responds.decorator.js';
import { EntriesService } from './entries.service.js';
import {
  type BalanceSessionRequest,
  balanceSessionRequestSchema,
  type CreateEntryRequest,
  createEntryRequestSchema,
  type EditEntryRequest,
  editEntryRequestSchema,
  type EntryHistory,
  entryHistorySchema,
  type EntryListQuery,
  entryListQuerySchema,
  type EntryResponse,
  entrySchema,
  type Ledger,
  ledgerSchema,
} from './entry.schemas.js';
import { LedgerService } from './ledger.service.js';

@ApiTags('entries')
@Controller('sessions/:sessionId')
export class EntriesController {
  constructor(
    private readonly entriesService: EntriesService,
    private readonly ledgerService: LedgerService,
  ) {}

  @Get('entries')
  @Responds(ledgerSchema)
  listEntries(
    @CurrentUserId() userId: string,
    @IdParam('sessionId') sessionId: string,
    @Query({ schema: entryListQuerySchema }) { since }: EntryListQuery,
  ): Promise<Ledger> {
    return this.ledgerService.listEntries(userId, sessionId, since);
  }

  @Post('entries')
  @Responds(entrySchema, HttpStatus.CREATED)
  createEntry(
    @CurrentUserId() userId: string,
    @IdParam('sessionId') sessionId: string,
    @Body({ schema: createEntryRequestSchema }) request: CreateEntryRequest,
  ): Promise<EntryResponse> {
    return this.entriesService.createEntry(userId, sessionId, request);
  }

  @Patch('entries/:entryId')
  @Responds(entrySchema)
  editEntry(
    @CurrentUserId() userId: string,
    @IdParam('sessionId') sessionId: string,
    @IdParam('entryId') entryId: string,
    @Body({ schema: editEntryRequestSchema }) request: EditEntryRequest,
  ): Promise<EntryResponse> {
    return this.entriesService.editEntry(userId, sessionId, entryId, request);
  }

  @Delete('entries/:entryId')
  @Responds(entrySchema)
  deleteEntry(
    @CurrentUserId() userId: string,
    @IdParam('sessionId') sessionId: string,
    @IdParam('entryId') entryId: string,
  ): Promise<EntryResponse> {
    return this.entriesService.deleteEntry(userId, sessionId, entryId);
  }

  @Post('balance')
  @Responds(entrySchema.array())
  balanceSession(
    @CurrentUserId() userId: string,
    @IdParam('sessionId') sessionId: string,
    @Body({ schema: balanceSessionRequestSchema })
    request: BalanceSessionRequest,
  ): Promise<EntryResponse[]> {
    return this.entriesService.balanceSession(userId, sessionId, request);
  }

  @Get('history')
  @Responds(entryHistorySchema)
  getEntryHistory(
    @CurrentUserId() userId: string,
    @IdParam('sessionId') sessionId: string,
  ): Promise<EntryHistory> {
    return this.ledgerService.getEntryHistory(userId, sessionId);
  }
}

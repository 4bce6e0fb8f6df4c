import { MAX_IMPORT_BYTE_COUNT } from '@homefelt/domain';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Post,
} from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { BodyLimit } from '../common/body-limit.js';
import { IdParam } from '../common/id-param.decorator.js';
import { Responds, RespondsNoContent } from '../common/responds.decorator.js';
import { ImportLimiter } from './import-limiter.js';
import {
  type ImportPreview,
  importPreviewSchema,
} from './import-preview.schemas.js';
import {
  type CreateImportRequest,
  createImportRequestSchema,
  type HistoryImportResponse,
  historyImportSchema,
  type LatestImportResponse,
  latestImportSchema,
  type PreviewImportRequest,
  previewImportRequestSchema,
} from './import.schemas.js';
import { ImportsService } from './imports.service.js';

/** JSON doubles each quote, tab and line break, and the options need room too. */
const IMPORT_BODY_LIMIT_BYTES = 3 * MAX_IMPORT_BYTE_COUNT;

@ApiTags('imports')
@Controller('leagues/:leagueId/imports')
export class ImportsController {
  constructor(
    private readonly imports: ImportsService,
    private readonly importLimiter: ImportLimiter,
  ) {}

  @Post('preview')
  @BodyLimit(IMPORT_BODY_LIMIT_BYTES)
  @Responds(importPreviewSchema)
  previewImport(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
    @Body({ schema: previewImportRequestSchema }) request: PreviewImportRequest,
  ): Promise<ImportPreview> {
    return this.importLimiter.runWithinLimit(() =>
      this.imports.previewImport(userId, leagueId, request),
    );
  }

  @Post()
  @BodyLimit(IMPORT_BODY_LIMIT_BYTES)
  @Responds(historyImportSchema, HttpStatus.CREATED)
  createImport(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
    @Body({ schema: createImportRequestSchema }) request: CreateImportRequest,
  ): Promise<HistoryImportResponse> {
    return this.importLimiter.runWithinLimit(() =>
      this.imports.createImport(userId, leagueId, request),
    );
  }

  @Get('latest')
  @Responds(latestImportSchema)
  getLatestImport(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
  ): Promise<LatestImportResponse> {
    return this.imports.getLatestImport(userId, leagueId);
  }

  @Delete(':importId')
  @RespondsNoContent()
  undoImport(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
    @IdParam('importId') importId: string,
  ): Promise<void> {
    return this.imports.undoImport(userId, leagueId, importId);
  }
}

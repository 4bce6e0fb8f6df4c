import { Controller, Get } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { IdParam } from '../common/id-param.decorator.js';
import { Responds } from '../common/responds.decorator.js';
import { type ResultsExport, resultsExportSchema } from './export.schemas.js';
import { ExportsService } from './exports.service.js';

@ApiTags('exports')
@Controller('leagues/:leagueId/export')
export class ExportsController {
  constructor(private readonly exportsService: ExportsService) {}

  @Get()
  @Responds(resultsExportSchema)
  exportResults(
    @CurrentUserId() userId: string,
    @IdParam('leagueId') leagueId: string,
  ): Promise<ResultsExport> {
    return this.exportsService.exportResults(userId, leagueId);
  }
}

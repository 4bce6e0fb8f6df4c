import { Body, Controller, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { BodyLimit } from '../common/body-limit.js';
import { RespondsNoContent } from '../common/responds.decorator.js';
import { type TrainingMatch, trainingMatchSchema } from './training.schemas.js';
import { TrainingService } from './training.service.js';

// Holds `MAX_TRAINING_DECISION_COUNT` decisions of about 120 bytes.
const UPLOAD_LIMIT_BYTES = 256 * 1024;

@ApiTags('training')
@Controller('training-matches')
export class TrainingController {
  constructor(private readonly trainingService: TrainingService) {}

  @Post()
  @BodyLimit(UPLOAD_LIMIT_BYTES)
  @RespondsNoContent()
  uploadTrainingMatch(
    @CurrentUserId() userId: string,
    @Body({ schema: trainingMatchSchema }) match: TrainingMatch,
  ): Promise<void> {
    return this.trainingService.uploadMatch(userId, match);
  }
}

import { Controller, Get } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { CurrentUserId } from '../auth/current-user.decorator.js';
import { Responds } from '../common/responds.decorator.js';
import {
  type CurrentRundowns,
  currentRundownsSchema,
} from './rundown.schemas.js';
import { RundownsService } from './rundowns.service.js';

@ApiTags('rundowns')
@Controller('me/rundowns')
export class RundownsController {
  constructor(private readonly rundownsService: RundownsService) {}

  @Get()
  @Responds(currentRundownsSchema)
  getCurrentRundowns(
    @CurrentUserId() userId: string,
  ): Promise<CurrentRundowns> {
    return this.rundownsService.getCurrentRundowns(userId);
  }
}

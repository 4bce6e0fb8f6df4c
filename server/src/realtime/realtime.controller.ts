import { Controller, Get, HttpStatus } from '@nestjs/common';
import { ApiResponse, ApiTags } from '@nestjs/swagger';
import { Public } from '../auth/access.decorators.js';
import { InvalidRequestException } from '../common/invalid-request.exception.js';
import { socketProtocolSchema } from './frame.schemas.js';

/** Puts the frames into the OpenAPI document. Upgrade requests go to `RealtimeGateway` and never reach it. */
@ApiTags('realtime')
@Controller('ws')
export class RealtimeController {
  @Get()
  @Public()
  @ApiResponse({
    status: HttpStatus.SWITCHING_PROTOCOLS,
    standardSchema: socketProtocolSchema,
  })
  openSocket(): never {
    throw new InvalidRequestException(
      'This address accepts only WebSocket connections.',
    );
  }
}

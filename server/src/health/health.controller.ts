import { Controller, Get, HttpStatus } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { Public } from '../auth/access.decorators.js';
import { ApiException } from '../common/api.exception.js';
import { Responds } from '../common/responds.decorator.js';

const healthSchema = z
  .object({ status: z.literal('ok') })
  .meta({ id: 'Health' });
type Health = z.infer<typeof healthSchema>;

@ApiTags('health')
@Controller('health')
export class HealthController {
  constructor(private readonly dataSource: DataSource) {}

  @Get()
  @Public()
  @Responds(healthSchema)
  async checkHealth(): Promise<Health> {
    try {
      await this.dataSource.query('SELECT 1');
    } catch {
      throw new ApiException(
        HttpStatus.SERVICE_UNAVAILABLE,
        'DATABASE_UNAVAILABLE',
        'Homefelt is unavailable right now.',
      );
    }
    return { status: 'ok' };
  }
}

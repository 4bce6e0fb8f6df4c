import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { createDevConfig } from '../dev/dev-config.js';
import { AppModule } from '../src/app.module.js';
import { SystemClock } from '../src/clock/system-clock.js';
import { createOpenApiDocument } from './openapi-document.js';

const rootModule = AppModule.forRoot({
  config: createDevConfig({}),
  clock: new SystemClock(),
});
// Preview mode instantiates no provider, so no database is needed.
const app = await NestFactory.create(rootModule, new FastifyAdapter(), {
  preview: true,
  logger: ['error'],
});
await writeFile(
  'openapi.json',
  `${JSON.stringify(createOpenApiDocument(app), null, 2)}\n`,
);

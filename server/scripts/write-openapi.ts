import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { createDevConfig } from '../dev/dev-config.js';
import { AppModule } from '../src/app.module.js';
import { SystemClock } from '../src/clock/system-clock.js';
import { errorBodySchema } from '../src/common/api.exception.js';

const documentBase = new DocumentBuilder()
  .setTitle('Homefelt')
  .setDescription('Amounts are integers in minor units. Timestamps are UTC.')
  .setVersion('1.2.1')
  .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
  .addSecurityRequirements('bearer')
  .addGlobalResponse({ status: 'default', standardSchema: errorBodySchema })
  .build();

const rootModule = AppModule.forRoot({
  config: createDevConfig({}),
  clock: new SystemClock(),
});
// Preview mode instantiates no provider, so no database is needed.
const app = await NestFactory.create(rootModule, new FastifyAdapter(), {
  preview: true,
  logger: ['error'],
});
const document = SwaggerModule.createDocument(app, documentBase, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});
await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);

import type { INestApplication } from '@nestjs/common';
import {
  DocumentBuilder,
  type OpenAPIObject,
  SwaggerModule,
} from '@nestjs/swagger';
import { errorBodySchema } from '../src/common/api.exception.js';

export function createOpenApiDocument(app: INestApplication): OpenAPIObject {
  const options = new DocumentBuilder()
    .setTitle('Homefelt')
    .setDescription('Amounts are integers in minor units. Timestamps are UTC.')
    .setVersion('1.0.0')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addSecurityRequirements('bearer')
    .addGlobalResponse({ status: 'default', standardSchema: errorBodySchema })
    .build();
  return SwaggerModule.createDocument(app, options, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
}

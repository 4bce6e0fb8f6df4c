import { ConsoleLogger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import {
  FastifyAdapter,
  type NestFastifyApplication,
} from '@nestjs/platform-fastify';
import type { AppDependencies } from './app-dependencies.module.js';
import { AppModule } from './app.module.js';
import { refuseMalformedUrl } from './common/api-exception.filter.js';
import {
  DEFAULT_BODY_LIMIT_BYTES,
  enableRouteBodyLimits,
} from './common/body-limit.js';
import { enableRequestLogging } from './common/request-logging.js';
import { disableResponseCaching } from './common/response-caching.js';
import { RawSocketAdapter } from './realtime/raw-socket.adapter.js';

/** Builds the application for `src/main.ts`, `dev/main.ts` and the tests. The caller makes it listen. */
export async function createApp(
  dependencies: AppDependencies,
): Promise<NestFastifyApplication> {
  const { trustedProxies, logLevel } = dependencies.config;
  const adapter = new FastifyAdapter({
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    trustProxy: trustedProxies,
    frameworkErrors: refuseMalformedUrl,
  });
  enableRouteBodyLimits(adapter);
  enableRequestLogging(adapter);
  disableResponseCaching(adapter);

  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot(dependencies),
    adapter,
    {
      abortOnError: false,
      logger: new ConsoleLogger({ json: true, logLevels: [logLevel] }),
    },
  );
  app.useSecurityHeaders();
  app.useWebSocketAdapter(new RawSocketAdapter(app));
  return app;
}

import { Logger } from '@nestjs/common';
import type { FastifyAdapter } from '@nestjs/platform-fastify';

/** Logs the route pattern rather than the URL, which can hold an invite code or a search term. */
export function enableRequestLogging(adapter: FastifyAdapter): void {
  const logger = new Logger('Request');
  adapter.getInstance().addHook('onResponse', (request, reply, done) => {
    logger.log({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
    done();
  });
}

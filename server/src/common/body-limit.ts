import { type FastifyAdapter, RouteConfig } from '@nestjs/platform-fastify';

export const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;

/** Replaces `DEFAULT_BODY_LIMIT_BYTES` for one route. */
export function BodyLimit(bodyLimitBytes: number): MethodDecorator {
  return RouteConfig({ bodyLimitBytes });
}

/** Nest has no decorator for Fastify's `bodyLimit` route option, so it travels in the route's config. */
export function enableRouteBodyLimits(adapter: FastifyAdapter): void {
  adapter.getInstance().addHook('onRoute', route => {
    if (route.config && 'bodyLimitBytes' in route.config) {
      route.bodyLimit = Number(route.config.bodyLimitBytes);
    }
  });
}

import type { ThrottlerModuleOptions } from '@nestjs/throttler';
import { MINUTE_MS } from '../clock/durations.js';
import type { AppConfig } from '../config/app-config.js';
import { getRequestUser } from './current-user.decorator.js';

/** Both limits count per route. The address limit is the higher one because a table of players shares one Wi-Fi. */
export function createRateLimitOptions(
  config: AppConfig,
): ThrottlerModuleOptions {
  return {
    setHeaders: false,
    throttlers: [
      {
        name: 'user',
        ttl: MINUTE_MS,
        limit: config.userRequestsPerMinute,
        skipIf: context => getRequestUser(context) === null,
        getTracker: request => request.user.id,
      },
      {
        name: 'address',
        ttl: MINUTE_MS,
        limit: config.addressRequestsPerMinute,
      },
    ],
  };
}

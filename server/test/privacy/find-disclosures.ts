import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { OpenAPIObject } from '@nestjs/swagger';
import type { TestSocket } from '../support/test-socket.js';
import { CITY_IDS, type TestUser } from '../support/user-factories.js';

const openApi: OpenAPIObject = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

/** Read from the API description, so that a new route is searched without a change here. */
const GET_PATHS = Object.keys(openApi.paths).filter(
  path => openApi.paths[path].get && path !== '/ws',
);

/** The required query parameters of all GET routes. Generated display names start with "Player". */
const QUERY = { query: 'Player', cityId: CITY_IDS.austin };

/** Returns the first path segment of each GET route whose response to `viewer` matches `pattern`. */
export async function searchResponses(
  viewer: TestUser,
  pathParameters: Record<string, string | null | undefined>,
  pattern: RegExp,
): Promise<Set<string>> {
  const sources = new Set<string>();
  for (const path of GET_PATHS) {
    const url = path.replaceAll(
      /{(\w+)}/g,
      (_match, name) => pathParameters[name] ?? randomUUID(),
    );
    const { status, text } = await viewer.api.get(url).query(QUERY);
    if (status === 400 || status >= 500) {
      throw new Error(
        `GET ${path} answered ${status} and was not searched: ${text}`,
      );
    }
    if (pattern.test(text)) {
      sources.add(`/${path.split('/')[1]}`);
    }
  }
  return sources;
}

/** Returns the kind of each channel on which `socket` received an event that matches `pattern`. */
export function searchEvents(socket: TestSocket, pattern: RegExp): Set<string> {
  const channels = socket.frames.flatMap(frame =>
    frame.type === 'event' && pattern.test(JSON.stringify(frame.event))
      ? frame.channel
      : [],
  );
  return new Set(channels.map(channel => `${channel.split(':')[0]} events`));
}

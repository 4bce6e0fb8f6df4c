import { randomUUID } from 'node:crypto';
import { formatPath, OPERATIONS } from '../api/support/operations.js';
import type { TestSocket } from '../support/test-socket.js';
import { CITY_IDS, type TestUser } from '../support/user-factories.js';

/** Read from the API description, so that a new route is searched without a change here. */
const GET_OPERATIONS = OPERATIONS.filter(
  ({ method, path }) => method === 'get' && path !== '/ws',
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
  for (const operation of GET_OPERATIONS) {
    const url = formatPath(
      operation,
      name => pathParameters[name] ?? randomUUID(),
    );
    const { status, text } = await viewer.api.get(url).query(QUERY);
    if (status === 400 || status >= 500) {
      throw new Error(
        `${operation.name} answered ${status} and was not searched: ${text}`,
      );
    }
    if (pattern.test(text)) {
      sources.add(`/${operation.path.split('/')[1]}`);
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

import { z } from 'zod';
import { hasErrorStatus } from '../store/api/apiError';
import type { RootState } from '../store/createStore';
import { keepFirstPage } from './keepFirstPage';
import { OFFLINE_ENDPOINT_NAMES } from './offlineEndpoints';

const CACHE_FORMAT_VERSION = 1;
/** Android reads at most 2 MB a value, and a character takes up to 3 bytes. */
export const MAX_CACHE_LENGTH = 600_000;

const cacheEntrySchema = z.object({
  endpointName: z.string(),
  arg: z.unknown().optional(),
  value: z.union([z.array(z.unknown()), z.looseObject({})]),
});

const storedCacheSchema = z.object({
  version: z.literal(CACHE_FORMAT_VERSION),
  entries: z.array(cacheEntrySchema),
});

export type CachedQuery = NonNullable<
  RootState['serverApi']['queries'][string]
>;

/** No screen opens without the account. Other responses rank by the time of their fetch. */
function getPriority({
  endpointName,
  fulfilledTimeStamp = 0,
}: CachedQuery): number {
  return endpointName === 'getAccount' ? Infinity : fulfilledTimeStamp;
}

/** Highest priority first. A 404 means that the user has lost access, so its earlier data is omitted. */
export function listOfflineQueries(state: RootState): CachedQuery[] {
  return Object.values(state.serverApi.queries)
    .filter(query => query !== undefined)
    .filter(query => OFFLINE_ENDPOINT_NAMES.has(query.endpointName))
    .filter(query => query.data !== undefined)
    .filter(query => !hasErrorStatus(query.error, 404))
    .sort((first, second) => getPriority(second) - getPriority(first));
}

/** Serializes those of `queries` that fit in `MAX_CACHE_LENGTH`, preferring the earlier ones. */
export function serializeCache(queries: CachedQuery[]): string {
  const entryTexts: string[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const { endpointName, originalArgs, data } of queries) {
    const entryText = JSON.stringify({
      endpointName,
      arg: originalArgs,
      value: keepFirstPage(data),
    });
    if (entryText.length <= remainingLength) {
      entryTexts.push(entryText);
      remainingLength -= entryText.length;
    }
  }
  return `{"version":${CACHE_FORMAT_VERSION},"entries":[${entryTexts.join()}]}`;
}

/** Throws if `text` is not the output of `serializeCache`. */
export function parseCache(text: string): z.infer<typeof cacheEntrySchema>[] {
  return storedCacheSchema.parse(JSON.parse(text)).entries;
}

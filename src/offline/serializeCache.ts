import { z } from 'zod';
import type { RootState } from '../store/createStore';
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

const pagedDataSchema = z.object({
  pages: z.array(z.unknown()),
  pageParams: z.array(z.unknown()),
});

function keepFirstPage(data: unknown): unknown {
  const pagedData = pagedDataSchema.safeParse(data).data;
  if (pagedData === undefined) {
    return data;
  }
  return {
    pages: pagedData.pages.slice(0, 1),
    pageParams: pagedData.pageParams.slice(0, 1),
  };
}

/** The most recently fetched offline responses that fit in `MAX_CACHE_LENGTH`. */
export function serializeCache(state: RootState): string {
  const queries = Object.values(state.serverApi.queries)
    .filter(query => query !== undefined)
    .filter(query => OFFLINE_ENDPOINT_NAMES.has(query.endpointName))
    .filter(query => query.data !== undefined)
    .sort((a, b) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0));

  const entries: unknown[] = [];
  const storedCache = { version: CACHE_FORMAT_VERSION, entries };
  let remainingLength = MAX_CACHE_LENGTH - JSON.stringify(storedCache).length;
  for (const { endpointName, originalArgs, data } of queries) {
    const entry = {
      endpointName,
      arg: originalArgs,
      value: keepFirstPage(data),
    };
    const entryLength = JSON.stringify(entry).length + ','.length;
    if (entryLength <= remainingLength) {
      entries.push(entry);
      remainingLength -= entryLength;
    }
  }
  return JSON.stringify(storedCache);
}

/** Throws if `text` is not the output of `serializeCache`. */
export function parseCache(text: string): z.infer<typeof cacheEntrySchema>[] {
  return storedCacheSchema.parse(JSON.parse(text)).entries;
}

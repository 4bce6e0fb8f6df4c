import type { InfiniteData } from '@reduxjs/toolkit/query';

function isInfiniteData(data: unknown): data is InfiniteData<unknown, unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Drops the later pages of an infinite query's `data`. Other data is returned unchanged. */
export function keepFirstPage(data: unknown): unknown {
  if (!isInfiniteData(data) || data.pages.length <= 1) {
    return data;
  }
  return {
    pages: data.pages.slice(0, 1),
    pageParams: data.pageParams.slice(0, 1),
  };
}

import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { isApiError, NO_RESPONSE_ERROR, type ApiError } from './apiError';

/** Undefined requests the first page. */
export type PageCursor = string | undefined;

interface Page {
  nextCursor: string | null;
}

/** `infiniteQueryOptions` for a route that answers `{ items, nextCursor }`. */
export const CURSOR_PAGING = {
  initialPageParam: undefined,
  getNextPageParam: (lastPage: Page): string | null => lastPage.nextCursor,
};

/** `initiate` options for a request whose reply the caller stores itself. */
export const UNCACHED = { subscribe: false, forceRefetch: true } as const;

/** Converts a dispatched generated endpoint into the result of a `queryFn`. */
export async function toQueryResult<Data>(request: {
  unwrap(): Promise<Data>;
}): Promise<{ data: Data } | { error: ApiError }> {
  try {
    return { data: await request.unwrap() };
  } catch (error) {
    // An aborted request rejects with an error that is not an `ApiError`.
    return { error: isApiError(error) ? error : NO_RESPONSE_ERROR };
  }
}

interface QueryEndpoint<Arg, Data> {
  initiate(
    arg: Arg,
    options: typeof UNCACHED,
  ): ThunkAction<{ unwrap(): Promise<Data> }, unknown, unknown, UnknownAction>;
}

/** Requests a generated `endpoint` on behalf of a `queryFn`. */
export function fetchUncached<Arg, Data>(
  dispatch: BaseQueryApi['dispatch'],
  endpoint: QueryEndpoint<Arg, Data>,
  arg: NoInfer<Arg>,
): Promise<{ data: Data } | { error: ApiError }> {
  return toQueryResult(dispatch(endpoint.initiate(arg, UNCACHED)));
}

import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import axios, { type AxiosResponse } from 'axios';
import { z } from 'zod';
import type { RootState } from '../createStore';
import {
  authTokenRejected,
  reachabilityChanged,
  selectIsOffline,
} from '../slices/connectionSlice';
import type { StoreDependencies } from '../storeDependencies';
import {
  NO_RESPONSE_ERROR,
  UNEXPECTED_ERROR_MESSAGE,
  type ApiError,
} from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** The request shape that the generated endpoints produce. */
interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
}

type ApiResult = { data: unknown } | { error: ApiError };

const errorBodySchema = z
  .object({ code: z.string(), message: z.string() })
  // A proxy in front of the server can answer with any body.
  .catch({ code: 'unexpected_response', message: UNEXPECTED_ERROR_MESSAGE });

/** A captive Wi-Fi portal answers every request with its own page. */
function isWebPage(response: AxiosResponse): boolean {
  return String(response.headers['content-type']).startsWith('text/html');
}

/** Resolves to null when the server did not answer. */
async function fetchResponse(
  request: ApiRequest,
  { services, credentials }: StoreDependencies,
): Promise<AxiosResponse | null> {
  try {
    const response = await axios.request({
      adapter: services.network.httpAdapter,
      baseURL: services.network.serverOrigin,
      url: request.url,
      method: request.method,
      params: request.params,
      data: request.body,
      headers: {
        Authorization: credentials && `Bearer ${credentials.authToken}`,
        // Without a body, axios would declare a form.
        'Content-Type': request.body !== undefined && 'application/json',
      },
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
    });
    return isWebPage(response) ? null : response;
  } catch (error) {
    if (axios.isAxiosError(error)) {
      return null;
    }
    throw error;
  }
}

export async function sendApiRequest(
  request: ApiRequest,
  { dispatch, extra, getState }: BaseQueryApi,
): Promise<ApiResult> {
  const dependencies = extra as StoreDependencies;
  const response = await fetchResponse(request, dependencies);
  const isOffline = response === null;
  if (isOffline !== selectIsOffline(getState() as RootState)) {
    dispatch(reachabilityChanged(!isOffline));
  }

  if (isOffline) {
    return { error: NO_RESPONSE_ERROR };
  }
  if (response.status < 400) {
    return { data: response.data };
  }
  if (response.status === 401 && dependencies.credentials !== null) {
    dispatch(authTokenRejected());
  }
  return {
    error: { status: response.status, ...errorBodySchema.parse(response.data) },
  };
}

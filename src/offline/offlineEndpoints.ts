import { accountEndpoints } from '../store/api/accountEndpoints';

/**
 * The queries whose responses are readable without a connection. Importing
 * their modules also injects them, which restoring the cache requires.
 */
const OFFLINE_ENDPOINTS = [accountEndpoints.endpoints.getAccount];

export const OFFLINE_ENDPOINT_NAMES: ReadonlySet<string | undefined> = new Set(
  OFFLINE_ENDPOINTS.map(endpoint => endpoint.name),
);

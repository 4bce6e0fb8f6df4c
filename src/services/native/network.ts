import axios from 'axios';
import type { Network } from '../deviceServices';
import { openWebSocket } from '../openWebSocket';

const ORIGIN_PATTERN = /^(https?:\/\/[^/\s]+)\/?$/;

export function createNetwork(configuredOrigin: string | undefined): Network {
  const serverOrigin = configuredOrigin?.match(ORIGIN_PATTERN)?.[1];
  if (serverOrigin === undefined) {
    throw new Error(
      `SERVER_ORIGIN must be an http(s) URL without a path, but is ${configuredOrigin}`,
    );
  }
  return {
    serverOrigin,
    httpAdapter: axios.getAdapter(axios.defaults.adapter),
    openSocket: openWebSocket,
  };
}

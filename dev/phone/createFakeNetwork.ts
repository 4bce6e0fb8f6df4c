import axios, { AxiosError } from 'axios';
import type { InternalAxiosRequestConfig } from 'axios';
import type {
  Network,
  SocketConnection,
  SocketHandlers,
} from '../../src/services/deviceServices';
import { openWebSocket } from '../../src/services/openWebSocket';
import { SERVER_ORIGIN } from '../serverOrigin';
import type { PhoneStore } from './phoneStore';

function createFailedConnection(handlers: SocketHandlers): SocketConnection {
  setTimeout(() => handlers.onClose(), 0);
  return { send: () => {}, close: () => {} };
}

/** The browser's network, cut off while the phone is in airplane mode. */
export function createFakeNetwork(phoneStore: PhoneStore): Network {
  const sendRequest = axios.getAdapter('xhr');

  function assertConnected(config: InternalAxiosRequestConfig): void {
    if (phoneStore.getState().isAirplaneMode) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
  }

  return {
    serverOrigin: SERVER_ORIGIN,

    httpAdapter: async config => {
      assertConnected(config);
      const response = await sendRequest(config);
      // A response that arrives after airplane mode was switched on is lost.
      assertConnected(config);
      return response;
    },

    openSocket: (url, handlers) => {
      if (phoneStore.getState().isAirplaneMode) {
        return createFailedConnection(handlers);
      }
      const unsubscribe = phoneStore.subscribeToField('isAirplaneMode', () =>
        connection.close(),
      );
      const connection = openWebSocket(url, {
        ...handlers,
        onClose: () => {
          unsubscribe();
          handlers.onClose();
        },
      });
      return connection;
    },
  };
}

import type { RandomSource } from '@homefelt/domain';
import axios, {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { WebSocket } from 'ws';
import type {
  Network,
  SocketConnection,
  SocketHandlers,
} from '../../src/services/deviceServices';
import type { ServerFrame } from '../../src/store/api/generated/realtime';

const FAULT_RATES = {
  duplicateRequest: 0.2,
  lostResponse: 0.1,
  delayedEvent: 0.1,
  duplicateEvent: 0.05,
};
const MAX_DELAY_MS = 60;

type Fault = keyof typeof FAULT_RATES;

const sendRequest = axios.getAdapter('http');

/** Reaches the real server, and injects faults that `random` chooses. */
export class UnreliableNetwork implements Network {
  isConnected = true;
  private readonly sockets: WebSocket[] = [];

  constructor(
    readonly serverOrigin: string,
    private readonly random: RandomSource,
  ) {}

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    if (!isConnected) {
      this.sockets.splice(0).forEach(socket => socket.terminate());
    }
  }

  readonly httpAdapter = async (
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> => {
    const networkError = new AxiosError(
      'Network Error',
      AxiosError.ERR_NETWORK,
      config,
    );
    if (!this.isConnected) {
      throw networkError;
    }
    const isWrite = config.method !== 'get';
    if (isWrite && this.drawFault('duplicateRequest')) {
      // The delay lets the copy arrive after later writes to the same entry.
      this.runDelayed(() => Promise.allSettled([sendRequest(config)]));
    }

    const response = await sendRequest(config);
    if (!this.isConnected || (isWrite && this.drawFault('lostResponse'))) {
      throw networkError;
    }
    return response;
  };

  openSocket(url: string, handlers: SocketHandlers): SocketConnection {
    const socket = new WebSocket(url);
    socket.on('open', () => handlers.onOpen());
    socket.on('message', data => this.deliverFrame(String(data), handlers));
    socket.on('error', () => handlers.onClose());
    socket.on('close', () => handlers.onClose());
    this.sockets.push(socket);
    if (!this.isConnected) {
      socket.terminate();
    }
    return socket;
  }

  private deliverFrame(text: string, handlers: SocketHandlers): void {
    const frame: ServerFrame = JSON.parse(text);
    const isEvent = frame.type === 'event';
    if (isEvent && this.drawFault('duplicateEvent')) {
      this.runDelayed(() => handlers.onMessage(text));
    }
    if (isEvent && this.drawFault('delayedEvent')) {
      this.runDelayed(() => handlers.onMessage(text));
    } else {
      handlers.onMessage(text);
    }
  }

  private drawFault(fault: Fault): boolean {
    return this.random() < FAULT_RATES[fault];
  }

  private runDelayed(callback: () => unknown): void {
    setTimeout(callback, this.random() * MAX_DELAY_MS);
  }
}

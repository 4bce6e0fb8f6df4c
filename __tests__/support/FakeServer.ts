import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import type { Network } from '../../src/services/deviceServices';
import { FakeSocket } from './FakeSocket';

interface FakeRequest {
  /** Method and path, such as "GET /leagues". */
  route: string;
  params: Record<string, unknown>;
  body: unknown;
  authorization: unknown;
}

/** An in-memory `Network`. A route without a reply answers 404. */
export class FakeServer implements Network {
  readonly serverOrigin = 'https://server.invalid';
  readonly sockets: FakeSocket[] = [];
  private readonly requests: FakeRequest[] = [];
  private readonly handlers = new Map();
  private isReachable = true;

  /** `handler` returns `{ status, data }`, or null to lose the response. */
  handle(route: string, handler: (request: FakeRequest) => unknown) {
    this.handlers.set(route, handler);
    return this;
  }

  /** `data` is the response body, or a function of the request that returns it. */
  reply(route: string, data: unknown = null) {
    return this.handle(route, async request => ({
      status: 200,
      data: typeof data === 'function' ? await data(request) : data,
    }));
  }

  refuse(route: string, status: number, message: string, code = 'refused') {
    return this.handle(route, () => ({ status, data: { code, message } }));
  }

  /** Leaves requests to `route` unanswered. */
  hold(route: string) {
    return this.handle(route, () => new Promise(() => {}));
  }

  setReachable(isReachable: boolean) {
    this.isReachable = isReachable;
    if (!isReachable) {
      this.sockets.forEach(socket => socket.disconnect());
    }
    return this;
  }

  getRequests(route: string) {
    return this.requests.filter(request => request.route === route);
  }

  /** Sends a realtime event to every open socket. Call it inside `act`. */
  publish(event: object, channel = 'user:viewer') {
    this.sockets.forEach(socket =>
      socket.deliverFrame({ type: 'event', channel, event }),
    );
  }

  readonly httpAdapter = async (config: InternalAxiosRequestConfig) => {
    const response = this.isReachable ? await this.answerRequest(config) : null;
    if (response === null) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return { statusText: '', headers: {}, config, ...response };
  };

  openSocket(_url, handlers) {
    const socket = new FakeSocket(handlers);
    this.sockets.push(socket);
    Promise.resolve().then(() =>
      this.isReachable ? handlers.onOpen() : socket.disconnect(),
    );
    return socket;
  }

  private answerRequest(config: InternalAxiosRequestConfig) {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: config.data && JSON.parse(config.data),
      authorization: config.headers.Authorization,
    };
    this.requests.push(request);

    const handler = this.handlers.get(request.route);
    if (handler === undefined) {
      const message = `FakeServer has no reply for ${request.route}`;
      return { status: 404, data: { code: 'not_found', message } };
    }
    return handler(request);
  }
}

import { expect } from '@playwright/test';
import type { Page, Request, Route, WebSocket } from '@playwright/test';

/** A method and a path without its query. A segment such as `:id` matches any value. */
export type Endpoint =
  `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

interface ErrorResponse {
  status: number;
  code: string;
  message: string;
}

const SERVER_ERROR: ErrorResponse = {
  status: 500,
  code: 'INTERNAL_SERVER_ERROR',
  message: 'Something went wrong on our side. Try again.',
};

/** Intercepts one phone's API requests, to reach states that real data does not produce. */
export class PhoneNetwork {
  private readonly activeRequests = new Set<Request>();
  private readonly heldRoutes: Route[] = [];
  private readonly answeredSockets: WebSocket[] = [];

  constructor(
    private readonly page: Page,
    private readonly serverOrigin: string,
  ) {
    page.on('request', request => this.activeRequests.add(request));
    page.on('requestfinished', request => this.activeRequests.delete(request));
    page.on('requestfailed', request => this.activeRequests.delete(request));
    page.on('websocket', socket =>
      socket.once('framereceived', () => this.answeredSockets.push(socket)),
    );
  }

  /** Leaves requests to `endpoint` unanswered. */
  holdResponse(endpoint: Endpoint): Promise<void> {
    return this.interceptRequests(endpoint, async route => {
      this.activeRequests.delete(route.request());
      this.heldRoutes.push(route);
    });
  }

  failResponse(
    endpoint: Endpoint,
    { status, ...json }: ErrorResponse = SERVER_ERROR,
  ): Promise<void> {
    return this.interceptRequests(endpoint, route =>
      route.fulfill({ status, json }),
    );
  }

  replaceResponse<Body>(endpoint: Endpoint, json: Body): Promise<void> {
    return this.interceptRequests(endpoint, route => route.fulfill({ json }));
  }

  /** Passes the server's real response through `editBody`. */
  editResponse<Body>(
    endpoint: Endpoint,
    editBody: (body: Body) => Body,
  ): Promise<void> {
    return this.interceptRequests(endpoint, async route => {
      const response = await route.fetch();
      await route.fulfill({ response, json: editBody(await response.json()) });
    });
  }

  /** Ends every interception. Held requests continue to the server. */
  restoreResponses(): Promise<void> {
    this.heldRoutes.length = 0;
    return this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  /** Keeps held writes from reaching the server. */
  async abortHeldRequests(): Promise<void> {
    await Promise.all(this.heldRoutes.splice(0).map(route => route.abort()));
  }

  /** Waits until every request that is not held has ended. */
  async waitUntilIdle(): Promise<void> {
    await expect
      .poll(() => [...this.activeRequests].map(request => request.url()))
      .toEqual([]);
  }

  /** Waits until the app has an authenticated socket. Earlier events do not reach it. */
  async waitForSocket(): Promise<void> {
    await expect
      .poll(() => this.answeredSockets.some(socket => !socket.isClosed()))
      .toBe(true);
  }

  private async interceptRequests(
    endpoint: Endpoint,
    handleRoute: (route: Route) => Promise<void>,
  ): Promise<void> {
    const [method, path] = endpoint.split(' ');
    const pathPattern = new RegExp(`^${path.replaceAll(/:\w+/g, '[^/]+')}$`);
    await this.page.route(
      url => url.origin === this.serverOrigin && pathPattern.test(url.pathname),
      route =>
        route.request().method() === method
          ? handleRoute(route)
          : route.fallback(),
    );
  }
}

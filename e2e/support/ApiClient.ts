/** Calls the server's REST API. A response outside 2xx throws. */
export class ApiClient {
  constructor(
    private readonly origin: string,
    private readonly authToken?: string,
  ) {}

  get<Body>(path: string): Promise<Body> {
    return this.sendRequest('GET', path);
  }

  post<Body = unknown>(path: string, body?: object): Promise<Body> {
    return this.sendRequest('POST', path, body);
  }

  put<Body = unknown>(path: string, body?: object): Promise<Body> {
    return this.sendRequest('PUT', path, body);
  }

  patch<Body = unknown>(path: string, body?: object): Promise<Body> {
    return this.sendRequest('PATCH', path, body);
  }

  delete<Body = unknown>(path: string): Promise<Body> {
    return this.sendRequest('DELETE', path);
  }

  private async sendRequest<Body>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Body> {
    const response = await fetch(`${this.origin}${path}`, {
      method,
      headers: {
        ...(this.authToken && { authorization: `Bearer ${this.authToken}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }
}

import supertest from 'supertest';

export type ApiClient = supertest.Agent;

export function createApiClient(origin: string, token?: string): ApiClient {
  const client = supertest.agent(origin);
  return token ? client.auth(token, { type: 'bearer' }) : client;
}

import type { Response } from 'supertest';
import { describe, expect, it } from 'vitest';
import { errorBodySchema } from '../../src/common/api.exception.js';
import type { ApiClient } from '../support/api-client.js';
import { startTestServer } from '../support/test-server.js';
import { createTestAdmin } from '../support/user-factories.js';
import { type Operation, OPERATIONS } from './support/operations.js';
import { createPopulatedUser } from './support/populated-user.js';
import {
  type GeneratedRequest,
  RequestGenerator,
} from './support/request-generator.js';

const MAX_REPORTED_LENGTH = 300;

// A rate-limited request would pass without reaching its handler.
const server = await startTestServer({
  config: {
    userRequestsPerMinute: Number.MAX_SAFE_INTEGER,
    addressRequestsPerMinute: Number.MAX_SAFE_INTEGER,
  },
});
const reader = await createPopulatedUser(server);
const stranger = await createPopulatedUser(server);
const admin = await createTestAdmin(server);

function sendRequest(
  api: ApiClient,
  { method }: Operation,
  { url, body }: GeneratedRequest,
) {
  const request = api[method](url);
  return body === undefined ? request : request.type('json').send(body);
}

/** Whether `response` is a success, a page or a refusal with the standard error body. */
function isHandled({ status, type, body }: Response): boolean {
  if (status >= 500) {
    return false;
  }
  return (
    status < 400 ||
    type === 'text/html' ||
    errorBodySchema.strict().safeParse(body).success
  );
}

describe('requests derived from openapi.json', () => {
  it.each(OPERATIONS)('cause no server error on $name', async operation => {
    const user =
      operation.method === 'get' ? reader : await createPopulatedUser(server);
    const { api } = operation.access === 'admin' ? admin : user;
    const generator = new RequestGenerator(
      user.fieldValues,
      stranger.fieldValues,
    );
    const requests = [
      ...generator.generateInvalidRequests(operation),
      generator.generateValidRequest(operation),
    ];

    const responses = await Promise.all(
      requests.map(request => sendRequest(api, operation, request)),
    );

    const unhandledRequests = requests.filter(
      (_request, index) => !isHandled(responses[index]),
    );
    expect(
      unhandledRequests.map(({ url, body }) =>
        `${url} ${body}`.slice(0, MAX_REPORTED_LENGTH),
      ),
    ).toEqual([]);
  });
});

describe('a malformed request', () => {
  it.each([
    {
      name: 'truncated JSON',
      contentType: 'application/json',
      body: '{"email":',
      expectedStatus: 400,
    },
    {
      name: 'a __proto__ key',
      contentType: 'application/json',
      body: '{"__proto__":{}}',
      expectedStatus: 400,
    },
    {
      name: 'deep nesting',
      contentType: 'application/json',
      body: '['.repeat(30_000) + ']'.repeat(30_000),
      expectedStatus: 400,
    },
    {
      name: 'an oversized body',
      contentType: 'application/json',
      body: JSON.stringify('a'.repeat(70_000)),
      expectedStatus: 413,
    },
    {
      name: 'an unknown content type',
      contentType: 'application/xml',
      body: '<email/>',
      expectedStatus: 415,
    },
  ])(
    'with $name gets $expectedStatus and the error body',
    async ({ contentType, body, expectedStatus }) => {
      const response = await server.api
        .post('/auth/request')
        .type(contentType)
        .send(body);

      expect(response.status).toBe(expectedStatus);
      expect(Object.keys(response.body)).toEqual(['code', 'message']);
    },
  );

  it.each([
    { url: '/unknown', expectedStatus: 404 },
    { url: '/%zz', expectedStatus: 400 },
  ])(
    'for $url gets $expectedStatus and the error body',
    async ({ url, expectedStatus }) => {
      const response = await server.api.get(url);

      expect(response.status).toBe(expectedStatus);
      expect(Object.keys(response.body)).toEqual(['code', 'message']);
    },
  );
});

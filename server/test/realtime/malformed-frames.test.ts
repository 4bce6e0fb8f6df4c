import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CloseCode } from '../../src/realtime/close-code.js';
import { startTestServer } from '../support/test-server.js';
import {
  connectTestSocket,
  openAnonymousSocket,
} from '../support/test-socket.js';
import { createTestUser } from '../support/user-factories.js';

const INVALID_UTF8_CLOSE_CODE = 1007;
const TOO_LARGE_CLOSE_CODE = 1009;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };

const server = await startTestServer({ config: { logLevel: 'fatal' } });

describe('a malformed frame', () => {
  it.each([
    {
      name: 'truncated JSON',
      message: '{"type":',
      expectedCode: CloseCode.PolicyViolation,
    },
    {
      name: 'an unknown type',
      message: '{"type":"deal"}',
      expectedCode: CloseCode.PolicyViolation,
    },
    {
      name: 'a field of the wrong type',
      message: '{"type":"subscribe","channel":7}',
      expectedCode: CloseCode.PolicyViolation,
    },
    {
      name: 'a second authentication',
      message: '{"type":"authenticate","token":""}',
      expectedCode: CloseCode.PolicyViolation,
    },
    {
      name: 'invalid UTF-8',
      message: Buffer.from([0xff, 0xfe]),
      expectedCode: INVALID_UTF8_CLOSE_CODE,
    },
    {
      name: 'an oversized payload',
      message: 'a'.repeat(2000),
      expectedCode: TOO_LARGE_CLOSE_CODE,
    },
  ])(
    'with $name closes its socket with $expectedCode',
    async ({ message, expectedCode }) => {
      const socket = await connectTestSocket(
        server,
        await createTestUser(server),
      );

      socket.webSocket.send(message, { binary: false });

      expect(await socket.waitForClose()).toBe(expectedCode);
    },
  );

  it('closes its socket, whatever bytes or JSON it holds', async () => {
    const property = fc.asyncProperty(
      fc.oneof(fc.uint8Array(), fc.json({ maxDepth: 1 })),
      async message => {
        const socket = await openAnonymousSocket(server);

        socket.webSocket.send(message);

        expect(await socket.waitForClose()).toBe(CloseCode.PolicyViolation);
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it("leaves the user's other socket open", async () => {
    const user = await createTestUser(server);
    const [faultySocket, otherSocket] = [
      await connectTestSocket(server, user),
      await connectTestSocket(server, user),
    ];

    faultySocket.webSocket.send('null');
    await faultySocket.waitForClose();

    expect(await otherSocket.sendHeartbeat()).toMatchObject({
      type: 'heartbeat',
    });
  });
});

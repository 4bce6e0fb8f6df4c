import { describe, expect, it } from 'vitest';
import {
  createTestEntry,
  createTestTable,
  sendEntry,
} from '../support/session-factories.js';
import { requestSignInCode, verifySignInCode } from '../support/sign-in.js';
import { connectTestSocket } from '../support/test-socket.js';
import { dropConnectionsDuringEntry } from './support/database-faults.js';
import {
  routeThrough,
  startHealthyServer,
  startServerProcess,
} from './support/server-process.js';

const DISTINCTIVE_AMOUNT = 8_675_309;

const server = await startHealthyServer();

describe('the log', () => {
  it('has no token, code, email or amount, even after a failed query', async () => {
    const { league, session, member } = await createTestTable(server);
    const serverProcess = await startServerProcess(server);
    const code = await requestSignInCode(serverProcess, member.email);
    const { body: credentials } = await verifySignInCode(
      serverProcess,
      member.email,
      code,
    );
    const author = routeThrough(serverProcess, {
      ...member,
      token: credentials.token,
    });

    await connectTestSocket(serverProcess, author);
    await serverProcess.api.get(`/join/${league.inviteCode}`);
    await createTestEntry(session, author, { amount: DISTINCTIVE_AMOUNT });
    await dropConnectionsDuringEntry(
      server,
      serverProcess,
      sendEntry(session, author, { amount: DISTINCTIVE_AMOUNT }),
    );
    await serverProcess.stop('SIGTERM');

    const secrets = [
      credentials.token,
      code,
      member.email,
      league.inviteCode,
      DISTINCTIVE_AMOUNT,
    ];
    expect(serverProcess.getOutput()).toContain('QueryFailedError');
    expect(serverProcess.getOutput()).not.toMatch(
      new RegExp(`\\b(${secrets.join('|')})\\b`),
    );
  });

  it('has a JSON line for each request', async () => {
    const serverProcess = await startServerProcess(server);

    await serverProcess.api.get('/health');
    await serverProcess.stop('SIGTERM');

    const messages = serverProcess
      .getOutput()
      .trim()
      .split('\n')
      .map(line => JSON.parse(line).message);
    expect(messages).toContainEqual({
      method: 'GET',
      route: '/health',
      status: 200,
      durationMs: expect.any(Number),
    });
  });
});

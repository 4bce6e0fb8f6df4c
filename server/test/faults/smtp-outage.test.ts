import { describe, expect, it } from 'vitest';
import { MailInbox } from '../../dev/mail-inbox.js';
import { MINUTE_MS } from '../../src/clock/durations.js';
import {
  requestSignInCode,
  sendCodeRequest,
  verifySignInCode,
} from '../support/sign-in.js';
import { generateEmail } from '../support/user-factories.js';
import {
  type ServerProcess,
  startHealthyServer,
  startServerProcess,
} from './support/server-process.js';

const server = await startHealthyServer();

async function startProcessWithoutSmtp(): Promise<ServerProcess> {
  const mailInbox = new MailInbox();
  const serverProcess = await startServerProcess(server, {
    SMTP_URL: await mailInbox.listen(),
  });
  await mailInbox.close();
  return serverProcess;
}

describe('while SMTP is down', () => {
  it('a code request gets 503, and does not count towards the resend limit', async () => {
    const serverProcess = await startProcessWithoutSmtp();
    const email = generateEmail();
    await sendCodeRequest(serverProcess, email).expect(503);

    const retryResponse = await sendCodeRequest(server, email);

    expect(retryResponse.status).toBe(204);
  });

  it('a failed resend leaves the delivered code valid', async () => {
    const serverProcess = await startProcessWithoutSmtp();
    const email = generateEmail();
    server.clock.advanceBy(-MINUTE_MS);
    const code = await requestSignInCode(server, email);
    await sendCodeRequest(serverProcess, email).expect(503);

    const response = await verifySignInCode(serverProcess, email, code);

    expect(response.status).toBe(200);
  });
});

import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { beforeEach, onTestFinished } from 'vitest';
import { type ApiClient, createApiClient } from '../../support/api-client.js';
import { startTestServer, type TestServer } from '../../support/test-server.js';
import { waitUntil } from '../../support/wait-until.js';

const LISTENING_LOG_LINE = /Listening on (http:\/\/[\d.:]+)"/;

export interface ServerProcess extends Pick<
  TestServer,
  'origin' | 'api' | 'mailInbox'
> {
  /** The `application_name` of its database connections. */
  applicationName: string;
  /** Everything written to stdout and stderr so far. */
  getOutput(): string;
  /** Resolves when the process has exited. */
  stop(signal: NodeJS.Signals): Promise<void>;
}

/** Starts the server through which a fault test arranges and observes. Its clock agrees with those of real processes. */
export async function startHealthyServer(): Promise<TestServer> {
  const server = await startTestServer();
  beforeEach(() => server.clock.setTime(new Date()));
  return server;
}

/** Runs the production build on the database of `server`, until the current test ends. */
export async function startServerProcess(
  { config, mailInbox }: TestServer,
  variables: NodeJS.ProcessEnv = {},
): Promise<ServerProcess> {
  const applicationName = randomUUID();
  const child = spawn(process.execPath, ['dist/main.js'], {
    env: {
      DATABASE_URL: config.databaseUrl,
      PGAPPNAME: applicationName,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: config.publicUrl,
      SMTP_URL: config.smtpUrl,
      MAIL_FROM: config.mailFrom,
      AUTH_SECRET: config.authSecret,
      ...variables,
    },
  });
  const exit = once(child, 'close');
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));

  async function stopProcess(signal: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    await exit;
  }
  onTestFinished(() => stopProcess('SIGKILL'));

  const origin = await waitUntil(() => {
    if (child.exitCode !== null) {
      throw new Error(`server exited with code ${child.exitCode}: ${output}`);
    }
    return output.match(LISTENING_LOG_LINE)?.[1];
  });
  return {
    origin,
    api: createApiClient(origin),
    mailInbox,
    applicationName,
    getOutput: () => output,
    stop: stopProcess,
  };
}

/** Returns `user` with an API client that talks to `serverProcess`. */
export function routeThrough<User extends { token: string; api: ApiClient }>(
  serverProcess: ServerProcess,
  user: User,
): User {
  return { ...user, api: createApiClient(serverProcess.origin, user.token) };
}

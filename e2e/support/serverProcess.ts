import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { SERVER_DIRECTORY } from './paths';

const HEALTH_POLL_INTERVAL_MS = 100;

export interface ServerProcess {
  origin: string;
  /** Returns what the process has printed since the previous call. */
  readOutput(): string;
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

function isHealthy(origin: string): Promise<boolean> {
  return fetch(`${origin}/health`).then(
    response => response.ok,
    () => false,
  );
}

/** Runs the server's dev entry, which creates, migrates and seeds its database. */
export async function startServerProcess(
  databaseUrl: string,
  hasDemoData: boolean,
): Promise<ServerProcess> {
  const port = await findFreePort();
  const origin = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['build/dev/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      DEMO_DATA: String(hasDemoData),
      HOST: '127.0.0.1',
      PORT: String(port),
    },
  });
  const closed = once(child, 'close');
  const outputChunks: string[] = [];
  child.stdout.on('data', chunk => outputChunks.push(String(chunk)));
  child.stderr.on('data', chunk => outputChunks.push(String(chunk)));

  while (!(await isHealthy(origin))) {
    if (child.exitCode !== null) {
      throw new Error(
        `The server exited with code ${child.exitCode}:\n${outputChunks.join('')}`,
      );
    }
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }

  return {
    origin,
    readOutput: () => outputChunks.splice(0).join(''),
    stop: async () => {
      child.kill();
      await closed;
    },
  };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { SERVER_DIRECTORY } from './paths';

const READY_LINE = /^Server: (\S+)\n/m;

export interface ServerProcess {
  origin: string;
  /** Returns what the process has printed since the previous call. */
  readOutput(): string;
  stop(): Promise<void>;
}

/** Runs the server's dev entry, which creates, migrates and seeds its database. */
export async function startServerProcess(
  databaseUrl: string,
  hasDemoData: boolean,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['build/dev/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      DEMO_DATA: String(hasDemoData),
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'https://homefelt.test',
    },
  });
  const closed = once(child, 'close');
  const outputChunks: string[] = [];
  child.stdout.on('data', chunk => outputChunks.push(String(chunk)));
  child.stderr.on('data', chunk => outputChunks.push(String(chunk)));

  const origin = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', chunk => {
      const match = String(chunk).match(READY_LINE);
      if (match) {
        resolve(match[1]);
      }
    });
    child.on('close', exitCode =>
      reject(
        new Error(
          `The server exited with code ${exitCode}:\n${outputChunks.join('')}`,
        ),
      ),
    );
  });

  return {
    origin,
    readOutput: () => outputChunks.splice(0).join(''),
    stop: async () => {
      child.kill();
      await closed;
    },
  };
}

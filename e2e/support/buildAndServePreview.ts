import { exec } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { hashFiles } from './hashFiles';
import { PREVIEW_OUTPUT_DIRECTORY, PROJECT_DIRECTORY } from './paths';

const PREVIEW_SOURCES = [
  'App.tsx',
  'dev',
  'global.css',
  'package-lock.json',
  'packages/domain/src',
  'src',
  'tailwind.config.js',
];

function runCommand(command: string): Promise<void> {
  return new Promise((resolve, reject) => {
    exec(command, { cwd: PROJECT_DIRECTORY }, (error, stdout) =>
      error ? reject(new Error(`${error.message}\n${stdout}`)) : resolve(),
    );
  });
}

async function buildPreviewIfChanged(): Promise<void> {
  const hashPath = path.join(PREVIEW_OUTPUT_DIRECTORY, 'sources.sha256');
  const sourceHash = hashFiles(PREVIEW_SOURCES);
  if (existsSync(hashPath) && readFileSync(hashPath, 'utf8') === sourceHash) {
    return;
  }
  await runCommand('npx vite build dev');
  writeFileSync(hashPath, sourceHash);
}

/** Playwright's global setup. Returns its teardown. */
export default async function buildAndServePreview(): Promise<
  () => Promise<void>
> {
  await Promise.all([
    buildPreviewIfChanged(),
    // `npm run typecheck` reports type errors.
    runCommand('npm run build:dev --prefix server -- --noCheck'),
  ]);

  const vite = await import('vite');
  const previewServer = await vite.preview({
    configFile: false,
    build: { outDir: PREVIEW_OUTPUT_DIRECTORY },
    preview: { host: '127.0.0.1', port: 0 },
  });
  // Workers inherit the environment.
  process.env.PREVIEW_URL = previewServer.resolvedUrls?.local[0];
  return () => previewServer.close();
}

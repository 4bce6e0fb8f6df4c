import { isMainThread } from 'node:worker_threads';

// Vitest does not transform the TypeScript that a worker thread of the server imports.
if (!isMainThread) {
  const { register } = await import('tsx/esm/api');
  register();
}

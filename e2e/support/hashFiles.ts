import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './paths';

function listFiles(entryPath: string): string[] {
  if (statSync(entryPath).isFile()) {
    return [entryPath];
  }
  return readdirSync(entryPath).flatMap(name =>
    listFiles(path.join(entryPath, name)),
  );
}

/** Hashes the files and directories at `relativePaths` in the project. */
export function hashFiles(relativePaths: string[]): string {
  const hash = createHash('sha256');
  for (const relativePath of relativePaths) {
    for (const filePath of listFiles(
      path.join(PROJECT_DIRECTORY, relativePath),
    )) {
      hash.update(filePath).update(readFileSync(filePath));
    }
  }
  return hash.digest('hex');
}

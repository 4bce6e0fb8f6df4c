import { execSync } from 'node:child_process';

/** The fault tests run the production build. */
export default function buildServer(): void {
  execSync('npm run --silent build -- --noCheck', { stdio: 'inherit' });
}

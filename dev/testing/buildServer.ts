import { execSync } from 'node:child_process';

/** Vitest's global setup: the tests in dev/faults run the built server. */
export default function buildServer(): void {
  execSync('npm run --silent build --workspace server', { stdio: 'inherit' });
}

import { execSync } from 'node:child_process';

/** Vitest's global setup: the fault tests and the CLI tests run the output of the build. */
export default function buildServer(): void {
  execSync('npm run --silent build --workspace server', { stdio: 'inherit' });
}

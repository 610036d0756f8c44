import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from '../launcher/expoProcess';

export const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');
export const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'mobile');

export function runExpo(projectDirectory: string, commandArguments: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, CI: '1' },
    stdio: 'inherit',
  });
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { LOOPBACK_HOST } from './ports';
import { UsageError, type ServiceStack } from './runCommand';
import { waitUntil } from './waitUntil';

export const EXPO_CLI_PATH = createRequire(__filename).resolve('expo/bin/cli');
export const OFFLINE_EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_TELEMETRY: '1' };

const PROJECTS = {
  expo: { directory: '../../mobile', options: ['--go'] },
  preview: { directory: '../preview', options: ['--web'] },
};

interface ExpoOptions {
  project: keyof typeof PROJECTS;
  port: number;
  /** The app's default server address. */
  serverUrl: string;
  onOutputLine?: (line: string) => void;
}

async function isMetroReady(port: number): Promise<boolean> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${port}/status`).catch(() => null);
  return response?.ok ?? false;
}

/** Starts `expo start` without a terminal or network access. Resolves when Metro accepts requests. */
export async function startExpo(services: ServiceStack, options: ExpoOptions): Promise<void> {
  const { project, port, serverUrl, onOutputLine } = options;
  const child = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', `${port}`, ...PROJECTS[project].options], {
    cwd: path.join(__dirname, PROJECTS[project].directory),
    env: {
      ...process.env,
      NODE_ENV: 'development',
      BROWSER: 'none',
      ...OFFLINE_EXPO_ENVIRONMENT,
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: new URL(serverUrl).hostname,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const isRunning = (): boolean => child.exitCode === null && child.signalCode === null;
  services.add({
    async stop() {
      if (isRunning() && child.kill()) await once(child, 'exit');
    },
  });

  // The output of a successful start only repeats the settings above.
  const startupLines: string[] = [];
  let handleLine = (line: string): void => void startupLines.push(line);
  for (const stream of [child.stdout, child.stderr]) {
    createInterface(stream).on('line', (line) => handleLine(`[${project}] ${line}`));
  }
  child.on('exit', (code) => code && handleLine(`[${project}] expo start exited with code ${code}`));

  await waitUntil(`Metro on port ${port}`, () => {
    if (!isRunning()) throw new UsageError(startupLines.join('\n'));
    return isMetroReady(port);
  });
  handleLine = (line) => onOutputLine?.(line);
}

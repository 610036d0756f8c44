import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';
import { LOOPBACK_HOST } from './ports';
import { UsageError, type ServiceStack } from './runCommand';

const EXPO_CLI_PATH = createRequire(__filename).resolve('expo/bin/cli');
const STATUS_POLL_INTERVAL_MS = 200;

const PROJECTS = {
  expo: { directory: '../../mobile', options: ['--lan'] },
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
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_SERVER_URL: serverUrl,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
    // A process group of its own lets `stop` reach Metro's workers and the Tailwind watcher.
    detached: true,
  });
  const isRunning = (): boolean => child.exitCode === null && child.signalCode === null;
  services.add({
    async stop() {
      if (child.pid === undefined || !isRunning()) return;
      process.kill(-child.pid);
      await once(child, 'exit');
    },
  });
  createInterface(child.stdout).on('line', (line) => line.trim() && onOutputLine?.(`[${project}] ${line}`));
  createInterface(child.stderr).on('line', (line) => console.error(`[${project}] ${line}`));

  while (!(await isMetroReady(port))) {
    if (!isRunning()) throw new UsageError(`expo start (${project}) exited with code ${child.exitCode}`);
    await setTimeout(STATUS_POLL_INTERVAL_MS);
  }
}

import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';
import { UsageError, type ServiceStack } from '../launcher/runCommand';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (executablePath === undefined) {
    throw new UsageError('Chromium was not found. Add it to PATH or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export async function launchChromium(services: ServiceStack): Promise<Browser> {
  // Playwright's own SIGINT handler would exit before the other services have stopped.
  const browser = await chromium.launch({ executablePath: findChromium(), handleSIGINT: false });
  services.add({ stop: () => browser.close() });
  return browser;
}

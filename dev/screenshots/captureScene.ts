import path from 'node:path';
import type { Browser } from 'playwright-core';
import type { DemoLogin } from '../demo/demoLogins';
import { UsageError } from '../launcher/runCommand';
import { openPreviewPage, type PageOptions, type PreviewPage } from './previewPage';
import type { Scene } from './scene';

interface CaptureOptions extends PageOptions {
  login: DemoLogin;
  isOffline: boolean;
  outputDirectory: string;
}

interface Capture {
  filePath: string;
  errors: string[];
}

async function openScene(preview: PreviewPage, scene: Scene, options: CaptureOptions): Promise<void> {
  const login = scene.login ?? options.login;
  await preview.loadApp();
  if (login !== 'firstRun' && login !== 'signedOut') await preview.signIn(login);
  await scene.open?.(preview);
  await preview.waitUntilIdle();
  if (options.isOffline) {
    await preview.page.context().setOffline(true);
    await preview.waitUntilIdle();
  }
}

/** Writes the picture also when the scene fails, because it shows how far the scene got. */
export async function captureScene(browser: Browser, scene: Scene, options: CaptureOptions): Promise<Capture> {
  const preview = await openPreviewPage(browser, { ...options, isFirstRun: scene.login === 'firstRun' });
  await openScene(preview, scene, options).catch((error: Error) => {
    if (error instanceof UsageError) throw error;
    preview.errors.add(error.message);
  });
  const filePath = path.join(options.outputDirectory, `${scene.name}-${options.language}.png`);
  await preview.page.screenshot({ path: filePath, style: '#error-toast { display: none }' });
  await preview.page.close();
  return { filePath, errors: [...preview.errors] };
}

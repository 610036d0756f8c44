import type { Language } from '@fanstead/domain/schemas/common';
import type { Browser, Page } from 'playwright-core';
import { RESTART_EVENT_NAME } from '../preview/restartEvent';
import { STORAGE_PREFIX } from '../preview/storageKeys';
import { openPreviewPage, type PageOptions, type PreviewPage } from './previewPage';
import type { Scene, SceneLogin } from './scene';

/** Serves all scenes of one login and language, because loading the bundle and signing in take longer than a scene. */
export interface ScenePage extends PreviewPage {
  language: Language;
  /** Discards the state of the previous scene and starts the app on its first screen, with the responses of `scene`. */
  restartApp(scene: Scene): Promise<void>;
}

/** Returns a script that restores the current settings and session, and erases the app's other storage items. */
async function createStorageResetScript(page: Page): Promise<string> {
  const { origins } = await page.context().storageState();
  const retainedItems = origins
    .flatMap(({ localStorage }) => localStorage)
    .filter(({ name }) => [`${STORAGE_PREFIX}settings`, `${STORAGE_PREFIX}session`].includes(name));
  return `
    for (const name of Object.keys(localStorage)) if (name.startsWith('${STORAGE_PREFIX}')) localStorage.removeItem(name);
    for (const { name, value } of ${JSON.stringify(retainedItems)}) localStorage.setItem(name, value);`;
}

export async function openScenePage(browser: Browser, login: SceneLogin, options: PageOptions): Promise<ScenePage> {
  const preview = await openPreviewPage(browser, { ...options, isFirstRun: login === 'firstRun' });
  const { page } = preview;
  await preview.loadApp();
  if (login !== 'firstRun' && login !== 'signedOut') await preview.signIn(login);
  const storageResetScript = await createStorageResetScript(page);
  let restartCount = 0;

  async function restartApp(scene: Scene): Promise<void> {
    await page.mouse.up();
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.context().setOffline(false);
    await scene.mockResponses?.(page);
    await page.evaluate(`${storageResetScript} dispatchEvent(new Event('${RESTART_EVENT_NAME}'));`);
    await page.getByTestId(`restart-${++restartCount}`).waitFor();
  }

  return { ...preview, language: options.language, restartApp };
}

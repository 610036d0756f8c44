import { stripVTControlCharacters } from 'node:util';
import type { Session } from '@fanstead/domain/schemas/auth';
import type { Language } from '@fanstead/domain/schemas/common';
import type { Browser, Page, Request, ViewportSize } from 'playwright-core';
import { DEMO_PASSWORD, formatDemoEmail, type DemoLogin } from '../demo/demoLogins';
import { UsageError } from '../launcher/runCommand';
import { waitUntil } from '../launcher/waitUntil';
import { DIRECTION_STORAGE_KEY, STORAGE_PREFIX } from '../preview/storageKeys';
import type { SceneContext } from './scene';
import { createSceneContext } from './sceneContext';

export const PHONE_VIEWPORT: ViewportSize = { width: 390, height: 844 };

const ACTION_TIMEOUT_MS = 20_000;
const COLD_BUNDLE_TIMEOUT_MS = 600_000;
/** Longer than the app's screen and dialog transitions. */
const IDLE_DURATION_MS = 400;

export interface PageOptions {
  previewUrl: string;
  language: Language;
  viewport: ViewportSize;
  isFirstRun?: boolean;
}

export interface PreviewPage extends SceneContext {
  /** Uncaught exceptions, `console.error` messages and 5xx responses. */
  errors: Set<string>;
  loadApp(): Promise<void>;
  signIn(login: DemoLogin): Promise<void>;
  /** Resolves when no request has been in progress for `IDLE_DURATION_MS`. */
  waitUntilIdle(): Promise<void>;
}

function collectErrors(page: Page): Set<string> {
  const errors = new Set<string>();
  page.on('pageerror', (error) => errors.add(error.message));
  page.on('console', (message) => {
    // Chromium logs every 4xx response and offline request, which are states that scenes show on purpose.
    const isResourceError =
      message.text().includes('net::ERR_') || message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isResourceError) errors.add(message.text());
  });
  page.on('response', (response) => {
    if (response.status() >= 500) errors.add(`${response.url()} answered ${response.status()}`);
  });
  return errors;
}

function trackRequests(page: Page): PreviewPage['waitUntilIdle'] {
  const pendingRequests = new Set<Request>();
  let lastActivityMs = 0;
  const finishRequest = (request: Request): void => {
    pendingRequests.delete(request);
    lastActivityMs = performance.now();
  };
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', finishRequest).on('requestfailed', finishRequest);
  return () => {
    lastActivityMs = performance.now();
    const isIdle = (): boolean => pendingRequests.size === 0 && performance.now() - lastActivityMs >= IDLE_DURATION_MS;
    return waitUntil('the requests of the page', isIdle, ACTION_TIMEOUT_MS);
  };
}

async function createPage(
  browser: Browser,
  { previewUrl, language, viewport, isFirstRun }: PageOptions,
): Promise<Page> {
  const localStorage = [
    { name: `${STORAGE_PREFIX}settings`, value: JSON.stringify({ language }) },
    { name: DIRECTION_STORAGE_KEY, value: language === 'ar' ? 'rtl' : 'ltr' },
  ];
  const origins = isFirstRun ? [] : [{ origin: new URL(previewUrl).origin, localStorage }];
  const storageState = { cookies: [], origins };
  // Without a GPU, the rotating fan symbols would occupy a processor core.
  const page = await browser.newPage({ viewport, locale: language, reducedMotion: 'reduce', storageState });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Metro's sockets stay unconnected, so a file edit cannot reload the page during a scene.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  // The app adopts the profile's language at sign-in. Changing the response leaves the stored profile as it is.
  await page.route('**/auth/login', async (route) => {
    const response = await route.fetch();
    if (!response.ok()) return route.fulfill({ response });
    const session: Session = await response.json();
    await route.fulfill({ response, json: { ...session, user: { ...session.user, language } } });
  });
  return page;
}

async function loadApp(page: Page, previewUrl: string): Promise<void> {
  const [bundle] = await Promise.all([
    page.waitForResponse(/\.bundle\?/, { timeout: COLD_BUNDLE_TIMEOUT_MS }),
    page.goto(previewUrl, { timeout: COLD_BUNDLE_TIMEOUT_MS }),
  ]).catch((error: Error) => {
    throw new UsageError(`The preview did not load: ${error.message.split('\n')[0]}`);
  });
  if (!bundle.ok()) {
    // Chromium discards the body of a failed script, so the error is requested again. An edit may have fixed it since.
    const response = await page.request.get(bundle.url(), { timeout: COLD_BUNDLE_TIMEOUT_MS });
    if (response.ok()) return loadApp(page, previewUrl);
    throw new UsageError(
      `Metro could not bundle the app: ${stripVTControlCharacters((await response.json()).message)}`,
    );
  }
  await page.locator('#root > *').first().waitFor({ state: 'attached' });
}

/** Opens a blank page in a browser context of its own. */
export async function openPreviewPage(browser: Browser, options: PageOptions): Promise<PreviewPage> {
  const page = await createPage(browser, options);
  const errors = collectErrors(page);
  const waitUntilIdle = trackRequests(page);
  const context = await createSceneContext(page, options.language);

  async function signIn(login: DemoLogin): Promise<void> {
    await context.fillField(context.t('signIn.email'), formatDemoEmail(login));
    await context.fillField(context.t('signIn.password'), DEMO_PASSWORD);
    await context.tapText(context.t('signIn.submit'));
    await page.getByText(context.t('signIn.forgotPassword')).waitFor({ state: 'detached' });
  }

  return { ...context, errors, loadApp: () => loadApp(page, options.previewUrl), signIn, waitUntilIdle };
}

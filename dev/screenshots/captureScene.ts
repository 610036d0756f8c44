import path from 'node:path';
import type { Scene } from './scene';
import type { ScenePage } from './scenePage';

interface CaptureOptions {
  isOffline: boolean;
  /** The limit of pictures per scene. Each one after the first is scrolled further down. */
  maxPictureCount: number;
  outputDirectory: string;
}

interface Capture {
  filePaths: string[];
  errors: string[];
}

async function openScene(scenePage: ScenePage, scene: Scene, isOffline: boolean): Promise<void> {
  await scenePage.restartApp(scene);
  await scene.open?.(scenePage);
  await scenePage.waitUntilIdle();
  if (isOffline) {
    await scenePage.page.context().setOffline(true);
    await scenePage.waitUntilIdle();
  }
}

/** Scrolls the visible screen or dialog by most of its height. Resolves to false if only its padding is left. */
async function scrollDown({ page, waitUntilIdle }: ScenePage): Promise<boolean> {
  const hasScrolled = await page.evaluate(() => {
    let scrollView = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (scrollView && getComputedStyle(scrollView).overflowY !== 'auto') scrollView = scrollView.parentElement;
    if (!scrollView || scrollView.scrollHeight - scrollView.clientHeight - scrollView.scrollTop <= 32) return false;
    scrollView.scrollTop += scrollView.clientHeight * 0.9;
    return true;
  });
  if (hasScrolled) await waitUntilIdle();
  return hasScrolled;
}

/** Writes the pictures also when the scene fails, because they show how far the scene got. */
export async function captureScene(scenePage: ScenePage, scene: Scene, options: CaptureOptions): Promise<Capture> {
  const { page, errors, language } = scenePage;
  const filePaths: string[] = [];
  await openScene(scenePage, scene, options.isOffline).catch((error: Error) => errors.add(error.message));
  do {
    const suffix = filePaths.length === 0 ? '' : `-${filePaths.length + 1}`;
    const filePath = path.join(options.outputDirectory, `${scene.name}-${language}${suffix}.png`);
    await page.screenshot({ path: filePath, style: '#error-toast { display: none }' });
    filePaths.push(filePath);
  } while (filePaths.length < options.maxPictureCount && (await scrollDown(scenePage)));
  const capture = { filePaths, errors: [...errors] };
  errors.clear();
  return capture;
}

import path from 'node:path';
import { languageSchema, type Language } from '@fanstead/domain/schemas/common';
import { InvalidArgumentError, Option, program } from 'commander';
import type { ViewportSize } from 'playwright-core';
import { DEMO_LOGINS, type DemoLogin } from '../demo/demoLogins';
import { runCommand, type ServiceStack } from '../launcher/runCommand';
import { captureScene } from './captureScene';
import { launchChromium } from './chromium';
import { loadScenes } from './loadScenes';
import { PHONE_VIEWPORT } from './previewPage';
import { openScenePage } from './scenePage';

const MAX_ERROR_LENGTH = 400;
const MAX_SCROLLED_PICTURE_COUNT = 4;

interface Options {
  language: Language[];
  size: ViewportSize;
  login: DemoLogin;
  offline: boolean;
  scroll: boolean;
  output: string;
  preview?: string;
}

function parseLanguages(text: string): Language[] {
  const { data } = languageSchema.array().safeParse(text.split(','));
  if (data === undefined) throw new InvalidArgumentError(`Expected a subset of ${languageSchema.options.join(',')}.`);
  return data;
}

function parseSize(text: string): ViewportSize {
  const match = /^([1-9]\d{2,3})[x×]([1-9]\d{2,3})$/.exec(text);
  if (match === null) throw new InvalidArgumentError('Expected <width>x<height>, such as 320x568.');
  return { width: Number(match[1]), height: Number(match[2]) };
}

function parseOptions(): Options {
  return program
    .name('npm run screenshots --')
    .argument('[scenes...]', 'prefixes of scene names (default: all)')
    .option('--language <codes>', 'comma-separated languages', parseLanguages, ['en'])
    .option('--size <WxH>', 'viewport', parseSize, PHONE_VIEWPORT)
    .addOption(new Option('--login <name>', 'login of the scenes that name none').choices(DEMO_LOGINS).default('admin'))
    .option('--offline', 'disconnect the network before each capture', false)
    .option('--scroll', 'also capture the parts of each screen that need scrolling', false)
    .option('--output <directory>', 'where to write the PNG files', path.relative('.', path.join(__dirname, 'output')))
    .option('--preview <url>', 'use a running preview instead of a temporary demo')
    .parse()
    .opts<Options>();
}

async function startOwnPreview(services: ServiceStack): Promise<string> {
  // Imported on demand: loading the server takes seconds, and a running preview does not need it.
  const { startTemporaryDemo, startTemporaryPreview } = await import('../launcher/temporaryDemo');
  const { fillHistory, waitForHistoryRollups } = await import('../demo/fillHistory');
  const server = await startTemporaryDemo(services);
  await fillHistory(server.context);
  await waitForHistoryRollups(server.context);
  return startTemporaryPreview(services, server.httpUrl);
}

runCommand(async (services) => {
  const { language: languages, size, login, offline, scroll, output, preview } = parseOptions();
  const scenes = (await loadScenes(program.args)).map((scene) => ({ ...scene, login: scene.login ?? login }));
  const browser = await launchChromium(services);
  const previewUrl = preview ?? (await startOwnPreview(services));
  const maxPictureCount = scroll ? MAX_SCROLLED_PICTURE_COUNT : 1;
  const captureOptions = { isOffline: offline, maxPictureCount, outputDirectory: output };
  for (const language of languages) {
    for (const sceneLogin of new Set(scenes.map((scene) => scene.login))) {
      const scenePage = await openScenePage(browser, sceneLogin, { previewUrl, language, viewport: size });
      for (const scene of scenes.filter((candidate) => candidate.login === sceneLogin)) {
        const { filePaths, errors } = await captureScene(scenePage, scene, captureOptions);
        console.log(filePaths.join('\n'));
        for (const error of errors) console.error(`  error: ${error.slice(0, MAX_ERROR_LENGTH)}`);
        if (errors.length > 0) process.exitCode = 1;
      }
      await scenePage.page.unrouteAll({ behavior: 'ignoreErrors' });
      await scenePage.page.close();
    }
  }
});

import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Language } from '@fanstead/domain/schemas/common';
import { createInstance } from 'i18next';
import type { Locator, Page } from 'playwright-core';
import { TAB_NAMES, type SceneContext } from './scene';

const TRANSLATIONS_DIRECTORY = path.join(__dirname, '../../mobile/i18n/translations');

// React Navigation keeps covered screens in the document, and an open dialog covers everything outside it.
const REACHABLE_XPATH =
  'self::*[not(ancestor::*[@aria-hidden="true"])][ancestor::*[@aria-modal] or not(//*[@aria-modal])]';

function findReachable(locator: Locator): Locator {
  return locator.locator(`xpath=${REACHABLE_XPATH}`).filter({ visible: true }).first();
}

async function createTranslator(language: Language): Promise<SceneContext['t']> {
  const translation = JSON.parse(await readFile(path.join(TRANSLATIONS_DIRECTORY, `${language}.json`), 'utf8'));
  const translateKey = await createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
    parseMissingKeyHandler: (key) => {
      throw new Error(`The translation key ${key} does not exist in ${language}.json`);
    },
  });
  return (key, params) => translateKey(key, params ?? {});
}

export async function createSceneContext(page: Page, language: Language): Promise<SceneContext> {
  const findByLabel = (label: string): Locator => page.getByLabel(label, { exact: true });
  return {
    page,
    t: await createTranslator(language),
    async tapText(text) {
      const candidate = findReachable(findByLabel(text).or(page.getByText(text, { exact: true })));
      await candidate.waitFor();
      // A field's caption precedes its control and has the same text, so a labelled element takes precedence.
      const control = findReachable(findByLabel(text));
      await ((await control.count()) > 0 ? control : candidate).click();
    },
    fillField: (label, value) => findReachable(findByLabel(label).and(page.locator('input, textarea'))).fill(value),
    scrollToText: (text) => findReachable(page.getByText(text)).scrollIntoViewIfNeeded(),
    openTab: (tab) => page.getByRole('tablist').last().getByRole('tab').nth(TAB_NAMES.indexOf(tab)).click(),
  };
}

import type { Page } from 'playwright-core';
import type { DemoLogin } from '../demo/demoLogins';

/** Drives the preview as a user would. Every lookup ignores the screens and tabs that are covered. */
export interface SceneContext {
  page: Page;
  /** Translates a key of the app into the scene's language. */
  t(key: string, params?: Record<string, unknown>): string;
  /** Taps the first reachable element whose whole text or accessibility label is `text`. */
  tapText(text: string): Promise<void>;
  /** Types `value` into the input whose label is `label`. */
  fillField(label: string, value: string): Promise<void>;
  /** Waits for an element that contains `text` and scrolls it into view. */
  scrollToText(text: string): Promise<void>;
  openTab(tab: TabName): Promise<void>;
}

export const TAB_NAMES = ['dashboard', 'barns', 'devices', 'programs', 'alarms'] as const;
type TabName = (typeof TAB_NAMES)[number];

/** `firstRun` is signed out with no language chosen. */
export type SceneLogin = DemoLogin | 'signedOut' | 'firstRun';

/** Each file in scenes/ exports `scenes: Scene[]`. A scene must not leave changed data behind. */
export interface Scene {
  name: string;
  /** Default: the `--login` option. */
  login?: SceneLogin;
  /** Changes API responses before the app starts, for a state that the demo data lacks. */
  mockResponses?(page: Page): Promise<void>;
  /** Navigates from the app's first screen to the state to capture. */
  open?(context: SceneContext): Promise<void>;
}

import { MINUTE_MS } from '@fanstead/domain/time';
import type { Scene, SceneContext } from '../scene';

async function openSettings({ t, openTab, tapText }: SceneContext): Promise<void> {
  await openTab('alarms');
  await tapText(t('alarms.settings.title'));
}

export const scenes: Scene[] = [
  { name: 'list', open: ({ openTab }) => openTab('alarms') },
  {
    name: 'acknowledgeAll',
    async open({ page, t, openTab }) {
      await openTab('alarms');
      // The button needs two alarms, and the server raises no offline alarm in its first minute.
      await page.getByText(t('alarms.acknowledgeAll')).click({ timeout: 2 * MINUTE_MS });
    },
  },
  { name: 'empty', login: 'empty', open: ({ openTab }) => openTab('alarms') },
  { name: 'settings', login: 'admin', open: openSettings },
  {
    name: 'thresholds',
    login: 'admin',
    async open(context) {
      await openSettings(context);
      await context.tapText('Lambing shed');
    },
  },
];

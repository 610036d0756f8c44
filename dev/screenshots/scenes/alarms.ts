import type { Scene, SceneContext } from '../scene';

async function openSettings({ t, openTab, tapText }: SceneContext): Promise<void> {
  await openTab('alarms');
  await tapText(t('alarms.settings.title'));
}

export const scenes: Scene[] = [
  { name: 'list', open: ({ openTab }) => openTab('alarms') },
  {
    name: 'acknowledgeAll',
    async open({ t, openTab, tapText }) {
      await openTab('alarms');
      await tapText(t('alarms.acknowledgeAll'));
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

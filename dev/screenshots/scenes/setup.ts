import type { Scene, SceneContext } from '../scene';

type GetTexts = (t: SceneContext['t']) => string[];

/** Creates a scene that opens "Add devices" and then taps each of the texts. */
function createSetupScene(name: string, getTexts: GetTexts, login?: Scene['login']): Scene {
  return {
    name,
    login,
    async open({ t, openTab, tapText }) {
      await openTab('devices');
      for (const text of [t('devices.add'), ...getTexts(t)]) await tapText(text);
    },
  };
}

export const scenes: Scene[] = [
  createSetupScene('empty', () => [], 'empty'),
  createSetupScene('discovered', () => ['fs-fan-spare']),
  createSetupScene('bulk', (t) => [
    'fs-fan-spare',
    'fs-sensor-spare',
    t('common.next'),
    t('barns.barn'),
    'Free-stall barn',
  ]),
  createSetupScene('manual', (t) => [t('deviceSetup.addManually')]),
  createSetupScene('controllers', (t) => [t('controllers.title')]),
  createSetupScene('settings', (t) => [t('controllers.title'), t('controllers.connected')]),
  createSetupScene('wizard', (t) => [t('controllers.add'), 'Shelly']),
];

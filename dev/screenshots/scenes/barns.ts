import type { Device } from '@fanstead/domain/schemas/device';
import { overrideRecords } from '../mockResponses';
import type { Scene, SceneContext } from '../scene';

async function openBarn({ openTab, tapText }: SceneContext, barnName = 'Free-stall barn'): Promise<void> {
  await openTab('barns');
  await tapText(barnName);
}

/** Creates a scene that opens a barn and then taps the controls with these translation keys. */
function createBarnScene(name: string, keys: string[], barnName?: string): Scene {
  return {
    name,
    async open(context) {
      await openBarn(context, barnName);
      for (const key of keys) await context.tapText(context.t(key));
    },
  };
}

/** Creates a scene that selects a fan in the editor of an empty plan and then taps the controls with these keys. */
function createPlacementScene(name: string, keys: string[]): Scene {
  return {
    name,
    mockResponses: (page) =>
      overrideRecords<Device>(page, '/devices', () => ({ floorId: null, posX: null, posY: null })),
    async open(context) {
      await openBarn(context);
      for (const text of [context.t('plan.edit'), 'East fan 1', ...keys.map((key) => context.t(key))])
        await context.tapText(text);
    },
  };
}

export const scenes: Scene[] = [
  { name: 'list', open: ({ openTab }) => openTab('barns') },
  { name: 'empty', login: 'empty', open: ({ openTab }) => openTab('barns') },
  createBarnScene('detail', []),
  createBarnScene('floors', [], 'Lambing shed'),
  createBarnScene('form', ['barns.edit']),
  createBarnScene('delete', ['barns.edit', 'barns.delete']),
  createBarnScene('floorForm', ['barns.edit', 'floors.add']),
  createBarnScene('plan', ['plan.fullScreen']),
  createBarnScene('editor', ['plan.edit'], 'Lambing shed'),
  {
    name: 'permission',
    async open(context) {
      const { page, t, tapText } = context;
      await page.evaluate("history.replaceState(null, '', '?photos=denied')");
      await openBarn(context);
      await tapText(t('plan.edit'));
      await tapText(t('plan.replaceImage'));
    },
  },
  {
    name: 'noPlan',
    login: 'consultant',
    async open(context) {
      await context.tapText('Hillside Sheep Farm');
      await openBarn(context, 'Youngstock barn');
    },
  },
  {
    name: 'discard',
    async open({ t, openTab, tapText, fillField }) {
      await openTab('barns');
      await tapText(t('barns.add'));
      await fillField(t('common.name'), 'North 1');
      await tapText(t('common.back'));
    },
  },
  createPlacementScene('placement', []),
  createPlacementScene('row', ['plan.row.action']),
];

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

export const scenes: Scene[] = [
  { name: 'empty', login: 'empty', open: ({ openTab }) => openTab('barns') },
  createBarnScene('detail', []),
  createBarnScene('floors', [], 'Lambing shed'),
  createBarnScene('form', ['barns.edit']),
  createBarnScene('delete', ['barns.edit', 'barns.delete']),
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
];

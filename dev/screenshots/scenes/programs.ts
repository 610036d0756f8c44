import type { Scene, SceneContext } from '../scene';

async function openProgram({ openTab, tapText }: SceneContext, name = 'Summer cooling'): Promise<void> {
  await openTab('programs');
  await tapText(name);
}

async function openEditor(context: SceneContext, step: 'devices' | 'rules' | 'options'): Promise<void> {
  const { t, tapText } = context;
  await openProgram(context);
  await tapText(t('programs.edit'));
  await tapText(t(`programEditor.steps.${step}`));
}

async function runTest(context: SceneContext, fillForm: () => Promise<void>): Promise<void> {
  const { t, tapText, scrollToText } = context;
  await openProgram(context);
  await tapText(t('programs.test'));
  await fillForm();
  await tapText(t('programTest.run'));
  await scrollToText(t('programTest.passed'));
}

export const scenes: Scene[] = [
  { name: 'list', open: ({ openTab }) => openTab('programs') },
  { name: 'empty', login: 'empty', open: ({ openTab }) => openTab('programs') },
  { name: 'detail', open: (context) => openProgram(context) },
  { name: 'draft', open: (context) => openProgram(context, 'Daytime airing') },
  {
    name: 'deactivate',
    async open(context) {
      await openProgram(context);
      await context.tapText(context.t('programs.deactivate'));
    },
  },
  {
    name: 'conflict',
    async open(context) {
      await openProgram(context, 'Heat wave');
      await context.tapText(context.t('programs.activate'));
      await context.scrollToText('Summer cooling');
    },
  },
  {
    name: 'templates',
    async open({ t, openTab, tapText }) {
      await openTab('programs');
      await tapText(t('programs.add'));
    },
  },
  { name: 'editorDevices', open: (context) => openEditor(context, 'devices') },
  { name: 'editorRules', open: (context) => openEditor(context, 'rules') },
  {
    name: 'editorErrors',
    async open(context) {
      const { page, t, tapText } = context;
      await openEditor(context, 'rules');
      await page.getByText(t('programEditor.addRule')).waitFor();
      await page.getByRole('textbox').last().fill('20');
      await tapText(t('common.next'));
    },
  },
  {
    name: 'editorOptions',
    async open(context) {
      await openEditor(context, 'options');
      await context.tapText(context.t('programs.schedule'));
    },
  },
  {
    name: 'editorMoreOptions',
    async open(context) {
      const { t, tapText, scrollToText } = context;
      await openEditor(context, 'options');
      await tapText(t('programs.minimumVentilation'));
      await scrollToText(t('programs.hysteresis'));
    },
  },
  {
    name: 'saveAsDraft',
    async open(context) {
      await openEditor(context, 'devices');
      await context.tapText(context.t('programEditor.saveAsDraft'));
    },
  },
  {
    name: 'testTemperature',
    open: (context) => runTest(context, () => context.fillField(context.t('programTest.temperature'), '27')),
  },
  {
    name: 'testHistory',
    open: (context) => runTest(context, () => context.tapText(context.t('programTest.sources.history'))),
  },
];

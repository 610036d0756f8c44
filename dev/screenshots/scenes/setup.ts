import type { ControllerCredential } from '@fanstead/domain/schemas/controller';
import type { Device } from '@fanstead/domain/schemas/device';
import type { DiscoveredDevice } from '@fanstead/domain/schemas/deviceSetup';
import type { Page } from 'playwright-core';
import { overrideRecords, replaceResponse } from '../mockResponses';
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

const CREDENTIAL: Omit<ControllerCredential, 'companyId' | 'createdAt'> = {
  id: '1',
  name: 'Calf shed',
  protocol: 'shelly',
  username: 'calf-shed',
  password: 'example-password-1234',
  broker: { host: 'farm.example.com', port: 8883, tls: true },
  connected: false,
  rejectedMessageCount: 0,
  lastRejection: null,
};

/** Creates a scene that completes the first `stepCount` steps of "Add controller". */
function createWizardScene(name: string, stepCount: number): Scene {
  return {
    name,
    mockResponses: (page) => replaceResponse(page, 'POST', '/controllers', CREDENTIAL),
    async open({ t, openTab, tapText, fillField }) {
      await openTab('devices');
      for (const text of [t('devices.add'), t('controllers.add'), 'Shelly']) await tapText(text);
      await fillField(t('common.name'), CREDENTIAL.name);
      for (let index = 0; index < stepCount; index++) await tapText(t('common.next'));
    },
  };
}

/** Marks a discovered fan as the duplicate of a device that belongs to another controller. */
async function mockConflict(page: Page): Promise<void> {
  let conflictingDeviceId: string | null = null;
  await overrideRecords<Device>(page, '/devices', ({ id, name }) => {
    if (name === 'Parlour fan 1') conflictingDeviceId = id;
    return {};
  });
  await overrideRecords<DiscoveredDevice>(page, '/discovered-devices', ({ type }) =>
    type === 'fan' ? { conflictingDeviceId } : {},
  );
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
  createSetupScene('controllerForm', (t) => [
    t('controllers.title'),
    t('controllers.connected'),
    t('controllers.edit'),
  ]),
  createSetupScene('newPassword', (t) => [
    t('controllers.title'),
    t('controllers.connected'),
    t('controllers.newPassword.action'),
  ]),
  { ...createSetupScene('conflict', () => []), mockResponses: mockConflict },
  { ...createSetupScene('reassign', (t) => [t('deviceSetup.conflict.action')]), mockResponses: mockConflict },
  createWizardScene('wizardType', 0),
  createWizardScene('wizardSettings', 1),
  createWizardScene('wizardConnection', 2),
];

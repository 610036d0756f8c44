import type { Scene, SceneContext } from '../scene';

async function openDevice({ t, openTab, fillField, tapText }: SceneContext, deviceName: string): Promise<void> {
  await openTab('devices');
  await fillField(t('devices.search'), deviceName);
  await tapText(deviceName);
}

export const scenes: Scene[] = [
  {
    name: 'filter',
    async open({ t, openTab, tapText }) {
      await openTab('devices');
      await tapText(t('devices.filters.status'));
    },
  },
  {
    name: 'no-matches',
    async open({ t, openTab, fillField }) {
      await openTab('devices');
      await fillField(t('devices.search'), 'Heater');
    },
  },
  { name: 'fan', open: (context) => openDevice(context, 'West fan 1') },
  { name: 'fan-viewer', login: 'viewer', open: (context) => openDevice(context, 'West fan 1') },
  { name: 'fan-offline', open: (context) => openDevice(context, 'Alley fan 2') },
  { name: 'fan-fault', open: (context) => openDevice(context, 'Alley fan 3') },
  { name: 'sprinkler', open: (context) => openDevice(context, 'West soaker line') },
  { name: 'sensor', open: (context) => openDevice(context, 'West sensor') },
  {
    name: 'chart-cursor',
    async open(context) {
      const { page, t, tapText, scrollToText } = context;
      await openDevice(context, 'West sensor');
      await tapText(t('chart.ranges.30d'));
      await scrollToText(t('deviceMetrics.temperature'));
      await scrollToText('fs-sensor-west');
      // The plot has no accessible name, so the pointer is positioned relative to its legend.
      await page
        .getByText(t('deviceMetrics.temperature'))
        .last()
        .hover({ position: { x: 60, y: 140 }, force: true });
      await page.mouse.down();
    },
  },
  {
    name: 'lock',
    async open(context) {
      await openDevice(context, 'Alley fan 3');
      await context.tapText(context.t('maintenanceLock.lockAction'));
    },
  },
];

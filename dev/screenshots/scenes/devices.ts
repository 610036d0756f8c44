import type { Device } from '@fanstead/domain/schemas/device';
import { formatTimestamp, MINUTE_MS } from '@fanstead/domain/time';
import type { Page } from 'playwright-core';
import { DISPLAY_NAME_BY_LOGIN } from '../../demo/demoLogins';
import { overrideRecords } from '../mockResponses';
import type { Scene, SceneContext } from '../scene';

async function openDevice({ t, openTab, fillField, tapText }: SceneContext, deviceName: string): Promise<void> {
  await openTab('devices');
  await fillField(t('devices.search'), deviceName);
  await tapText(deviceName);
}

/** Creates a scene that opens a device and then taps the controls with these translation keys. */
function createDeviceScene(name: string, deviceName: string, keys: string[] = []): Scene {
  return {
    name,
    async open(context) {
      await openDevice(context, deviceName);
      for (const key of keys) await context.tapText(context.t(key));
    },
  };
}

function mockLockAndOverride(page: Page): Promise<void> {
  const { operator } = DISPLAY_NAME_BY_LOGIN;
  const lockedAt = formatTimestamp(Date.now());
  const fieldsByName: Record<string, Partial<Device>> = {
    'Alley fan 1': { maintenanceLock: { note: 'New belt', lockedByName: operator, lockedAt, stopConfirmed: false } },
    'East fan 1': { overrideUntil: formatTimestamp(Date.now() + 25 * MINUTE_MS), overrideByName: operator },
  };
  return overrideRecords<Device>(page, '/devices', ({ name }) => fieldsByName[name] ?? {});
}

export const scenes: Scene[] = [
  { name: 'list', open: ({ openTab }) => openTab('devices') },
  { name: 'empty', login: 'empty', open: ({ openTab }) => openTab('devices') },
  { name: 'badges', mockResponses: mockLockAndOverride, open: ({ openTab }) => openTab('devices') },
  {
    name: 'filter',
    async open({ t, openTab, tapText }) {
      await openTab('devices');
      await tapText(t('devices.filters.status'));
    },
  },
  {
    name: 'noMatches',
    async open({ t, openTab, fillField }) {
      await openTab('devices');
      await fillField(t('devices.search'), 'Heater');
    },
  },
  createDeviceScene('fan', 'West fan 1'),
  { ...createDeviceScene('viewer', 'West fan 1'), login: 'viewer' },
  createDeviceScene('offline', 'Alley fan 2'),
  createDeviceScene('fault', 'Alley fan 3'),
  createDeviceScene('relay', 'Nursery fan'),
  createDeviceScene('sprinkler', 'West soaker line'),
  createDeviceScene('sensor', 'West sensor'),
  {
    name: 'chartCursor',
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
  createDeviceScene('lockDialog', 'Alley fan 3', ['maintenanceLock.lockAction']),
  { ...createDeviceScene('locked', 'Alley fan 1'), mockResponses: mockLockAndOverride },
  {
    ...createDeviceScene('unlock', 'Alley fan 1', ['maintenanceLock.unlockAction']),
    mockResponses: mockLockAndOverride,
  },
  { ...createDeviceScene('override', 'East fan 1'), mockResponses: mockLockAndOverride },
  createDeviceScene('form', 'West fan 1', ['devices.edit']),
];

import type { DeviceSnapshot } from '../devices/deviceSnapshot';

/** Returns a variable-speed fan that has never reported, with `overrides` applied. */
export function createDeviceSnapshot(overrides: Partial<DeviceSnapshot> = {}): DeviceSnapshot {
  return {
    id: 'fan-1',
    companyId: 'company-1',
    barnId: 'barn-1',
    floorId: null,
    controllerId: 'controller-1',
    type: 'fan',
    name: 'Fan 1',
    hardwareId: 'fan-1',
    posX: null,
    posY: null,
    ratedPowerW: null,
    maxRpm: null,
    speedControl: true,
    createdAt: '1970-01-01T00:00:00.000Z',
    reported: null,
    pendingCommand: null,
    activeProgram: null,
    overrideUntil: null,
    overrideByName: null,
    valveCloseAt: null,
    maintenanceLock: null,
    lockStopId: null,
    timedOutCommand: null,
    startedBy: null,
    programFailureCount: 0,
    ...overrides,
  };
}

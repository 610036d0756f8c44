import { deriveDiscoveredState } from '@fanstead/domain/devices/discoveredValues';
import type { ReportedState } from '@fanstead/domain/devices/reportedState';
import type { DeviceRequest } from '@fanstead/domain/schemas/deviceSetup';
import type { Discovery } from './discoveredDeviceRepository';

type UnitRequest = Pick<DeviceRequest, 'hardwareId' | 'controllerId' | 'speedControl'>;

/** The physical unit behind a device. null means unknown. */
interface Unit {
  controllerId: string | null;
  speedControl: boolean | null;
  reported: ReportedState | null;
}

/** Completes `request` from the first of `discoveries` that matches it. */
export function resolveUnit(request: UnitRequest, discoveries: Discovery[], nowMs: number): Unit {
  const { hardwareId, controllerId = null, speedControl = null } = request;
  const discovery = discoveries.find(
    (candidate) =>
      candidate.hardwareId === hardwareId && (controllerId === null || candidate.controllerId === controllerId),
  );
  if (discovery === undefined) return { controllerId, speedControl, reported: null };
  return {
    controllerId: discovery.controllerId,
    speedControl: speedControl ?? discovery.lastValues.speedControl ?? null,
    // Fault delays count from now, so a valve that the installer opened is sent `off` before it gets a fault.
    reported: {
      ...deriveDiscoveredState(discovery.lastValues, Date.parse(discovery.lastSeenAt)),
      onlineSinceMs: nowMs,
    },
  };
}

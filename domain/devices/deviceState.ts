import type { Device, DeviceState } from '../schemas/device';
import { formatTimestamp } from '../time';
import type { DeviceSnapshot } from './deviceSnapshot';
import { estimatePowerW, estimateRpm } from './estimates';
import { deriveFault, selectFault } from './faults';
import { isExpired } from './freshness';
import type { ReportedState } from './reportedState';

export function isOnline({ reported }: Pick<DeviceSnapshot, 'reported'>, nowMs: number): boolean {
  return reported !== null && !isExpired(reported.updatedAtMs, nowMs);
}

export function isOverridden({ overrideUntil }: Pick<Device, 'overrideUntil'>, nowMs: number): boolean {
  return overrideUntil !== null && Date.parse(overrideUntil) > nowMs;
}

/** Returns a fan's effective speed: 0 when off, 100 for a running relay fan, null when unknown. */
export function getReportedSpeedPct(device: Pick<DeviceSnapshot, 'type' | 'speedControl' | 'reported'>): number | null {
  if (device.type !== 'fan' || device.reported === null || device.reported.on === null) return null;
  if (!device.reported.on) return 0;
  return device.speedControl ? device.reported.runSpeedPct : 100;
}

/** Returns the API state that `device` has with `reported`, including estimates and derived faults. */
export function convertReportedState(device: DeviceSnapshot, reported: ReportedState, nowMs: number): DeviceState {
  const online = isOnline({ reported }, nowMs);
  const speedPct = getReportedSpeedPct({ type: device.type, speedControl: device.speedControl, reported });
  const rpm = reported.rpm?.value ?? estimateRpm(device.maxRpm, speedPct);
  const powerW = reported.powerW?.value ?? estimatePowerW(device.ratedPowerW, speedPct);
  return {
    deviceId: device.id,
    online,
    on: reported.on,
    speedPct,
    rpm,
    rpmEstimated: rpm !== null && reported.rpm === null,
    powerW,
    powerEstimated: powerW !== null && reported.powerW === null,
    tempC: reported.tempC?.value ?? null,
    humidityPct: reported.humidityPct?.value ?? null,
    // The faults of an offline device are those that it had at its last report.
    fault: selectFault(reported.fault, deriveFault(device, reported, online ? nowMs : reported.updatedAtMs)),
    updatedAt: formatTimestamp(reported.updatedAtMs),
  };
}

export function deriveDeviceState(device: DeviceSnapshot, nowMs: number): DeviceState | null {
  return device.reported && convertReportedState(device, device.reported, nowMs);
}

/** Converts a snapshot to the API record. */
export function deriveDevice(device: DeviceSnapshot, nowMs: number): Device {
  const { reported, timedOutCommand, lockStopId, startedBy, programFailureCount, ...record } = device;
  const overridden = isOverridden(device, nowMs);
  return {
    ...record,
    state: deriveDeviceState(device, nowMs),
    overrideUntil: overridden ? device.overrideUntil : null,
    overrideByName: overridden ? device.overrideByName : null,
  };
}

import type { DeviceState, DeviceType } from '../schemas/device';
import { getFreshness } from './freshness';

export type DeviceStatus = 'running' | 'stopped' | 'fault' | 'offline';

/** A working sensor and an open valve are `running`. A device that has never reported is `offline`. */
export function getDeviceStatus(type: DeviceType, state: DeviceState | null, nowMs: number): DeviceStatus {
  if (!state?.online || getFreshness(Date.parse(state.updatedAt), nowMs) === 'offline') return 'offline';
  if (state.fault !== null) return 'fault';
  return type === 'sensor' || state.on === true ? 'running' : 'stopped';
}

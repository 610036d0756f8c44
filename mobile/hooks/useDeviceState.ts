import { getDeviceStatus, type DeviceStatus } from '@fanstead/domain/devices/deviceStatus';
import { getFreshness, type Freshness } from '@fanstead/domain/devices/freshness';
import type { Device, DeviceState } from '@fanstead/domain/schemas/device';
import { shallowEqual } from 'react-redux';
import { selectServerTimeMs } from '@/store/clockSlice';
import { selectDeviceState } from '@/store/deviceStatesSlice';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/store';

/** While the phone is disconnected, missing reports say nothing about a device, so it keeps its last status. */
export function selectStatusTimeMs(state: RootState): number {
  return state.connection.lastSyncMs ?? selectServerTimeMs(state);
}

function selectDeviceFreshness(state: RootState, device: Device): Freshness {
  const deviceState = selectDeviceState(state, device);
  if (deviceState === null || selectDeviceStatus(state, device) === 'offline') return 'offline';
  return getFreshness(Date.parse(deviceState.updatedAt), selectServerTimeMs(state)) === 'fresh' ? 'fresh' : 'stale';
}

function selectDeviceStatus(state: RootState, device: Device): DeviceStatus {
  return getDeviceStatus(device.type, selectDeviceState(state, device), selectStatusTimeMs(state));
}

/** Returns the live state. `device.state` is only as recent as the last fetch. */
export function useDeviceState(device: Device): DeviceState | null {
  return useAppSelector((state) => selectDeviceState(state, device));
}

export function useDeviceStatus(device: Device): DeviceStatus {
  return useAppSelector((state) => selectDeviceStatus(state, device));
}

export function useDeviceStatuses(devices: Device[]): DeviceStatus[] {
  return useAppSelector((state) => devices.map((device) => selectDeviceStatus(state, device)), shallowEqual);
}

/** A device that has never reported is `offline`. */
export function useDeviceFreshness(device: Device): Freshness {
  return useAppSelector((state) => selectDeviceFreshness(state, device));
}

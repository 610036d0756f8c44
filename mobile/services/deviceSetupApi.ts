import type { Device } from '@fanstead/domain/schemas/device';
import type { DeviceRequest, DeviceUpdate, DiscoveredDevice } from '@fanstead/domain/schemas/deviceSetup';
import type { ApiClient } from './apiClient';

export function fetchDiscoveredDevices(api: ApiClient): Promise<DiscoveredDevice[]> {
  return api.get('/discovered-devices');
}

export function createDevice(api: ApiClient, request: DeviceRequest): Promise<Device> {
  return api.post('/devices', request);
}

export function createDevices(api: ApiClient, devices: DeviceRequest[]): Promise<Device[]> {
  return api.post('/devices/bulk', { devices });
}

export function updateDevice(api: ApiClient, deviceId: string, update: DeviceUpdate): Promise<Device> {
  return api.patch(`/devices/${deviceId}`, update);
}

export function deleteDevice(api: ApiClient, deviceId: string): Promise<void> {
  return api.delete(`/devices/${deviceId}`);
}

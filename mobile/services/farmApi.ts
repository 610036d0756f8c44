import type { Barn } from '@fanstead/domain/schemas/barn';
import type { Command, CommandRequest } from '@fanstead/domain/schemas/command';
import type { Device } from '@fanstead/domain/schemas/device';
import type { ApiClient } from './apiClient';

export function fetchBarns(api: ApiClient): Promise<Barn[]> {
  return api.get('/barns');
}

export function fetchDevices(api: ApiClient): Promise<Device[]> {
  return api.get('/devices');
}

export function fetchCommand(api: ApiClient, commandId: string): Promise<Command> {
  return api.get(`/commands/${commandId}`);
}

export function sendCommand(api: ApiClient, deviceId: string, request: CommandRequest): Promise<Command> {
  return api.post(`/devices/${deviceId}/commands`, request);
}

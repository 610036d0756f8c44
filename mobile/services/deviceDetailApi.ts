import type { Command } from '@fanstead/domain/schemas/command';
import type { ChartRange } from '@fanstead/domain/schemas/common';
import type { Reading } from '@fanstead/domain/schemas/reading';
import type { ApiClient } from './apiClient';

export function fetchReadings(api: ApiClient, deviceId: string, range: ChartRange): Promise<Reading[]> {
  return api.get(`/devices/${deviceId}/readings`, { range });
}

export function fetchLatestCommands(api: ApiClient, deviceId: string, limit: number): Promise<Command[]> {
  return api.get(`/devices/${deviceId}/commands`, { limit });
}

export function deleteOverride(api: ApiClient, deviceId: string): Promise<unknown> {
  return api.delete(`/devices/${deviceId}/override`);
}

export function lockDevice(api: ApiClient, deviceId: string, note: string): Promise<unknown> {
  return api.put(`/devices/${deviceId}/maintenance-lock`, { note });
}

export function unlockDevice(api: ApiClient, deviceId: string): Promise<unknown> {
  return api.delete(`/devices/${deviceId}/maintenance-lock`);
}

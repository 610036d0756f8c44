import type { Barn, BarnRequest, BarnUpdate, Floor, FloorRequest } from '@fanstead/domain/schemas/barn';
import type { DevicePosition } from '@fanstead/domain/schemas/deviceSetup';
import type { ApiClient } from './apiClient';

export function createBarn(api: ApiClient, request: BarnRequest): Promise<Barn> {
  return api.post('/barns', request);
}

export function updateBarn(api: ApiClient, barnId: string, update: BarnUpdate): Promise<Barn> {
  return api.patch(`/barns/${barnId}`, update);
}

export function deleteBarn(api: ApiClient, barnId: string): Promise<void> {
  return api.delete(`/barns/${barnId}`);
}

export function createFloor(api: ApiClient, barnId: string, request: FloorRequest): Promise<Floor> {
  return api.post(`/barns/${barnId}/floors`, request);
}

export function updateFloor(api: ApiClient, floorId: string, request: FloorRequest): Promise<Floor> {
  return api.patch(`/floors/${floorId}`, request);
}

export function deleteFloor(api: ApiClient, floorId: string): Promise<void> {
  return api.delete(`/floors/${floorId}`);
}

export function uploadPlan(
  api: ApiClient,
  floorId: string,
  image: Blob,
  onProgress: (fraction: number) => void,
): Promise<Floor> {
  const formData = new FormData();
  formData.append('image', image);
  return api.upload(`/floors/${floorId}/plan`, formData, onProgress);
}

export function savePositions(api: ApiClient, floorId: string, positions: DevicePosition[]): Promise<void> {
  return api.patch(`/floors/${floorId}/positions`, { positions });
}

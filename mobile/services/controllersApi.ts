import type { Controller, ControllerCredential, ControllerRequest } from '@fanstead/domain/schemas/controller';
import type { ApiClient } from './apiClient';

export function fetchControllers(api: ApiClient): Promise<Controller[]> {
  return api.get('/controllers');
}

export function createController(api: ApiClient, request: ControllerRequest): Promise<ControllerCredential> {
  return api.post('/controllers', request);
}

export function renameController(api: ApiClient, controllerId: string, name: string): Promise<Controller> {
  return api.patch(`/controllers/${controllerId}`, { name });
}

export function regeneratePassword(api: ApiClient, controllerId: string): Promise<ControllerCredential> {
  return api.post(`/controllers/${controllerId}/password`);
}

export function deleteController(api: ApiClient, controllerId: string): Promise<void> {
  return api.delete(`/controllers/${controllerId}`);
}

import type { Command, FanCommandRequest } from '@fanstead/domain/schemas/command';
import type { FanGroup, FanGroupRequest } from '@fanstead/domain/schemas/group';
import type { ApiClient } from './apiClient';

export function fetchGroups(api: ApiClient): Promise<FanGroup[]> {
  return api.get('/groups');
}

export function createGroup(api: ApiClient, request: FanGroupRequest): Promise<FanGroup> {
  return api.post('/groups', request);
}

export function updateGroup(api: ApiClient, groupId: string, request: FanGroupRequest): Promise<FanGroup> {
  return api.patch(`/groups/${groupId}`, request);
}

export function deleteGroup(api: ApiClient, groupId: string): Promise<void> {
  return api.delete(`/groups/${groupId}`);
}

export function sendGroupAction(api: ApiClient, groupId: string, request: FanCommandRequest): Promise<Command[]> {
  return api.post(`/groups/${groupId}/actions`, request);
}

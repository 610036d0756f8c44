import type { Program, ProgramRequest, ProgramUpdate } from '@fanstead/domain/schemas/program';
import type { ProgramTestRequest, ProgramTestResult } from '@fanstead/domain/schemas/programTest';
import type { ApiClient } from './apiClient';

export function fetchPrograms(api: ApiClient): Promise<Program[]> {
  return api.get('/programs');
}

export function createProgram(api: ApiClient, request: ProgramRequest): Promise<Program> {
  return api.post('/programs', request);
}

export function updateProgram(api: ApiClient, id: string, update: ProgramUpdate): Promise<Program> {
  return api.patch(`/programs/${id}`, update);
}

export function deleteProgram(api: ApiClient, id: string): Promise<void> {
  return api.delete(`/programs/${id}`);
}

export function testProgram(api: ApiClient, id: string, request: ProgramTestRequest): Promise<ProgramTestResult> {
  return api.post(`/programs/${id}/test`, request);
}

export function activateProgram(api: ApiClient, id: string): Promise<Program> {
  return api.post(`/programs/${id}/activate`);
}

export function deactivateProgram(api: ApiClient, id: string): Promise<Program> {
  return api.post(`/programs/${id}/deactivate`);
}

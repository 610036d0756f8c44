import sharp from 'sharp';
import type { Sharp } from 'sharp';
import type { ApiResponse } from './apiClient';
import type { TestFarm } from './testFarm';

export function createBlankImage(width: number, height: number): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

export function createImageForm(file: Buffer, fieldName = 'image'): FormData {
  const formData = new FormData();
  formData.append(fieldName, new Blob([new Uint8Array(file)]), 'plan.png');
  return formData;
}

/** Uploads `file` as the plan of the farm's floor. */
export function uploadPlan({ admin, barn }: TestFarm, file: Buffer, fieldName?: string): Promise<ApiResponse> {
  return admin.api.post(`/floors/${barn.floorId}/plan`, createImageForm(file, fieldName));
}

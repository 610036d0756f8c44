import type { Barn } from '@fanstead/domain/schemas/barn';
import type { Device } from '@fanstead/domain/schemas/device';
import type { DeviceRequest } from '@fanstead/domain/schemas/deviceSetup';
import type { ProgramRequest } from '@fanstead/domain/schemas/program';
import { createImageForm } from '@fanstead/server/testing/testPlans';
import sharp from 'sharp';
import { DEMO_HYSTERESIS_C } from './demoModel';
import type { DemoDevice, DemoProgram } from './demoTypes';
import { PLAN_HEIGHT_PX, PLAN_WIDTH_PX } from './plans/planElements';

type StoredDevice = Pick<Device, 'id' | 'type' | 'hardwareId'>;

export function renderPlanImage(planSvg: string): Promise<Buffer> {
  return sharp(Buffer.from(planSvg)).png().toBuffer();
}

export async function createPlanForm(planSvg: string): Promise<FormData> {
  return createImageForm(await renderPlanImage(planSvg));
}

export function findDeviceIds(demoDevices: DemoDevice[], devices: StoredDevice[]): string[] {
  const hardwareIds = demoDevices.map(({ model }) => model.hardwareId);
  return devices.filter(({ hardwareId }) => hardwareIds.includes(hardwareId)).map(({ id }) => id);
}

export function createDeviceRequest(
  { name, model, position, floorIndex = 0 }: DemoDevice,
  barn: Pick<Barn, 'id' | 'floors'>,
): DeviceRequest & { speedControl: boolean } {
  const fan = model.type === 'fan' ? model : null;
  return {
    barnId: barn.id,
    floorId: position ? (barn.floors[floorIndex]?.id ?? null) : null,
    type: model.type,
    name,
    hardwareId: model.hardwareId,
    posX: position ? position[0] / PLAN_WIDTH_PX : null,
    posY: position ? position[1] / PLAN_HEIGHT_PX : null,
    ratedPowerW: fan?.ratedPowerW ?? null,
    maxRpm: fan?.maxRpm ?? null,
    speedControl: fan?.speedControl ?? false,
  };
}

export function createProgramRequest(
  program: DemoProgram,
  targetGroupId: string,
  barnDevices: StoredDevice[],
): ProgramRequest {
  const { name, rules, options } = program;
  const sensorIds = barnDevices.filter(({ type }) => type === 'sensor').map(({ id }) => id);
  const request = { name, targetGroupId, sensorIds, rules, hysteresisC: DEMO_HYSTERESIS_C, ...options };
  if (program.sprinkler === undefined) return request;
  const { valves, ...timing } = program.sprinkler;
  const [deviceId, ...additionalDeviceIds] = findDeviceIds(valves, barnDevices);
  if (deviceId === undefined) throw new Error(`sprinkler.valves of the demo program ${name} has no valve of its barn`);
  return { ...request, sprinkler: { ...timing, deviceId, additionalDeviceIds } };
}

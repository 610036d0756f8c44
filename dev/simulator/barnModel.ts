import { advanceClimate, calculateOutdoorClimate, type Climate, type Site } from './climateModel';
import { advanceDevice, applyCommand, type DeviceCommand, type DeviceModel } from './deviceModel';

export interface BarnModel {
  timeMs: number;
  site: Site;
  climate: Climate;
  devices: DeviceModel[];
}

function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / Math.max(1, values.length);
}

export function createBarnModel(site: Site, devices: DeviceModel[], timeMs: number): BarnModel {
  return { timeMs, site, climate: calculateOutdoorClimate(site, timeMs), devices };
}

/** Returns the barn at `timeMs`. A `timeMs` that is not later than the barn's changes only its clock. */
export function advanceBarn(barn: BarnModel, timeMs: number): BarnModel {
  const elapsedMs = timeMs - barn.timeMs;
  if (elapsedMs <= 0) return { ...barn, timeMs };
  const devices = barn.devices.map((device) => advanceDevice(device, elapsedMs));
  const fans = devices.filter((device) => device.type === 'fan');
  const valves = barn.devices.filter((device) => device.type === 'sprinkler');
  const cooling = {
    airflowRatio: calculateMean(fans.map((fan) => fan.rpm / fan.maxRpm)),
    sprinklerRatio: calculateMean(valves.map((valve) => Math.min(1, valve.remainingMs / elapsedMs))),
  };
  const climate = advanceClimate(barn.climate, calculateOutdoorClimate(barn.site, timeMs), cooling, elapsedMs);
  return { ...barn, timeMs, climate, devices };
}

export function commandDevices(barn: BarnModel, hardwareIds: string[], command: DeviceCommand): BarnModel {
  const devices = barn.devices.map((device) =>
    hardwareIds.includes(device.hardwareId) ? applyCommand(device, command) : device,
  );
  return { ...barn, devices };
}

import { findRuleWithHysteresis } from '@fanstead/domain/programs/rules';
import { formatTimestamp, HOUR_MS, MINUTE_MS } from '@fanstead/domain/time';
import { advanceBarn, commandDevices, createBarnModel, type BarnModel } from '../simulator/barnModel';
import type { DeviceReport } from '../simulator/barnSimulation';
import { createReport, hasFailure } from '../simulator/deviceModel';
import type { DemoBarn, DemoDevice, DemoProgram } from './demoTypes';

/** The longest interval that leaves no gap in the energy figures. */
export const HISTORY_INTERVAL_MS = 5 * MINUTE_MS;

export const DEMO_HYSTERESIS_C = 1;

/** Long enough for the barn climate to reach its equilibrium. */
const WARM_UP_MS = HOUR_MS;

function listHardwareIds(devices: DemoDevice[]): string[] {
  return devices.map(({ model }) => model.hardwareId);
}

/** Approximates the server's control for the time before the server ran. */
function applyProgram(barn: BarnModel, { group, rules }: DemoProgram): BarnModel {
  const hardwareIds = listHardwareIds(group.fans);
  const fan = barn.devices
    .filter((device) => device.type === 'fan')
    .find(({ hardwareId }) => hardwareId === hardwareIds[0]);
  const previousThresholdC = rules.find(({ speedPct }) => speedPct === fan?.speedPct)?.thresholdC ?? null;
  const rule = findRuleWithHysteresis(rules, barn.climate.tempC, DEMO_HYSTERESIS_C, previousThresholdC);
  return commandDevices(barn, hardwareIds, { action: 'setSpeed', value: rule?.speedPct ?? 0 });
}

function advanceInterval(barn: BarnModel, programs: DemoProgram[]): BarnModel {
  return advanceBarn(programs.reduce(applyProgram, barn), barn.timeMs + HISTORY_INTERVAL_MS);
}

function createWarmModel(barn: DemoBarn, programs: DemoProgram[], timeMs: number): BarnModel {
  const devices = barn.devices.map(({ model }) => model);
  let model = createBarnModel(barn.site, [...devices, ...barn.discoveredDevices], timeMs - WARM_UP_MS);
  while (model.timeMs < timeMs) model = advanceInterval(model, programs);
  return model;
}

/** Returns the barn as its active programs would have left it at `timeMs`. */
export function createLiveModel(barn: DemoBarn, timeMs: number): BarnModel {
  const activePrograms = barn.programs.filter(({ state }) => state === 'active');
  return createWarmModel(barn, activePrograms, timeMs);
}

/** Returns reports with `ts` from `startMs` up to but excluding `endMs`. Inactive programs still ran then. */
export function simulateHistory(barn: DemoBarn, startMs: number, endMs: number): DeviceReport[] {
  const programs = barn.programs.filter(({ state }) => state === 'active' || state === 'inactive');
  const hardwareIds = listHardwareIds(
    barn.devices.filter(({ model }) => model.type !== 'sprinkler' && !hasFailure(model, 'offline')),
  );
  const reports: DeviceReport[] = [];
  let model = createWarmModel(barn, programs, startMs);
  while (model.timeMs < endMs) {
    const ts = formatTimestamp(model.timeMs);
    for (const device of model.devices.filter(({ hardwareId }) => hardwareIds.includes(hardwareId))) {
      reports.push({ hardwareId: device.hardwareId, report: { ...createReport(device, model.climate), ts } });
    }
    model = advanceInterval(model, programs);
  }
  return reports;
}

import { isDeepStrictEqual } from 'node:util';
import type { CommandMessage, Report } from '@fanstead/domain/schemas/nativeProtocol';
import { SECOND_MS } from '@fanstead/domain/time';
import { advanceBarn, commandDevices, type BarnModel } from './barnModel';
import { createReport, findCommandError, hasFailure, type DeviceModel } from './deviceModel';

export const STEP_INTERVAL_MS = SECOND_MS;
const REPORT_INTERVAL_MS = 15 * SECOND_MS;

export interface DeviceReport {
  hardwareId: string;
  report: Report;
}

/** A barn's controller without a transport or a timer. */
export interface BarnSimulation {
  /** Applies the command. The next `collectReports` returns its answer. */
  receiveCommand(hardwareId: string, command: CommandMessage): void;
  /** Advances the barn to `nowMs` and returns the reports that are due. */
  collectReports(nowMs: number): DeviceReport[];
}

export function createBarnSimulation(initialBarn: BarnModel): BarnSimulation {
  let barn = initialBarn;
  const lastReports = new Map<string, { report: Report; sentAtMs: number }>();
  const pendingAnswers = new Map<string, Report>();

  function receiveCommand(hardwareId: string, command: CommandMessage): void {
    const device = barn.devices.find((candidate) => candidate.hardwareId === hardwareId);
    if (device === undefined || hasFailure(device, 'offline') || hasFailure(device, 'neverAcks')) return;
    const error = findCommandError(device, command);
    if (error === null) barn = commandDevices(barn, [hardwareId], command);
    pendingAnswers.set(hardwareId, { commandId: command.id, error });
  }

  function collectDeviceReport(device: DeviceModel, nowMs: number): DeviceReport[] {
    const { hardwareId } = device;
    const report = createReport(device, barn.climate);
    const answer = pendingAnswers.get(hardwareId);
    const last = lastReports.get(hardwareId);
    const isIntervalElapsed = last === undefined || nowMs - last.sentAtMs >= REPORT_INTERVAL_MS;
    if (answer === undefined && !isIntervalElapsed && isDeepStrictEqual(report, last.report)) return [];
    pendingAnswers.delete(hardwareId);
    lastReports.set(hardwareId, { report, sentAtMs: nowMs });
    return [{ hardwareId, report: { ...report, ...answer } }];
  }

  function collectReports(nowMs: number): DeviceReport[] {
    barn = advanceBarn(barn, nowMs);
    return barn.devices
      .filter((device) => !hasFailure(device, 'offline'))
      .flatMap((device) => collectDeviceReport(device, nowMs));
  }

  return { receiveCommand, collectReports };
}

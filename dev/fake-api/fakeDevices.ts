import { randomUUID } from 'node:crypto';
import { expireCommand, resolveCommand, type CommandTransition } from '@fanstead/domain/commands/commandLifecycle';
import { createCommandMessage } from '@fanstead/domain/commands/commandMessage';
import { issueCommand, type CommandInput } from '@fanstead/domain/commands/issueCommand';
import type { DeviceSnapshot } from '@fanstead/domain/devices/deviceSnapshot';
import { deriveDevice, deriveDeviceState } from '@fanstead/domain/devices/deviceState';
import { applyReport } from '@fanstead/domain/devices/reportedState';
import { sortByName } from '@fanstead/domain/names';
import type { Command } from '@fanstead/domain/schemas/command';
import type { Device } from '@fanstead/domain/schemas/device';
import type { Report } from '@fanstead/domain/schemas/nativeProtocol';
import { listByBarn, type FakeCompany } from './fakeCompany';

export function listDevices(company: FakeCompany, barnId?: string | null): Device[] {
  return sortByName(listByBarn(company.devices, barnId)).map((device) =>
    deriveDevice(device, company.clock.getTimeMs()),
  );
}

function saveTransition(company: FakeCompany, transition: CommandTransition | null): void {
  if (transition === null) return;
  company.publishEvent('device', deriveDevice(company.devices.save(transition.device), company.clock.getTimeMs()));
  for (const command of [transition.supersededCommand, transition.command]) {
    if (command) company.publishEvent('command', company.commands.save(command));
  }
}

export function sendCommand(company: FakeCompany, deviceId: string, input: CommandInput): Command {
  const device = company.devices.get(deviceId);
  const nowMs = company.clock.getTimeMs();
  const transition = issueCommand(device, input, {
    id: randomUUID(),
    nowMs,
    dispatchAtMs: nowMs,
    isControllerConnected: true,
  });
  saveTransition(company, transition);
  const { command } = transition;
  const { simulation } = company.barns.get(device.barnId);
  if (command.status === 'pending') simulation.receiveCommand(device.hardwareId, createCommandMessage(device, command));
  return command;
}

function receiveReport(company: FakeCompany, device: DeviceSnapshot, report: Report): void {
  const nowMs = company.clock.getTimeMs();
  const current = applyReport(device.reported, report, nowMs);
  const updatedDevice = company.devices.save({ ...device, reported: current });
  const state = deriveDeviceState(updatedDevice, nowMs);
  if (state) company.publishEvent('deviceState', state, device.barnId);
  saveTransition(
    company,
    resolveCommand(updatedDevice, { report, previous: device.reported, current, receivedAtMs: nowMs }),
  );
}

/** Applies the simulator's reports and times out the commands that got none. */
export function advanceDevices(company: FakeCompany): void {
  const reports = company.barns.list().flatMap(({ simulation }) => simulation.collectReports(Date.now()));
  for (const device of company.devices.list()) {
    const report = reports.find(({ hardwareId }) => hardwareId === device.hardwareId)?.report;
    if (report) receiveReport(company, device, report);
    saveTransition(company, expireCommand(company.devices.get(device.id), company.clock.getTimeMs()));
  }
}

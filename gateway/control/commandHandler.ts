import type { CommandMessage, Report } from '@fanstead/domain/schemas/nativeProtocol';
import { getErrorMessage } from '../getErrorMessage';
import type { Priority, Transaction } from '../modbus/bus';
import { isManuallyStopped, isOutputConfirmed, resolveOutputValue } from './commandRules';
import type { DeviceContext } from './deviceContext';

// A drive sets its running bit some time after the control word. These 6 s fit into the server's 10 s timeout.
const CONFIRMATION_INTERVAL_MS = 300;
const MAX_CONFIRMATION_READ_COUNT = 20;

/** Applies a command, and publishes the state that the device then has, or the error. */
export type CommandHandler = (command: CommandMessage) => Promise<void>;

export function createCommandHandler(context: DeviceContext): CommandHandler {
  const { hardwareId, unitId, device, bus, link, manualStops, clock, logger } = context;
  let latestCommand: CommandMessage | null = null;

  /** The retry covers one frame lost to noise. It waits for the other devices' commands, and a newer one cancels it. */
  async function runWithRetry<Result>(
    command: CommandMessage,
    priority: Priority,
    transaction: Transaction<Result>,
  ): Promise<Result | null> {
    const runUnlessSuperseded: Transaction<Result | null> = async (unit) =>
      command === latestCommand ? transaction(unit) : null;
    try {
      return await bus.runTransaction(unitId, priority, runUnlessSuperseded);
    } catch {
      return bus.runTransaction(unitId, 'confirmation', runUnlessSuperseded);
    }
  }

  /** Returns null for a superseded command. */
  async function executeCommand(command: CommandMessage): Promise<Report | null> {
    if (device.type === 'sensor') throw new Error('A sensor does not accept commands');
    const value = resolveOutputValue(device.type, command);
    latestCommand = command;
    // Stored before the write: a stop disables the fallback even if the fan does not respond now.
    if (device.type === 'fan') {
      manualStops.setStopped(hardwareId, isManuallyStopped(manualStops.isStopped(hardwareId), command.source, value));
    }
    await runWithRetry(command, 'command', (unit) => device.writeOutput(unit, value));
    for (let readCount = 1; ; readCount++) {
      const report = await runWithRetry(command, 'confirmation', device.readOutput);
      if (report === null || isOutputConfirmed(report, value)) return report;
      if (report.fault) return { ...report, error: report.fault };
      if (readCount === MAX_CONFIRMATION_READ_COUNT) return { ...report, error: 'The device ignored the command' };
      await clock.waitFor(CONFIRMATION_INTERVAL_MS);
    }
  }

  return async (command) => {
    const report = await executeCommand(command).catch((error: unknown) => ({ error: getErrorMessage(error) }));
    if (report === null) return;
    if (report.error) logger.warn({ command, reason: report.error }, 'The command failed');
    await link.publishReport(hardwareId, { ...report, commandId: command.id });
  };
}

import { randomUUID } from 'node:crypto';
import { groupByKey } from '@fanstead/domain/collections';
import {
  COMMAND_TIMEOUT_MS,
  expireCommand,
  findUnconfirmedCommand,
  resolveCommand,
} from '@fanstead/domain/commands/commandLifecycle';
import { createCommandMessage } from '@fanstead/domain/commands/commandMessage';
import { isStaggeredStart, issueCommand } from '@fanstead/domain/commands/issueCommand';
import type { CommandInput } from '@fanstead/domain/commands/issueCommand';
import { createLockStop, requiresLockStop } from '@fanstead/domain/commands/safetyStops';
import type { DeviceControl, DeviceSnapshot } from '@fanstead/domain/devices/deviceSnapshot';
import { requireRecord } from '@fanstead/domain/errors';
import type { Command } from '@fanstead/domain/schemas/command';
import type { ServerContext } from '../../context';
import type { DeviceStateChange } from '../telemetry/telemetryBatch';
import { createCompanyQueue } from './companyQueue';
import { beginControlChanges } from './controlChanges';
import type { ControlChanges } from './controlChanges';
import { createRelayStartSchedule } from './relayStartSchedule';

export interface CommandOrder extends CommandInput {
  deviceId: string;
  /** Called with the device's current snapshot inside the company's queue. Returning false skips the order. */
  precondition?(device: DeviceSnapshot): boolean;
}

/**
 * The only writer of commands and of the control fields of devices. It changes one company at a time,
 * on the current devices, so that no decision made on older data can start a locked device.
 * Never await it inside a database transaction.
 */
export interface Dispatcher {
  /** Stores and sends one command per order. An order for a device that the company does not have is skipped. */
  issueCommands(companyId: string, orders: CommandOrder[]): Promise<Command[]>;
  /** Sets control fields and, in the same commit, issues the optional command. Throws `notFound`. */
  updateControl(
    companyId: string,
    deviceId: string,
    control: Partial<DeviceControl>,
    input?: CommandInput,
  ): Promise<DeviceSnapshot>;
  /** Marks the devices' pending commands as `timeout` if their deadline is at or before `deadlineMs`. */
  expireCommands(companyId: string, deviceIds: string[], deadlineMs: number): Promise<void>;
  /** Resolves commands and stops locked devices, in the background, after ingest has committed the reports. */
  handleStateChanges(stateChanges: DeviceStateChange[]): void;
  waitUntilIdle(): Promise<void>;
  /** Disables the timers. The next server start expires the commands that are still pending. */
  close(): Promise<void>;
}

function affectsCommands(stateChange: DeviceStateChange): boolean {
  const { device, receivedAtMs } = stateChange;
  return findUnconfirmedCommand(device, receivedAtMs) !== null || requiresLockStop(device, stateChange);
}

export function createDispatcher(context: Omit<ServerContext, 'dispatcher'>): Dispatcher {
  const { clock, logger, controllerConnections } = context;
  const queue = createCompanyQueue();
  const relayStarts = createRelayStartSchedule();
  let isClosed = false;

  function logFailure(error: unknown): void {
    logger.error({ err: error }, 'command update failed');
  }

  function scheduleTask(timeMs: number, task: () => Promise<unknown>): void {
    clock.setTimer(async () => {
      if (!isClosed) await task().catch(logFailure);
    }, timeMs - clock.getTimeMs());
  }

  /** Lets `edit` change the company's devices, commits, and dispatches the new commands that `edit` returns. */
  function changeDevices(
    companyId: string,
    edit: (changes: ControlChanges) => Command[],
  ): Promise<{ changes: ControlChanges; commands: Command[] }> {
    return queue.runTask(companyId, async () => {
      const changes = await beginControlChanges(context, companyId);
      const commands = edit(changes);
      await changes.commit();
      dispatchCommands(companyId, changes, commands);
      return { changes, commands };
    });
  }

  function addCommand(changes: ControlChanges, device: DeviceSnapshot, input: CommandInput): Command {
    const nowMs = clock.getTimeMs();
    if (device.pendingCommand) relayStarts.cancelWaitingStart(device, nowMs);
    const isStaggered = isStaggeredStart(device, input);
    const dispatchAtMs = isStaggered ? relayStarts.getNextStartMs(device.barnId, nowMs) : nowMs;
    const isControllerConnected =
      device.controllerId !== null && controllerConnections.getStatus(device.controllerId).connected;
    const transition = issueCommand(device, input, { id: randomUUID(), nowMs, dispatchAtMs, isControllerConnected });
    if (isStaggered && transition.command.status === 'pending') relayStarts.addStart(device, dispatchAtMs, nowMs);
    changes.addTransition(transition);
    return transition.command;
  }

  /** Publishes each command that is still the pending one of its device. */
  function publishCommands(changes: ControlChanges, commands: Command[]): void {
    for (const command of commands) {
      const device = changes.findDevice(command.deviceId);
      if (device?.pendingCommand?.id !== command.id || device.controllerId === null) continue;
      const { hardwareId, type: deviceType } = device;
      const message = createCommandMessage(device, command);
      controllerConnections.sendCommand(device.controllerId, { hardwareId, deviceType, message });
    }
  }

  function dispatchCommands(companyId: string, changes: ControlChanges, newCommands: Command[]): void {
    const pendingCommands = newCommands.filter(({ status }) => status === 'pending');
    for (const [dispatchAt, commands] of groupByKey(pendingCommands, (command) => command.dispatchAt)) {
      const deviceIds = commands.map(({ deviceId }) => deviceId);
      const dispatchAtMs = Date.parse(dispatchAt);
      const deadlineMs = dispatchAtMs + COMMAND_TIMEOUT_MS;
      scheduleTask(deadlineMs, () => expireCommands(companyId, deviceIds, deadlineMs));
      if (dispatchAtMs <= clock.getTimeMs()) publishCommands(changes, commands);
      else scheduleTask(dispatchAtMs, () => publishWaitingCommands(companyId, commands));
    }
  }

  function publishWaitingCommands(companyId: string, commands: Command[]): Promise<void> {
    return queue.runTask(companyId, async () => {
      publishCommands(await beginControlChanges(context, companyId), commands);
    });
  }

  async function expireCommands(companyId: string, deviceIds: string[], deadlineMs: number): Promise<void> {
    await changeDevices(companyId, (changes) => {
      for (const device of deviceIds.map(changes.findDevice)) {
        if (device) changes.addTransition(expireCommand(device, deadlineMs));
      }
      return [];
    });
  }

  function applyStateChange(changes: ControlChanges, stateChange: DeviceStateChange): Command[] {
    const device = changes.findDevice(stateChange.device.id);
    if (!device) return [];
    const transition = resolveCommand(device, stateChange);
    changes.addTransition(transition);
    // A report that fails a stop does not trigger the next one, or a refusing device would cause a loop.
    if (transition?.command?.status === 'failed') return [];
    const updatedDevice = transition?.device ?? device;
    if (!updatedDevice.maintenanceLock || !requiresLockStop(updatedDevice, stateChange)) return [];
    return [addCommand(changes, updatedDevice, createLockStop(updatedDevice.maintenanceLock))];
  }

  return {
    async issueCommands(companyId, orders) {
      if (orders.length === 0) return [];
      const { commands } = await changeDevices(companyId, (changes) =>
        orders.flatMap((order) => {
          const device = changes.findDevice(order.deviceId);
          return device && order.precondition?.(device) !== false ? [addCommand(changes, device, order)] : [];
        }),
      );
      return commands;
    },
    async updateControl(companyId, deviceId, control, input) {
      const result = await changeDevices(companyId, (changes) => {
        const device = { ...requireRecord(changes.findDevice(deviceId), 'device', deviceId), ...control };
        changes.updateDevice(device);
        return input ? [addCommand(changes, device, input)] : [];
      });
      return requireRecord(result.changes.findDevice(deviceId), 'device', deviceId);
    },
    expireCommands,
    handleStateChanges(stateChanges) {
      const groups = groupByKey(stateChanges.filter(affectsCommands), ({ device }) => device.companyId);
      for (const [companyId, group] of groups) {
        changeDevices(companyId, (changes) =>
          group.flatMap((stateChange) => applyStateChange(changes, stateChange)),
        ).catch(logFailure);
      }
    },
    waitUntilIdle: queue.waitUntilIdle,
    close() {
      isClosed = true;
      return queue.waitUntilIdle();
    },
  };
}

import type { CommandMessage } from '@fanstead/domain/schemas/nativeProtocol';
import { SECOND_MS } from '@fanstead/domain/time';
import { join } from 'node:path';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { GatewayConfig } from './config/parseConfig';
import { createCommandHandler, type CommandHandler } from './control/commandHandler';
import { createPoller, type Poller } from './control/poller';
import { createDevice } from './devices/createDevice';
import { getErrorMessage } from './getErrorMessage';
import { createBus, type Bus } from './modbus/bus';
import { openConnection } from './modbus/connection';
import { replayHistory } from './mqtt/replayHistory';
import { createServerLink } from './mqtt/serverLink';
import { serializeCalls } from './serializeCalls';
import { openHistoryBuffer } from './storage/historyBuffer';
import { openManualStops } from './storage/manualStops';

const CYCLE_INTERVAL_MS = SECOND_MS;
/** The extra poll after a command shows the fan's changing RPM before the next regular one. */
const FOLLOW_UP_POLL_DELAY_MS = 3 * SECOND_MS;

export interface Gateway {
  /** Leaves the fans as they are. An open valve closes by the timer of its relay board. */
  stop(): Promise<void>;
}

/** Throws when the data directory is unusable. An unreachable server or bus is retried indefinitely. */
export function startGateway(config: GatewayConfig, clock: Clock, logger: Logger): Gateway {
  const manualStops = openManualStops(join(config.dataDirectory, 'manual-stops'), logger);
  const history = openHistoryBuffer(join(config.dataDirectory, 'history'));
  const link = createServerLink({ server: config.server, clock, logger, onCommand: dispatchCommand });
  const sharedContext = { link, history, manualStops, clock, fallbackSpeedPct: config.fallbackSpeedPct };
  const buses: Bus[] = [];
  const workers = new Map<string, { poller: Poller; handleCommand: CommandHandler }>();

  for (const { entry, devices } of config.buses) {
    const bus = createBus(() => openConnection(entry));
    buses.push(bus);
    for (const { hardwareId, unitId, registerMap } of devices) {
      const device = createDevice(registerMap, clock);
      const context = { ...sharedContext, hardwareId, unitId, device, bus, logger: logger.child({ hardwareId }) };
      workers.set(hardwareId, { poller: createPoller(context), handleCommand: createCommandHandler(context) });
    }
  }

  async function dispatchCommand(hardwareId: string, command: CommandMessage): Promise<void> {
    const worker = workers.get(hardwareId);
    if (worker === undefined) {
      await link.publishReport(hardwareId, { commandId: command.id, error: `The gateway has no device ${hardwareId}` });
      return;
    }
    worker.poller.schedulePoll(FOLLOW_UP_POLL_DELAY_MS);
    await worker.handleCommand(command);
  }

  async function pollDueDevices(): Promise<void> {
    await Promise.all([...workers.values()].map(({ poller }) => poller.pollIfDue()));
  }

  const restoreConnection = serializeCalls(async () => {
    if (!(await link.connectIfDue())) return;
    // The live state precedes the history: programs and alarms depend on it.
    for (const { poller } of workers.values()) poller.schedulePoll(0);
    await pollDueDevices();
    await replayHistory(history, link, clock).catch((error: unknown) => {
      logger.error({ reason: getErrorMessage(error) }, 'Cannot send the buffered readings');
    });
  });

  async function runCycle(): Promise<void> {
    await Promise.all([restoreConnection(), pollDueDevices()]);
  }

  const cancelInterval = clock.scheduleInterval(CYCLE_INTERVAL_MS, runCycle);
  return {
    async stop() {
      cancelInterval();
      link.close();
      await Promise.all(buses.map((bus) => bus.close()));
    },
  };
}

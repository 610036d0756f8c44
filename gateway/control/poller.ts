import { RELAY_START_INTERVAL_MS } from '@fanstead/domain/commands/issueCommand';
import type { Report } from '@fanstead/domain/schemas/nativeProtocol';
import { MINUTE_MS, SECOND_MS } from '@fanstead/domain/time';
import type { Fan } from '../devices/device';
import { getErrorMessage } from '../getErrorMessage';
import type { ModbusUnit } from '../modbus/connection';
import { serializeCalls } from '../serializeCalls';
import { isBelowFallbackSpeed } from './commandRules';
import type { DeviceContext } from './deviceContext';

const POLL_INTERVAL_MS = 15 * SECOND_MS;
const FALLBACK_DELAY_MS = 5 * MINUTE_MS;

export interface Poller {
  pollIfDue(): Promise<void>;
  /** Makes the next poll due after `delayMs` at the latest. */
  schedulePoll(delayMs: number): void;
}

/** Reports one device periodically. Without the server, it buffers the reports and applies the fallback speed. */
export function createPoller(context: DeviceContext): Poller {
  const { hardwareId, unitId, device, bus, link, history, manualStops, fallbackSpeedPct, clock, logger } = context;
  let nextPollAtMs = clock.getUptimeMs() + POLL_INTERVAL_MS;
  let loggedFailure: string | null = null;

  async function readDevice(unit: ModbusUnit): Promise<Report> {
    if (device.type === 'sprinkler') await device.superviseRun(unit);
    return { type: device.type, ...(await device.readReport(unit)) };
  }

  /** Decides while it holds the bus, so that it cannot overwrite a command that arrived meanwhile. */
  async function applyFallback(fan: Fan, unit: ModbusUnit): Promise<void> {
    if (link.getTimeSinceAcknowledgementMs() < FALLBACK_DELAY_MS || manualStops.isStopped(hardwareId)) return;
    const output = await fan.readOutput(unit);
    if (!isBelowFallbackSpeed(output, fallbackSpeedPct)) return;
    await fan.writeOutput(unit, fallbackSpeedPct);
    logger.warn({ fallbackSpeedPct }, 'Raised the fan to the fallback speed');
    // Holding the bus spaces the starts of relay fans, which limits the inrush current.
    if (output.speedControl === false) await clock.waitFor(RELAY_START_INTERVAL_MS);
  }

  function bufferReport(report: Report, timeMs: number): void {
    try {
      history.appendReport(hardwareId, report, timeMs);
    } catch (error) {
      // A failed disk must not prevent the fallback.
      logger.error({ reason: getErrorMessage(error) }, 'Cannot buffer the reading');
    }
  }

  async function pollDevice(): Promise<void> {
    const report = await bus.runTransaction(unitId, 'poll', readDevice);
    const readAtMs = clock.getTimeMs();
    if (await link.publishReport(hardwareId, report)) return;
    bufferReport(report, readAtMs);
    if (device.type === 'fan') await bus.runTransaction(unitId, 'poll', (unit) => applyFallback(device, unit));
  }

  async function pollIfDue(): Promise<void> {
    const isValveDue = device.type === 'sprinkler' && device.isSupervisionDue();
    if (clock.getUptimeMs() < nextPollAtMs && !isValveDue) return;
    nextPollAtMs = clock.getUptimeMs() + POLL_INTERVAL_MS;
    try {
      await pollDevice();
      if (loggedFailure !== null) logger.info('The device responds again');
      loggedFailure = null;
    } catch (error) {
      // Nothing is published, so the server shows the device as stale and then raises its offline alarm.
      const reason = getErrorMessage(error);
      if (reason !== loggedFailure) logger.warn({ reason }, 'The poll failed');
      loggedFailure = reason;
    }
  }

  return {
    pollIfDue: serializeCalls(pollIfDue),
    schedulePoll(delayMs) {
      nextPollAtMs = Math.min(nextPollAtMs, clock.getUptimeMs() + delayMs);
    },
  };
}

import { COMMAND_TIMEOUT_MS } from '@fanstead/domain/commands/commandLifecycle';
import { z } from 'zod';
import type { DeviceReport, Driver, DriverConnection } from '../driver';
import { parseJsonPayload } from '../parseJsonPayload';
import { createStatusPoller } from '../statusPoller';
import { createCalls, STATUS_CALL } from './calls';
import type { Call } from './calls';
import { createReport, parseComponents } from './components';
import type { Component } from './components';

/** The module replies on `<src>/rpc`. */
const REQUEST_SOURCE = 'fanstead';
const POLL_REQUEST_ID = 1;

const fieldsSchema = z.record(z.string(), z.unknown()).nullish();

const frameSchema = z.object({
  /** The module's id: its model and MAC address, whatever its topic prefix and client id are. */
  src: z.string(),
  id: z.unknown().optional(),
  method: z.string().optional(),
  params: fieldsSchema,
  result: fieldsSchema,
  error: z.object({ message: z.string() }).optional(),
});
type Frame = z.infer<typeof frameSchema>;

interface CommandInProgress {
  hardwareId: string;
  commandId: string;
  expiresAtMs: number;
  /** The first is the call that awaits its reply. */
  calls: Call[];
}

function listReports(components: Map<string, Component>): DeviceReport[] {
  return [...components].flatMap(([hardwareId, component]) => {
    const report = createReport(component);
    return report ? { hardwareId, report } : [];
  });
}

export function createShellyDriver({ clock, publishMessage }: DriverConnection): Driver {
  const poller = createStatusPoller(clock, () => publishRequest(POLL_REQUEST_ID, STATUS_CALL));
  const commandsByHardwareId = new Map<string, CommandInProgress & { requestId: number }>();
  // `SetConfig` writes the module's flash memory, so it is sent once per connection.
  const configuredValveIds = new Set<string>();
  let knownComponents = new Map<string, Component>();
  let requestTopic: string | null = null;
  let lastRequestId = POLL_REQUEST_ID;

  function publishRequest(id: number, call: Call): void {
    if (requestTopic !== null) publishMessage(requestTopic, JSON.stringify({ id, src: REQUEST_SOURCE, ...call }));
  }

  function sendNextCall(command: CommandInProgress): void {
    const [call] = command.calls;
    if (call === undefined || clock.getTimeMs() >= command.expiresAtMs) return;
    lastRequestId += 1;
    commandsByHardwareId.set(command.hardwareId, { ...command, requestId: lastRequestId });
    publishRequest(lastRequestId, call);
  }

  function decodeFullStatus({ src, params, result }: Frame): DeviceReport[] {
    knownComponents = parseComponents(src, params ?? result ?? {});
    return listReports(knownComponents);
  }

  /** A notification has only the changed fields, and a brightness means nothing without the output. */
  function decodeNotification({ src, params }: Frame): DeviceReport[] {
    const changedComponents = new Map<string, Component>();
    for (const [hardwareId, { status }] of parseComponents(src, params ?? {})) {
      const component = knownComponents.get(hardwareId);
      if (component === undefined) continue;
      component.status = { ...component.status, ...status };
      changedComponents.set(hardwareId, component);
    }
    return listReports(changedComponents);
  }

  function decodeCommandReply(command: CommandInProgress, frame: Frame): DeviceReport[] {
    const { hardwareId, commandId } = command;
    const [call, ...remainingCalls] = command.calls;
    commandsByHardwareId.delete(hardwareId);
    if (frame.error) return [{ hardwareId, report: { commandId, error: frame.error.message } }];
    if (call === STATUS_CALL) {
      const ownReports = decodeFullStatus(frame).filter((deviceReport) => deviceReport.hardwareId === hardwareId);
      return ownReports.map(({ report }) => ({ hardwareId, report: { ...report, commandId } }));
    }
    if (call?.method.endsWith('.SetConfig')) configuredValveIds.add(hardwareId);
    sendNextCall({ ...command, calls: remainingCalls });
    return [];
  }

  function decodeFrame(frame: Frame): DeviceReport[] {
    if (frame.method === 'NotifyFullStatus') return decodeFullStatus(frame);
    if (frame.method === 'NotifyStatus') return decodeNotification(frame);
    if (frame.id === POLL_REQUEST_ID) {
      if (frame.error) throw new Error(`${STATUS_CALL.method} failed: ${frame.error.message}`);
      return decodeFullStatus(frame);
    }
    const command = [...commandsByHardwareId.values()].find(({ requestId }) => requestId === frame.id);
    return command ? decodeCommandReply(command, frame) : [];
  }

  return {
    handleSubscription(topicFilter) {
      if (requestTopic !== null || !topicFilter.endsWith('/rpc')) return;
      requestTopic = topicFilter;
      poller.startPolling();
    },
    // `online` and the optional `status/<component>` topics add nothing to the RPC frames.
    decodeMessage: (topic, payload) =>
      topic.endsWith('/rpc') ? decodeFrame(parseJsonPayload(frameSchema, payload)) : [],
    sendCommand({ hardwareId, message }) {
      const component = knownComponents.get(hardwareId);
      if (component === undefined) return;
      const calls = createCalls(component, message, configuredValveIds.has(hardwareId));
      sendNextCall({ hardwareId, commandId: message.id, expiresAtMs: clock.getTimeMs() + COMMAND_TIMEOUT_MS, calls });
      poller.scheduleFollowUp();
    },
    close: poller.stopPolling,
  };
}

import type { Driver, DriverConnection } from '../driver';
import { createStatusPoller } from '../statusPoller';
import { parseMessage } from './messages';
import { createOutputControl } from './outputControl';
import { createDiscoveryReport, createSwitchReport, formatOutputName, parseOutputs } from './outputs';
import type { Output } from './outputs';
import { decodeSensors } from './sensors';

const NETWORK_STATUS = 5;
const SENSOR_STATUS = 10;
const OUTPUT_STATUS = 11;

export function createTasmotaDriver({ clock, publishMessage }: DriverConnection): Driver {
  const outputControl = createOutputControl(clock, publishCommand);
  const poller = createStatusPoller(clock, requestStatus);
  let commandTopicPrefix: string | null = null;
  /** Made of the MAC address, because two modules can have the same topic and client id. */
  let moduleId: string | null = null;
  let knownOutputs: Output[] | null = null;

  function publishCommand(name: string, value: number): void {
    if (commandTopicPrefix !== null) publishMessage(commandTopicPrefix + name, String(value));
  }

  function requestStatus(): void {
    if (moduleId === null) publishCommand('Status', NETWORK_STATUS);
    publishCommand('Status', OUTPUT_STATUS);
    publishCommand('Status', SENSOR_STATUS);
  }

  function formatOutputId({ index }: Output): string {
    return `${moduleId}-${formatOutputName(index)}`;
  }

  return {
    handleSubscription(topicFilter) {
      // A module subscribes to its own command topic first, and then to the group topics that it shares.
      if (commandTopicPrefix !== null || !topicFilter.endsWith('/#')) return;
      commandTopicPrefix = topicFilter.slice(0, -1);
      poller.startPolling();
    },
    decodeMessage(topic, payload) {
      const { macAddress, state, sensors = {}, result = {} } = parseMessage(topic, payload);
      if (macAddress) moduleId = `tasmota-${macAddress.replaceAll(':', '').toUpperCase()}`;
      if (state) knownOutputs = parseOutputs(state);
      if (moduleId === null || knownOutputs === null) return [];
      outputControl.handleResult(result);
      const stateReports = (state ? knownOutputs : []).map((output) => ({
        hardwareId: formatOutputId(output),
        report: createDiscoveryReport(output),
      }));
      const resultReports = parseOutputs(result).map((output) => ({
        hardwareId: formatOutputId(output),
        report: { ...createSwitchReport(output), commandId: outputControl.takeCommandId(output) },
      }));
      const sensorReports = decodeSensors(sensors, knownOutputs).map(({ name, report }) => ({
        hardwareId: `${moduleId}-${name}`,
        report,
      }));
      return [...stateReports, ...resultReports, ...sensorReports];
    },
    sendCommand({ hardwareId, message }) {
      const output = knownOutputs?.find((candidate) => formatOutputId(candidate) === hardwareId);
      if (output === undefined) return;
      outputControl.applyCommand(output, message);
      poller.scheduleFollowUp();
    },
    close: poller.stopPolling,
  };
}

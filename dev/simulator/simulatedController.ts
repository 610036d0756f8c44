import {
  commandMessageSchema,
  formatCommandTopic,
  formatStateTopic,
  parseDeviceTopic,
} from '@fanstead/domain/schemas/nativeProtocol';
import { connectAsync } from 'mqtt';
import type { BarnModel } from './barnModel';
import { createBarnSimulation, STEP_INTERVAL_MS, type DeviceReport } from './barnSimulation';

export interface ControllerCredentials {
  username: string;
  password: string;
}

interface SimulatedController {
  stop(): Promise<void>;
}

/** Connects `barn` as a native-protocol controller. Resolves when the first report of each device is stored. */
export async function startSimulatedController(
  mqttUrl: string,
  credentials: ControllerCredentials,
  barn: BarnModel,
): Promise<SimulatedController> {
  const simulation = createBarnSimulation(barn);
  const client = await connectAsync(mqttUrl, credentials, false);
  // The client reconnects by itself; an 'error' event without a listener would end the process.
  client.on('error', (error) => console.warn(`Simulated controller ${credentials.username}: ${error.message}`));

  async function publishReports(reports: DeviceReport[]): Promise<void> {
    await Promise.all(
      reports.map(({ hardwareId, report }) =>
        client.publishAsync(formatStateTopic(hardwareId), JSON.stringify(report), { qos: 1 }),
      ),
    );
  }

  client.on('message', (topic, payload) => {
    const hardwareId = parseDeviceTopic(topic, 'command');
    if (hardwareId === null) return;
    simulation.receiveCommand(hardwareId, commandMessageSchema.parse(JSON.parse(payload.toString())));
  });
  await client.subscribeAsync(formatCommandTopic('+'), { qos: 1 });
  await publishReports(simulation.collectReports(barn.timeMs));

  const clockOffsetMs = barn.timeMs - Date.now();
  const stepTimer = setInterval(() => {
    const reports = simulation.collectReports(Date.now() + clockOffsetMs);
    // A report without `ts` counts as live, so none is queued while the connection is down.
    if (client.connected) publishReports(reports).catch((error: Error) => client.emit('error', error));
  }, STEP_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(stepTimer);
      await client.endAsync(true);
    },
  };
}

import { formatStateTopic, parseDeviceTopic } from '@fanstead/domain/schemas/nativeProtocol';
import type { CommandMessage, Report } from '@fanstead/domain/schemas/nativeProtocol';
import mqtt from 'mqtt';
import type { IClientOptions, MqttClient } from 'mqtt';
import type { TestCredential } from './fixtures';
import type { TestServer } from './testServer';

type ReceivedCommand = CommandMessage & { hardwareId: string };

/** A native-protocol controller that does only what the test tells it to. */
export interface TestController {
  credential: TestCredential;
  readonly client: MqttClient;
  /** Resolves when the report is stored and its effect on commands is committed. */
  sendReport(device: { hardwareId: string }, report: Report): Promise<void>;
  /** Returns and removes every command that the server has sent so far. */
  takeCommands(): Promise<ReceivedCommand[]>;
  /** Takes the commands and reports the state that each one requests. */
  acknowledgeCommands(): Promise<ReceivedCommand[]>;
  /** Connects again, after a server restart for example. */
  reconnect(): Promise<void>;
}

export async function connectMqttClient(
  { mqttUrl }: Pick<TestServer, 'mqttUrl'>,
  { username, password }: Pick<TestCredential, 'username' | 'password'>,
  options: IClientOptions = {},
): Promise<MqttClient> {
  const client = await mqtt.connectAsync(mqttUrl, { username, password, reconnectPeriod: 0, ...options }, false);
  client.on('error', () => {}); // The server resets the connections that are open when it stops.
  return client;
}

export function createAcknowledgement({ id, action, value }: CommandMessage): Report {
  const isFanStart = action === 'on' || action === 'setSpeed';
  return { commandId: id, on: action !== 'off', speedPct: isFanStart ? value : undefined };
}

export async function connectTestController(server: TestServer, credential: TestCredential): Promise<TestController> {
  const receivedCommands: ReceivedCommand[] = [];
  let client = await connectAndSubscribe();

  async function connectAndSubscribe(): Promise<MqttClient> {
    const newClient = await connectMqttClient(server, credential, { clientId: 'test-controller' });
    newClient.on('message', (topic, payload) => {
      receivedCommands.push({ hardwareId: parseDeviceTopic(topic, 'command'), ...JSON.parse(payload.toString()) });
    });
    await newClient.subscribeAsync('devices/+/command', { qos: 1 });
    return newClient;
  }

  async function sendReport({ hardwareId }: { hardwareId: string }, report: Report): Promise<void> {
    await client.publishAsync(formatStateTopic(hardwareId), JSON.stringify(report), { qos: 1 });
    await server.context.dispatcher.waitUntilIdle();
  }

  async function takeCommands(): Promise<ReceivedCommand[]> {
    // The UNSUBACK arrives after every message that the server wrote before it.
    await new Promise(setImmediate);
    await client.unsubscribeAsync('synchronization');
    return receivedCommands.splice(0);
  }

  return {
    credential,
    get client() {
      return client;
    },
    sendReport,
    takeCommands,
    async acknowledgeCommands() {
      const commands = await takeCommands();
      await Promise.all(commands.map((command) => sendReport(command, createAcknowledgement(command))));
      return commands;
    },
    async reconnect() {
      client = await connectAndSubscribe();
    },
  };
}

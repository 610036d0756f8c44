import type { Socket } from 'node:net';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { HARDWARE_ID_PATTERN } from '@fanstead/domain/schemas/device';
import { Aedes } from 'aedes';
import type { Client } from 'aedes';
import type { ServerContext } from '../context';
import type { Ingest } from '../features/telemetry/ingest';
import { authenticateClient, isolateSession } from './clientAuthentication';
import type { ControllerConnection } from './controllerConnections';
import { createCredentialVerifier } from './credentialVerifier';
import type { DeviceReport, Driver } from './drivers/driver';
import { createPacketSizeGuard } from './packetSizeGuard';

const MAX_PAYLOAD_BYTES = 64 * 1024;
// A payload slightly above its limit is only dropped. A packet above this limit is not read at all.
const MAX_PACKET_BYTES = 2 * MAX_PAYLOAD_BYTES;
const MAX_SUBSCRIPTION_COUNT = 1_000;
const MAX_CLIENT_ID_LENGTH = 256;

// Aedes forwards each accepted message. No wildcard matches a `$` topic, and no client may subscribe to one.
const DISCARD_TOPIC = '$discard';

export interface Broker {
  handleSocket(socket: Socket): void;
  close(): Promise<void>;
}

function decodeReports(driver: Driver, topic: string, payload: string | Buffer): DeviceReport[] {
  if (payload.length > MAX_PAYLOAD_BYTES) {
    throw new Error(`payload of ${payload.length} bytes exceeds the limit of ${MAX_PAYLOAD_BYTES} bytes`);
  }
  const reports = driver.decodeMessage(topic, payload.toString());
  if (reports.some(({ hardwareId }) => !HARDWARE_ID_PATTERN.test(hardwareId))) {
    throw new Error(`hardwareId must match ${HARDWARE_ID_PATTERN.source}`);
  }
  return reports;
}

/** Creates an MQTT endpoint that hands every message to `ingest` and routes none between clients. */
export async function createBroker(context: ServerContext, ingest: Ingest): Promise<Broker> {
  const { controllerConnections, logger } = context;
  const connections = new WeakMap<Client, ControllerConnection>();
  const verifyCredential = createCredentialVerifier(context);

  async function handleMessage(
    connection: ControllerConnection,
    topic: string,
    payload: string | Buffer,
  ): Promise<void> {
    const { controller, driver } = connection;
    const delayMs = controllerConnections.throttleMessage(controller.id);
    let reports: DeviceReport[] = [];
    try {
      reports = decodeReports(driver, topic, payload);
    } catch (error) {
      controllerConnections.recordRejection(controller.id, `${(error as Error).message} (topic ${topic})`);
    }
    await ingest.submitReports(controller, reports);
    // Aedes reads no more from a socket until its messages are handled, so this delay slows the sender.
    if (delayMs > 0) await waitForTimeout(delayMs, undefined, { ref: false });
  }

  const aedes = await Aedes.createBroker({
    maxClientsIdLength: MAX_CLIENT_ID_LENGTH,
    maxSubscriptions: MAX_SUBSCRIPTION_COUNT,
    preConnect(_client, packet, callback) {
      isolateSession(packet);
      callback(null, true);
    },
    authenticate(client, username, password, callback) {
      authenticateClient(context, client, verifyCredential(username ?? '', password?.toString() ?? '')).then(
        (connection) => {
          connections.set(client, connection);
          callback(null, true);
        },
        (error) => {
          logger.warn(
            { clientId: client.id.slice(0, MAX_CLIENT_ID_LENGTH) },
            `MQTT connection refused: ${error.message}`,
          );
          callback(error, false);
        },
      );
    },
    authorizeSubscribe: (_client, subscription, callback) =>
      callback(null, subscription.topic.startsWith('$') ? null : subscription),
    authorizePublish(client, packet, callback) {
      const connection = client && connections.get(client);
      if (!connection) return callback(new Error('PUBLISH before authentication'));
      const { topic, payload } = packet;
      packet.topic = DISCARD_TOPIC;
      packet.retain = false;
      // The PUBACK follows the commit. An error closes the connection, so the controller retransmits.
      handleMessage(connection, topic, payload).then(() => callback(), callback);
    },
  });
  aedes.on('subscribe', (subscriptions, client) => {
    const grantedSubscriptions = subscriptions.filter(({ qos }) => qos <= 2);
    for (const { topic } of grantedSubscriptions) connections.get(client)?.driver.handleSubscription(topic);
  });

  return {
    handleSocket(socket) {
      const client = aedes.handle(socket);
      const inspectChunk = createPacketSizeGuard(MAX_PACKET_BYTES, (packetBytes) => {
        const controllerId = connections.get(client)?.controller.id;
        const reason = `packet of ${packetBytes} bytes exceeds the payload limit of ${MAX_PAYLOAD_BYTES} bytes`;
        if (controllerId) controllerConnections.recordRejection(controllerId, reason);
        socket.destroy();
      });
      // Aedes listens for `readable`, so `data` fires only for the chunks that Aedes reads.
      socket.on('data', inspectChunk);
    },
    close: () => new Promise((resolve) => aedes.close(resolve)),
  };
}

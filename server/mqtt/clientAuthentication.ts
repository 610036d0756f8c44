import { randomUUID } from 'node:crypto';
import type { AuthenticateError, Client, ConnectPacket } from 'aedes';
import type { ServerContext } from '../context';
import type { ControllerConnection } from './controllerConnections';
import { createDriver } from './drivers/createDriver';
import type { ControllerIdentity } from './drivers/driver';

const MAX_KEEPALIVE_S = 600;
const CONNACK_SERVER_UNAVAILABLE = 3;
const CONNACK_BAD_CREDENTIAL = 4;

/** Rewrites a CONNECT packet so that the client can affect no other credential and has no persistent session. */
export function isolateSession(packet: ConnectPacket): void {
  packet.clientId = `${packet.username}/${packet.clientId || randomUUID()}`;
  packet.clean = true;
  packet.will = undefined;
  // A keepalive of 0 would disable the timeout, and a dead connection would count as connected forever.
  packet.keepalive = Math.min(packet.keepalive || MAX_KEEPALIVE_S, MAX_KEEPALIVE_S);
}

function createConnackError(returnCode: number, message: string): AuthenticateError {
  return Object.assign(new Error(message), { returnCode });
}

/** Awaits the credential's verification and registers the connection until it closes. Rejects with a CONNACK error. */
export async function authenticateClient(
  { clock, controllerConnections }: ServerContext,
  client: Client,
  verification: Promise<ControllerIdentity | null>,
): Promise<ControllerConnection> {
  const controller = await verification.catch(() => {
    throw createConnackError(CONNACK_SERVER_UNAVAILABLE, 'the database is unreachable');
  });
  if (!controller) throw createConnackError(CONNACK_BAD_CREDENTIAL, 'unknown username or wrong password');
  if (client.conn.destroyed) throw createConnackError(CONNACK_SERVER_UNAVAILABLE, 'the socket closed');

  const driver = createDriver({
    controller,
    clock,
    publishMessage(topic, payload) {
      // Aedes requires the callback. A failed write closes the connection.
      client.publish({ cmd: 'publish', topic, payload, qos: 0, retain: false, dup: false }, () => {});
    },
  });
  const connection: ControllerConnection = {
    controller,
    clientId: client.id,
    driver,
    disconnect: () => client.close(),
  };
  client.conn.once('close', () => {
    driver.close();
    controllerConnections.removeConnection(connection);
  });
  if (!controllerConnections.addConnection(connection)) {
    throw createConnackError(CONNACK_SERVER_UNAVAILABLE, 'the credential holds its maximum of connections');
  }
  return connection;
}

import { randomUUID } from 'node:crypto';
import type { AuthenticateError, Client, ConnectPacket } from 'aedes';
import type { ServerContext } from '../context';
import { hashSecret } from '../secrets';
import type { ControllerConnection } from './controllerConnections';
import { findControllerByCredential } from './credentialRepository';
import { createDriver } from './drivers/createDriver';
import type { ControllerIdentity } from './drivers/driver';

const MAX_KEEPALIVE_S = 600;
const CONNACK_SERVER_UNAVAILABLE = 3;
const CONNACK_BAD_CREDENTIAL = 4;

/** Rewrites a CONNECT packet so that the client can affect no other credential and leaves nothing behind. */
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

async function verifyCredential(
  context: ServerContext,
  username: string,
  password: string,
): Promise<ControllerIdentity> {
  const { database, controllerConnections } = context;
  if (username.includes('\0')) throw createConnackError(CONNACK_BAD_CREDENTIAL, 'username contains U+0000');
  const revocationCount = controllerConnections.getRevocationCount();
  const controller = await findControllerByCredential(database, username, hashSecret(password)).catch(() => {
    throw createConnackError(CONNACK_SERVER_UNAVAILABLE, 'the database is unreachable');
  });
  if (!controller) throw createConnackError(CONNACK_BAD_CREDENTIAL, 'unknown username or wrong password');
  const mayBeRevoked = controllerConnections.getRevocationCount() !== revocationCount;
  return mayBeRevoked ? verifyCredential(context, username, password) : controller;
}

/** Verifies the credential and registers the connection until its socket closes. Rejects with a CONNACK error. */
export async function authenticateClient(
  context: ServerContext,
  client: Client,
  username: string,
  password: string,
): Promise<ControllerConnection> {
  const { clock, controllerConnections } = context;
  const controller = await verifyCredential(context, username, password);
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

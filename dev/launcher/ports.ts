import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { z } from 'zod';
import { UsageError } from './runCommand';

export const LOOPBACK_HOST = '127.0.0.1';

// MQTT avoids 1883, which a local Mosquitto often holds.
const DEFAULT_PORTS = {
  HTTP_PORT: 3000,
  MQTT_PORT: 1884,
  SMTP_PORT: 1025,
  INBOX_PORT: 8025,
  EXPO_PORT: 8081,
  PREVIEW_PORT: 8082,
};

/** The environment variable that overrides a port. */
type PortVariable = keyof typeof DEFAULT_PORTS;

const portSchema = z.coerce.number().int().min(1).max(65_535);

export function getListeningPort(server: Pick<Server, 'address'>): number {
  return (server.address() as AddressInfo).port;
}

/** Binds and releases `port`. Port 0 selects a free one. */
async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port);
  await once(server, 'listening');
  const boundPort = getListeningPort(server);
  await once(server.close(), 'close');
  return boundPort;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

export function getConfiguredPort(variable: PortVariable): number {
  const { data: port } = portSchema.safeParse(process.env[variable] || DEFAULT_PORTS[variable]);
  if (port === undefined) {
    throw new UsageError(`${variable} must be an integer in the range 1..65535, received "${process.env[variable]}"`);
  }
  return port;
}

/** Returns the configured port, or throws a `UsageError` when it cannot be bound. */
export async function requireFreePort(variable: PortVariable): Promise<number> {
  const port = getConfiguredPort(variable);
  return probePort(port).catch(({ code }: NodeJS.ErrnoException) => {
    const cause = code === 'EADDRINUSE' ? 'is in use by another program' : `cannot be opened (${code})`;
    throw new UsageError(`Port ${port} ${cause}. Set ${variable} to a free port.`);
  });
}

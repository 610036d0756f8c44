import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { connectToPostgres } from './demoDatabase';
import { getListeningPort, requireFreePort } from './ports';
import { createServiceStack } from './runCommand';

/** Returns the port of a listener that closes every connection. */
async function occupyPort() {
  const server = createServer((socket) => socket.destroy()).listen(0);
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return getListeningPort(server);
}

afterEach(() => void vi.unstubAllEnvs());

describe('startup checks', () => {
  it('names the variable of a busy port', async () => {
    const port = await occupyPort();
    vi.stubEnv('MQTT_PORT', `${port}`);

    await expect(requireFreePort('MQTT_PORT')).rejects.toThrow(
      `Port ${port} is in use by another program. Set MQTT_PORT to a free port.`,
    );
  });

  it('names the variable of an invalid port', async () => {
    vi.stubEnv('HTTP_PORT', 'http');

    await expect(requireFreePort('HTTP_PORT')).rejects.toThrow(
      'HTTP_PORT must be an integer in the range 1..65535, received "http"',
    );
  });

  it('names DATABASE_URL in one line, without its password, when PostgreSQL does not answer', async () => {
    const services = createServiceStack();
    onTestFinished(services.stop);
    vi.stubEnv('DATABASE_URL', `postgres://farm:s3cret@127.0.0.1:${await occupyPort()}`);

    const { message } = await connectToPostgres(services).catch((error) => error);

    expect(message).toMatch(/^Cannot connect to PostgreSQL .* Set DATABASE_URL .*$/);
    expect(message).not.toContain('s3cret');
  });
});

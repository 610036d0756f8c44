import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import net from 'node:net';
import tls from 'node:tls';
import type { Config } from '../config';
import type { Broker } from './broker';

// After a restart every controller reconnects at once.
const CONNECTION_BACKLOG = 4_096;

export interface MqttListener {
  /** Resolves with the bound port. */
  listen(): Promise<number>;
  close(): void;
}

function createSocketServer(config: Config, broker: Broker): net.Server {
  const { MQTT_TLS_CERT_FILE: certFile, MQTT_TLS_KEY_FILE: keyFile } = config;
  if (!certFile || !keyFile) return net.createServer({ noDelay: true }, broker.handleSocket);
  const options = { noDelay: true, cert: readFileSync(certFile), key: readFileSync(keyFile) };
  return tls.createServer(options, broker.handleSocket);
}

/** Accepts connections on `MQTT_PORT`: TLS when the certificate files are configured, else plain TCP. */
export function createMqttListener(config: Config, broker: Broker): MqttListener {
  const server = createSocketServer(config, broker);
  const sockets = new Set<net.Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  return {
    async listen() {
      await once(
        server.listen({ host: config.HOST, port: config.MQTT_PORT, backlog: CONNECTION_BACKLOG }),
        'listening',
      );
      return (server.address() as net.AddressInfo).port;
    },
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

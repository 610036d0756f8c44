import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { startTcpListener } from '@fanstead/gateway/testing/tcpListener';
import { createTemporaryDatabase } from '@fanstead/server/testing/temporaryDatabase';
import { onTestFinished } from 'vitest';
import { startBuiltServer } from '../../load/builtServer';
import type { BuiltServer } from '../../load/builtServer';

/** The database is dropped when the test ends. */
export async function createDatabaseUrl(): Promise<string> {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  return url;
}

/** Starts the built server on a temporary database, which `close` drops. */
export async function startServerProcess(): Promise<BuiltServer> {
  const { url, drop } = await createTemporaryDatabase();
  const server = await startBuiltServer(url).catch(async (error) => {
    await drop();
    throw error;
  });
  return { ...server, close: () => server.close().finally(drop) };
}

/** Starts a loopback TCP proxy in front of PostgreSQL, until the test ends. `url` is `databaseUrl` through it. */
export async function startDatabaseProxy(
  databaseUrl: string,
): Promise<{ url: string; setReachable(value: boolean): void }> {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432), noDelay: true };
  const { port, setReachable } = await startTcpListener((socket) => {
    const databaseSocket = connect(target);
    pipeline(socket, databaseSocket, socket, () => databaseSocket.destroy());
  });
  url.host = `127.0.0.1:${port}`;
  return { url: url.href, setReachable };
}

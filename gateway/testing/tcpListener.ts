import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** Listens on a free loopback port until the test ends. While unreachable, it drops every connection. */
export async function startTcpListener(handleSocket: (socket: Socket) => void) {
  const sockets = new Set<Socket>();
  let isReachable = true;
  const server = createServer({ noDelay: true }, (socket) => {
    socket.on('error', () => socket.destroy());
    sockets.add(socket);
    if (isReachable) handleSocket(socket);
    else socket.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setReachable(value: boolean) {
    isReachable = value;
    if (!isReachable) sockets.forEach((socket) => socket.destroy());
  }

  onTestFinished(() => {
    setReachable(false);
    server.close();
  });
  return { port: (server.address() as AddressInfo).port, setReachable };
}

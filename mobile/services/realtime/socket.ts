import type { ErrorBody } from '@fanstead/domain/errors';
import type { ServerEvents } from '@fanstead/domain/schemas/events';
import { SECOND_MS } from '@fanstead/domain/time';
import { io, type Socket } from 'socket.io-client';
import type { AppServices } from '../appServices';
import { REQUEST_TIMEOUT_MS } from '../httpClient';

const MAX_RECONNECTION_DELAY_MS = 15 * SECOND_MS;
const REFUSAL_RETRY_DELAY_MS = 5 * SECOND_MS;

export type ServerSocket = Socket<
  { [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void },
  { subscribe: (payload: { barnId: string | null }) => void }
>;

interface SocketConnection {
  socket: ServerSocket;
  /** Connects without waiting for the back-off delay, unless the socket is connected. */
  connectSocket: () => void;
  /** Disconnects and stays disconnected until `connectSocket` is called. */
  closeSocket: () => void;
}

/**
 * Opens the socket of a company and keeps it open. Socket.IO reconnects with back-off after a network
 * failure, but not after the server closed or refused the connection; those cases are handled here.
 */
export function openSocket(services: AppServices, companyId: string, onOffline: () => void): SocketConnection {
  const { settings, tokens, session } = services;
  const { origin, pathname } = new URL(`${settings.getServerUrl()}/socket.io`);
  let handshakeToken: string | null = null;
  let refusalCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  const socket: ServerSocket = io(origin, {
    path: pathname,
    transports: ['websocket'],
    forceNew: true,
    timeout: REQUEST_TIMEOUT_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: (sendAuth) => {
      handshakeToken = tokens.getAccessToken();
      sendAuth({ token: handshakeToken, companyId });
    },
  });

  function connectSocket(): void {
    isClosed = false;
    clearTimeout(retryTimer);
    if (!socket.connected) socket.disconnect().connect();
  }

  function closeSocket(): void {
    isClosed = true;
    clearTimeout(retryTimer);
    socket.disconnect();
  }

  /** Resolves to whether the cause of the refusal was removed. */
  async function resolveRefusal(refusal: ErrorBody | undefined): Promise<boolean> {
    if (refusal?.code === 'notMember') await session.refreshMemberships();
    if (refusal?.code !== 'unauthenticated') return false;
    await tokens.refreshAccessToken(handshakeToken);
    return true;
  }

  async function handleRefusal(refusal: ErrorBody | undefined): Promise<void> {
    refusalCount += 1;
    const isResolved = await resolveRefusal(refusal).catch(() => false);
    if (isClosed || socket.connected) return;
    // The routine renewal of an expired token is not shown as an outage.
    if (isResolved && refusalCount === 1) return connectSocket();
    onOffline();
    clearTimeout(retryTimer);
    retryTimer = setTimeout(connectSocket, REFUSAL_RETRY_DELAY_MS);
  }

  socket.on('connect', () => {
    refusalCount = 0;
  });
  socket.on('connect_error', (error: Error & { data?: ErrorBody }) => {
    if (socket.active) onOffline();
    else void handleRefusal(error.data);
  });
  socket.on('disconnect', (reason) => {
    // The server gives its reason, such as an expired token, in its answer to the next handshake.
    if (reason === 'io server disconnect') socket.connect();
    else if (!isClosed) onOffline();
  });

  return { socket, connectSocket, closeSocket };
}

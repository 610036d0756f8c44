import type { Server as NodeHttpServer } from 'node:http';
import type { Collection, ServerEvents } from '@fanstead/domain/schemas/events';
import type { DeviceState } from '@fanstead/domain/schemas/device';
import { Server } from 'socket.io';
import type { ServerDependencies } from '../context';
import { formatCompanyRoom, formatMemberRoom, formatSessionRoom, formatStateRoom, formatUserRoom } from './rooms';
import { authenticateSocket, initializeSocket } from './socketLifecycle';

const MAX_CLIENT_MESSAGE_BYTES = 4_096;
// Both ends notice a dead link within 15 s.
const PING_INTERVAL_MS = 8_000;
const PING_TIMEOUT_MS = 7_000;

/** Sends Socket.IO events. Call it after the commit of the change. */
export interface Realtime {
  attach(httpServer: NodeHttpServer): void;
  publishEvent<Name extends Exclude<keyof ServerEvents, 'deviceState'>>(
    companyId: string,
    name: Name,
    payload: ServerEvents[Name],
  ): void;
  publishDeviceState(companyId: string, barnId: string, state: DeviceState): void;
  /** Tells the company's open apps to refetch these collections. */
  publishRecordsChanged(companyId: string, collections: Collection[]): void;
  /** Tells a user's open apps, whichever company they show, to refetch the memberships. */
  publishMembershipsChanged(userId: string): void;
  disconnectMember(companyId: string, userId: string): void;
  disconnectSession(sessionId: string): void;
  /** Closes the transports. Unlike a disconnect, that makes the clients reconnect by themselves. */
  closeConnections(): void;
}

export function createRealtime(dependencies: ServerDependencies): Realtime {
  const io = new Server({
    serveClient: false,
    cors: { origin: '*' },
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
  });
  io.use((socket, next) => void authenticateSocket(dependencies, socket).then(() => next(), next));
  io.on('connection', (socket) => initializeSocket(dependencies, socket));

  return {
    attach: (httpServer) => io.attach(httpServer),
    publishEvent: (companyId, name, payload) => io.to(formatCompanyRoom(companyId)).emit<string>(name, payload),
    publishDeviceState(companyId, barnId, state) {
      const rooms = [formatStateRoom(companyId, null), formatStateRoom(companyId, barnId)];
      // Socket.IO encodes an event even when it has no recipient.
      if (rooms.some((room) => io.sockets.adapter.rooms.has(room))) io.to(rooms).emit('deviceState', state);
    },
    publishRecordsChanged: (companyId, collections) =>
      io.to(formatCompanyRoom(companyId)).emit('recordsChanged', { collections }),
    publishMembershipsChanged: (userId) =>
      io.to(formatUserRoom(userId)).emit('recordsChanged', { collections: ['memberships'] }),
    disconnectMember: (companyId, userId) => io.in(formatMemberRoom(companyId, userId)).disconnectSockets(true),
    disconnectSession: (sessionId) => io.in(formatSessionRoom(sessionId)).disconnectSockets(true),
    // `engine` exists only after `attach`.
    closeConnections: () => io.engine?.close(),
  };
}

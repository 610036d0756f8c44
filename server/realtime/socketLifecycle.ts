import { DomainError } from '@fanstead/domain/errors';
import type { ErrorBody } from '@fanstead/domain/errors';
import { socketAuthSchema, subscribeEventSchema } from '@fanstead/domain/schemas/events';
import type { DefaultEventsMap, ExtendedError, Socket } from 'socket.io';
import type { ServerDependencies } from '../context';
import { assertPermission, authenticateCaller } from '../features/auth/caller';
import type { Caller } from '../features/auth/caller';
import { formatCompanyRoom, formatMemberRoom, formatSessionRoom, formatStateRoom, formatUserRoom } from './rooms';

// Above the largest legitimate burst: one control cycle that commands 20,000 fans of one company.
const MAX_QUEUED_PACKET_COUNT = 25_000;

type ClientSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, { caller: Caller; companyId: string }>;

function createHandshakeError(error: unknown): ExtendedError {
  const { code, message, params } =
    error instanceof DomainError ? error : new DomainError('serviceUnavailable', 'the database is unreachable');
  const data: ErrorBody = { code, message, params };
  return Object.assign(new Error(message), { data });
}

/** Verifies the handshake. The client receives a refusal as `connect_error` with an `ErrorBody` in `data`. */
export async function authenticateSocket(dependencies: ServerDependencies, socket: ClientSocket): Promise<void> {
  try {
    const auth = socketAuthSchema.safeParse(socket.handshake.auth).data;
    if (!auth) throw new DomainError('unauthenticated', 'auth must contain token and companyId');
    const caller = await authenticateCaller(dependencies, auth.token, auth.companyId);
    assertPermission(caller, 'read');
    socket.data = { caller, companyId: auth.companyId };
  } catch (error) {
    throw createHandshakeError(error);
  }
}

/** Closes a client that has stopped reading, so that its queue cannot grow. It refetches after reconnecting. */
function limitSendQueue({ conn: connection }: ClientSocket): void {
  let queuedPacketCount = 0;
  connection.on('flush', () => {
    queuedPacketCount = 0;
  });
  connection.on('packetCreate', () => {
    queuedPacketCount += 1;
    if (queuedPacketCount > MAX_QUEUED_PACKET_COUNT) connection.close(true);
  });
}

/** Engine.IO writes each event separately. Corking its TCP socket sends a batch of events in one system call. */
function coalesceWrites({ conn: connection, request: { socket: tcpSocket } }: ClientSocket): void {
  connection.on('flush', () => tcpSocket.cork());
  connection.on('drain', () => tcpSocket.uncork());
}

function handleSubscriptions(socket: ClientSocket): void {
  let stateRoom = formatStateRoom(socket.data.companyId, null);
  void socket.join(stateRoom);
  socket.on('subscribe', (payload: unknown, acknowledge: unknown) => {
    const subscription = subscribeEventSchema.safeParse(payload).data;
    if (subscription) {
      void socket.leave(stateRoom);
      stateRoom = formatStateRoom(socket.data.companyId, subscription.barnId);
      void socket.join(stateRoom);
    }
    if (typeof acknowledge === 'function') acknowledge({ accepted: subscription !== undefined });
  });
}

export function initializeSocket({ clock }: ServerDependencies, socket: ClientSocket): void {
  const { caller, companyId } = socket.data;
  void socket.join([
    formatCompanyRoom(companyId),
    formatMemberRoom(companyId, caller.id),
    formatUserRoom(caller.id),
    formatSessionRoom(caller.sessionId),
  ]);
  handleSubscriptions(socket);
  limitSendQueue(socket);
  coalesceWrites(socket);
  const cancelExpiry = clock.setTimer(() => void socket.disconnect(true), caller.tokenExpiresAtMs - clock.getTimeMs());
  socket.on('disconnect', cancelExpiry);
}

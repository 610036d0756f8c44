import type { Server as HttpServer } from 'node:http';
import { socketAuthSchema, subscribeEventSchema } from '@fanstead/domain/schemas/events';
import { Server, type DefaultEventsMap } from 'socket.io';
import { createErrorBody } from './expressApp';
import { requireCompany, requireUser, type FakeAccounts } from './fakeAccounts';
import type { FakeCompany } from './fakeCompany';

type SocketServer = Server<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  { companyId: string; barnId: string | null }
>;

export function attachSocketServer(httpServer: HttpServer, accounts: FakeAccounts): SocketServer {
  const io: SocketServer = new Server(httpServer, { cors: { origin: '*' } });
  io.use((socket, next) => {
    try {
      const { token, companyId } = socketAuthSchema.parse(socket.handshake.auth);
      requireCompany(accounts, requireUser(accounts, token), companyId, 'read');
      socket.data = { companyId, barnId: null };
      next();
    } catch (error) {
      const data = createErrorBody(error as Error);
      next(Object.assign(new Error(data.message), { data }));
    }
  });
  io.on('connection', (socket) => {
    socket.on('subscribe', (payload: unknown, acknowledge: unknown) => {
      const { data: subscription } = subscribeEventSchema.safeParse(payload);
      if (subscription) socket.data.barnId = subscription.barnId;
      if (typeof acknowledge === 'function') acknowledge({ accepted: subscription !== undefined });
    });
  });
  return io;
}

export function createEventPublisher(io: SocketServer, companyId: string): FakeCompany['publishEvent'] {
  return (name: string, payload: unknown, barnId) => {
    for (const socket of io.sockets.sockets.values()) {
      const isOtherBarn = barnId !== undefined && socket.data.barnId !== null && socket.data.barnId !== barnId;
      if (socket.data.companyId === companyId && !isOtherBarn) socket.emit(name, payload);
    }
  };
}

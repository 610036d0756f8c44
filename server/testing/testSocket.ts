import type { ServerEvents } from '@fanstead/domain/schemas/events';
import { io } from 'socket.io-client';
import type { Socket } from 'socket.io-client';
import type { TestMember } from './fixtures';
import type { TestServer } from './testServer';

interface TestSocket {
  socket: Socket;
  /** Returns the payloads of every event with this name that the server has sent so far. */
  getEvents<Name extends keyof ServerEvents>(name: Name): Promise<ServerEvents[Name][]>;
}

/** Rejects with the `connect_error` when the server refuses the handshake. */
export async function connectTestSocket(
  { httpUrl }: Pick<TestServer, 'httpUrl'>,
  member: Pick<TestMember, 'companyId' | 'createAccessToken'>,
): Promise<TestSocket> {
  const auth = { token: await member.createAccessToken(), companyId: member.companyId };
  const socket = io(httpUrl, { auth, transports: ['websocket'], reconnection: false, forceNew: true });
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name: string, payload: unknown) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  return {
    socket,
    async getEvents<Name extends keyof ServerEvents>(name: Name) {
      // An invalid subscription changes nothing, and its acknowledgement follows the earlier events.
      if (socket.connected) await socket.emitWithAck('subscribe', {}).catch(() => {});
      return events.filter((event) => event.name === name).map(({ payload }) => payload as ServerEvents[Name]);
    },
  };
}

import { SECOND_MS } from '@fanstead/domain/time';
import { selectServerTimeMs } from '@/store/clockSlice';
import { commandsReceived, selectAllPendingCommands } from '@/store/commandsSlice';
import { connectionLost, connectionOpened } from '@/store/connectionSlice';
import { selectScopeKey } from '@/store/sessionSlice';
import { subscribeToSelector } from '@/store/store';
import { fetchCommand } from '../farmApi';
import type { Unsubscribe } from '../platform/platformServices';
import { reloadQueries } from '../query/queryClient';
import type { SessionScope } from '../sessionScope';
import { restoreLiveSnapshot, saveLiveSnapshot } from './liveSnapshot';
import { applyServerEvents } from './serverEvents';
import { openSocket } from './socket';

const SNAPSHOT_INTERVAL_MS = 15 * SECOND_MS;

/** Keeps the store and the query cache in sync with the server, until the returned function is called. */
export function startRealtimeSync(scope: SessionScope, companyId: string): Unsubscribe {
  const { platform, store, api, queryClient, session } = scope;
  restoreLiveSnapshot(scope);
  const { socket, connectNow, closeSocket } = openSocket(scope, companyId, markOffline);

  function markOffline(): void {
    saveLiveSnapshot(scope);
    store.dispatch(connectionLost({ nowMs: selectServerTimeMs(store.getState()) }));
  }

  function sendSubscription(): void {
    socket.emit('subscribe', { barnId: store.getState().connection.subscribedBarnId });
  }

  async function refetchCommand(commandId: string): Promise<void> {
    store.dispatch(commandsReceived([await fetchCommand(api, commandId)]));
  }

  /** The server replays no events, so everything that they could have changed is fetched again. */
  function fetchMissedChanges(): void {
    sendSubscription();
    void Promise.allSettled([
      reloadQueries(queryClient),
      session.refreshMemberships(),
      ...selectAllPendingCommands(store.getState()).map(({ id }) => refetchCommand(id)),
    ]);
  }

  function handleSubscriptionChange(barnId: string | null): void {
    if (!socket.connected) return;
    sendSubscription();
    // The states of the other barns were not sent while the subscription was narrowed.
    if (barnId === null) void reloadQueries(queryClient, ['devices']);
  }

  function handleNetworkChange(isConnected: boolean): void {
    if (!isConnected) {
      closeSocket();
      markOffline();
    } else if (store.getState().connection.status === 'offline') {
      connectNow();
    }
  }

  function stopSync(): void {
    clearInterval(snapshotTimer);
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    socket.off();
    closeSocket();
  }

  socket.on('connect', () => {
    store.dispatch(connectionOpened());
    saveLiveSnapshot(scope);
    fetchMissedChanges();
  });
  const snapshotTimer = setInterval(() => saveLiveSnapshot(scope), SNAPSHOT_INTERVAL_MS);
  const subscriptions = [
    applyServerEvents(socket, scope),
    platform.subscribeToNetwork(handleNetworkChange),
    platform.subscribeToForeground(() => (socket.connected ? fetchMissedChanges() : connectNow())),
    subscribeToSelector(store, (state) => state.connection.subscribedBarnId, handleSubscriptionChange),
    // React unmounts the scope later, and until then an event would reach the state of the next company.
    subscribeToSelector(store, selectScopeKey, stopSync),
  ];
  return stopSync;
}

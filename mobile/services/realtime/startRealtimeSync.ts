import { MINUTE_MS, SECOND_MS } from '@fanstead/domain/time';
import { connectionLost, connectionOpened, connectionSuspended } from '@/store/connectionSlice';
import { selectScopeKey } from '@/store/sessionSlice';
import { subscribeToSelector } from '@/store/store';
import type { Unsubscribe } from '../platform/platformServices';
import { reloadQueries } from '../query/queryClient';
import type { SessionScope } from '../sessionScope';
import { restoreLiveSnapshot, saveLiveSnapshot } from './liveSnapshot';
import { refetchPendingCommands } from './refetchPendingCommands';
import { applyServerEvents } from './serverEvents';
import { openSocket } from './socket';

const SYNC_INTERVAL_MS = 15 * SECOND_MS;
/** Devices outside the subscribed barn get no events. Without a refetch they would count as offline after 5 min. */
const OTHER_BARNS_REFETCH_INTERVAL_MS = 2 * MINUTE_MS;

/** Keeps the store and the query cache in sync with the server, until the returned function is called. */
export function startRealtimeSync(scope: SessionScope, companyId: string): Unsubscribe {
  const { platform, store, queryClient, serverClock, session } = scope;
  // A dead connection is noticed late. The data is as old as the last packet.
  let lastContactPhoneTimeMs = 0;
  let isSuspended = false;
  restoreLiveSnapshot(scope);
  const { socket, connectSocket, closeSocket } = openSocket(scope, companyId, markOffline);

  function recordContact(): void {
    lastContactPhoneTimeMs = Date.now();
  }

  function getLastContactMs(): number {
    return serverClock.convertToServerTime(lastContactPhoneTimeMs);
  }

  function markOffline(): void {
    saveLiveSnapshot(scope, getLastContactMs());
    store.dispatch(connectionLost({ lastContactMs: getLastContactMs() }));
  }

  function sendSubscription(): void {
    socket.emit('subscribe', { barnId: store.getState().connection.subscribedBarnId });
  }

  /** The server replays no events, so everything that they could have changed is fetched again. */
  function fetchMissedChanges(): void {
    sendSubscription();
    void Promise.allSettled([reloadQueries(queryClient), session.refreshMemberships(), refetchPendingCommands(scope)]);
  }

  function handleSubscriptionChange(barnId: string | null): void {
    if (!socket.connected) return;
    sendSubscription();
    // The states of the other barns were not sent while the subscription was narrowed.
    if (barnId === null) void reloadQueries(queryClient, ['devices']);
  }

  function refetchOtherBarns(): void {
    if (socket.connected && store.getState().connection.subscribedBarnId !== null)
      void reloadQueries(queryClient, ['devices']);
  }

  /** In the background, Android would keep receiving events over mobile data, and iOS would drop the socket silently. */
  function handleForegroundChange(isForeground: boolean): void {
    isSuspended = !isForeground;
    if (isForeground) return socket.connected ? fetchMissedChanges() : connectSocket();
    closeSocket();
    saveLiveSnapshot(scope, getLastContactMs());
    store.dispatch(connectionSuspended({ lastContactMs: getLastContactMs() }));
  }

  function handleNetworkChange(isConnected: boolean): void {
    if (!isConnected) {
      closeSocket();
      markOffline();
    } else if (!isSuspended && store.getState().connection.status === 'offline') {
      connectSocket();
    }
  }

  function stopSync(): void {
    clearInterval(syncTimer);
    clearInterval(otherBarnsTimer);
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    socket.off();
    closeSocket();
  }

  socket.onAny(recordContact);
  socket.io.on('ping', recordContact);
  socket.on('connect', () => {
    recordContact();
    store.dispatch(connectionOpened());
    saveLiveSnapshot(scope, getLastContactMs());
    fetchMissedChanges();
  });
  const syncTimer = setInterval(() => {
    saveLiveSnapshot(scope, getLastContactMs());
    // The refetch after a reconnect can fail, which must not leave a command pending forever.
    if (socket.connected) void refetchPendingCommands(scope);
  }, SYNC_INTERVAL_MS);
  const otherBarnsTimer = setInterval(refetchOtherBarns, OTHER_BARNS_REFETCH_INTERVAL_MS);
  const subscriptions = [
    applyServerEvents(socket, scope),
    platform.subscribeToNetwork(handleNetworkChange),
    platform.subscribeToForeground(handleForegroundChange),
    subscribeToSelector(store, (state) => state.connection.subscribedBarnId, handleSubscriptionChange),
    // React unmounts the scope later, and until then an event would reach the state of the next company.
    subscribeToSelector(store, selectScopeKey, stopSync),
  ];
  return stopSync;
}

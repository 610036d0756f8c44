import type { Device } from '@fanstead/domain/schemas/device';
import { commandsReceived } from '@/store/commandsSlice';
import { deviceStateReceived } from '@/store/deviceStatesSlice';
import type { Unsubscribe } from '../platform/platformServices';
import { reloadQueries, type QueryName } from '../query/queryClient';
import type { SessionScope } from '../sessionScope';
import type { ServerSocket } from './socket';

/** A power cut raises one alarm per device. Events within this time cause a single refetch. */
const RELOAD_DELAY_MS = 100;

/** Applies each server event to the store or the query cache. The returned function drops the scheduled refetches. */
export function applyServerEvents(socket: ServerSocket, { store, queryClient, session }: SessionScope): Unsubscribe {
  const reloadTimers = new Map<string, ReturnType<typeof setTimeout>>();

  function scheduleReload(...queryKey: [QueryName, ...string[]]): void {
    const timerKey = queryKey.join();
    if (reloadTimers.has(timerKey)) return;
    const timer = setTimeout(() => {
      reloadTimers.delete(timerKey);
      void reloadQueries(queryClient, queryKey);
    }, RELOAD_DELAY_MS);
    reloadTimers.set(timerKey, timer);
  }

  socket.on('deviceState', (state) => store.dispatch(deviceStateReceived(state)));

  socket.on('command', (command) => {
    store.dispatch(commandsReceived([command]));
    scheduleReload('commands', command.deviceId);
  });

  socket.on('device', (changedDevice) => {
    queryClient.setQueryData<Device[]>(['devices'], (devices) =>
      devices?.map((device) => (device.id === changedDevice.id ? changedDevice : device)),
    );
    // A response in flight may predate the event and would overwrite it.
    if (queryClient.isFetching({ queryKey: ['devices'] }) > 0) scheduleReload('devices');
  });

  socket.on('alarm', () => {
    scheduleReload('alarms');
    scheduleReload('dashboard');
  });

  socket.on('programState', () => scheduleReload('programs'));

  socket.on('recordsChanged', ({ collections }) => {
    for (const collection of collections) scheduleReload(collection);
    if (collections.includes('barns') || collections.includes('devices')) scheduleReload('dashboard');
    // After a failure, the next reconnect or refused request refreshes the memberships.
    if (collections.includes('memberships')) session.refreshMemberships().catch(() => undefined);
  });

  return () => reloadTimers.forEach((timer) => clearTimeout(timer));
}

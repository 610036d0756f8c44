import type { Device, DeviceState } from '@fanstead/domain/schemas/device';
import { lastSyncRestored } from '@/store/connectionSlice';
import { devicesFetched, selectAllDeviceStates } from '@/store/deviceStatesSlice';
import type { SessionScope } from '../sessionScope';

// As an entry of the query cache, the snapshot is persisted and erased together with the company's other data.
const QUERY_KEY = ['liveSnapshot'];

interface LiveSnapshot {
  syncedAtMs: number;
  deviceStates: DeviceState[];
}

/** Saves the live device states for a cold start without a network. Does nothing unless the app is online. */
export function saveLiveSnapshot({ store, queryClient }: SessionScope, syncedAtMs: number): void {
  const state = store.getState();
  if (state.connection.status !== 'online') return;
  queryClient.setQueryData<LiveSnapshot>(QUERY_KEY, {
    syncedAtMs,
    deviceStates: selectAllDeviceStates(state),
  });
}

export function restoreLiveSnapshot({ store, queryClient }: SessionScope): void {
  const snapshot = queryClient.getQueryData<LiveSnapshot>(QUERY_KEY);
  if (snapshot === undefined) return;
  const snapshotDevices = snapshot.deviceStates.map((state) => ({ id: state.deviceId, state }));
  // The cached list can be newer than the snapshot. The reducer keeps the newer state of each device.
  const cachedDevices = queryClient.getQueryData<Device[]>(['devices']) ?? [];
  store.dispatch(devicesFetched({ devices: [...snapshotDevices, ...cachedDevices], sequenceNumber: 0 }));
  store.dispatch(lastSyncRestored(snapshot.syncedAtMs));
}

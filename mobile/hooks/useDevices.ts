import type { Device } from '@fanstead/domain/schemas/device';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchDevices } from '@/services/farmApi';
import type { SessionScope } from '@/services/sessionScope';
import { commandsReceived } from '@/store/commandsSlice';
import { devicesFetched, devicesRequested } from '@/store/deviceStatesSlice';
import { useSessionScope } from './useSessionScope';

/** Fetches the devices and merges their states and pending commands into the live state. */
async function loadDevices({ api, store }: SessionScope): Promise<Device[]> {
  store.dispatch(devicesRequested());
  const { sequenceNumber } = store.getState().deviceStates;
  const devices = await fetchDevices(api);
  store.dispatch(devicesFetched({ devices, sequenceNumber }));
  store.dispatch(commandsReceived(devices.flatMap((device) => device.pendingCommand ?? [])));
  return devices;
}

export function useDevices(): UseQueryResult<Device[]> {
  const scope = useSessionScope();
  return useQuery({ queryKey: ['devices'], queryFn: () => loadDevices(scope) });
}

/** Reads one device from the list, so that it is also available offline. The data is null after its deletion. */
export function useDevice(deviceId: string): UseQueryResult<Device | null> {
  const scope = useSessionScope();
  return useQuery({
    queryKey: ['devices'],
    queryFn: () => loadDevices(scope),
    select: (devices) => devices.find(({ id }) => id === deviceId) ?? null,
  });
}

import { calculateBarnClimate, type BarnClimate } from '@fanstead/domain/climate/barnClimate';
import { getFreshness } from '@fanstead/domain/devices/freshness';
import type { Barn } from '@fanstead/domain/schemas/barn';
import { shallowEqual } from 'react-redux';
import { selectStatusTimeMs } from '@/hooks/useDeviceState';
import { selectServerTimeMs } from '@/store/clockSlice';
import { selectDeviceState } from '@/store/deviceStatesSlice';
import { useAppSelector } from '@/store/hooks';
import { useBarnDevices } from './useBarnDevices';

/** Returns the climate from the live sensor states or, until the devices are loaded, from the barn's record. */
export function useBarnClimate({ id, species, tempC, humidityPct, thi }: Barn): BarnClimate & { isStale: boolean } {
  const sensors = useBarnDevices(id).filter(({ type }) => type === 'sensor');
  return useAppSelector((rootState) => {
    if (sensors.length === 0) return { tempC, humidityPct, thi, isStale: false };
    const nowMs = selectServerTimeMs(rootState);
    const liveSensors = sensors.map((sensor) => ({ type: sensor.type, state: selectDeviceState(rootState, sensor) }));
    const isFresh = liveSensors.some(
      ({ state }) => state && getFreshness(Date.parse(state.updatedAt), nowMs) === 'fresh',
    );
    return { ...calculateBarnClimate(species, liveSensors, selectStatusTimeMs(rootState)), isStale: !isFresh };
  }, shallowEqual);
}

import { calculateLiveFigures } from '@fanstead/domain/dashboard/liveFigures';
import { getFreshness } from '@fanstead/domain/devices/freshness';
import type { Barn } from '@fanstead/domain/schemas/barn';
import type { LiveFigures } from '@fanstead/domain/schemas/dashboard';
import type { Device, DeviceType } from '@fanstead/domain/schemas/device';
import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { selectStatusTimeMs } from '@/hooks/useDeviceState';
import { selectServerTimeMs } from '@/store/clockSlice';
import { selectDeviceState } from '@/store/deviceStatesSlice';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/store';

export interface DisplayedFigures extends LiveFigures {
  areSensorsStale: boolean;
  areFansStale: boolean;
}

function selectFigures(rootState: RootState, barns: Barn[], devices: Device[]): DisplayedFigures {
  const liveDevices = devices.map((device) => ({ ...device, state: selectDeviceState(rootState, device) }));
  const nowMs = selectServerTimeMs(rootState);

  function hasFreshDevice(deviceType: DeviceType): boolean {
    return liveDevices.some(
      ({ type, state }) => type === deviceType && state && getFreshness(Date.parse(state.updatedAt), nowMs) === 'fresh',
    );
  }

  return {
    ...calculateLiveFigures(barns, liveDevices, selectStatusTimeMs(rootState)),
    areSensorsStale: !hasFreshDevice('sensor'),
    areFansStale: !hasFreshDevice('fan'),
  };
}

function isSameClockTick(first: RootState, second: RootState): boolean {
  return first.clock === second.clock;
}

/** Returns the figures of one barn or of the farm. They are calculated once per second, not once per device event. */
export function useLiveFigures(barns: Barn[], devices: Device[], barnId: string | undefined): DisplayedFigures {
  const selectThrottledFigures = useMemo(() => {
    const shownDevices = barnId ? devices.filter((device) => device.barnId === barnId) : devices;
    return lruMemoize((rootState: RootState) => selectFigures(rootState, barns, shownDevices), isSameClockTick);
  }, [barns, devices, barnId]);
  return useAppSelector(selectThrottledFigures, shallowEqual);
}

import type { Device, DeviceState } from '@fanstead/domain/schemas/device';
import { createSlice, prepareAutoBatched, type PayloadAction } from '@reduxjs/toolkit';

export type DeviceWithState = Pick<Device, 'id' | 'state'>;

interface Entry {
  state: DeviceState | null;
  sequenceNumber: number;
}

interface DeviceStatesState {
  entriesByDeviceId: Record<string, Entry>;
  /** Orders the arrival of events and the start of requests. */
  sequenceNumber: number;
}

const initialState: DeviceStatesState = { entriesByDeviceId: {}, sequenceNumber: 0 };

/** The server also changes a state without a report, as when it derives a fault, so `updatedAt` can be equal. */
function isNewerEntry(entry: Entry, other: Entry | undefined): boolean {
  if (other === undefined) return true;
  if (entry.state === null || other.state === null || entry.state.updatedAt === other.state.updatedAt) {
    return entry.sequenceNumber > other.sequenceNumber;
  }
  return entry.state.updatedAt > other.state.updatedAt;
}

export const deviceStatesSlice = createSlice({
  name: 'deviceStates',
  initialState,
  reducers: {
    deviceStateReceived: {
      // A burst of events notifies the components once per frame.
      prepare: prepareAutoBatched<DeviceState>(),
      reducer(slice, { payload: state }: PayloadAction<DeviceState>) {
        slice.sequenceNumber += 1;
        slice.entriesByDeviceId[state.deviceId] = { state, sequenceNumber: slice.sequenceNumber };
      },
    },
    devicesRequested(slice) {
      slice.sequenceNumber += 1;
    },
    /** `sequenceNumber` is the one that `devicesRequested` assigned to the request. */
    devicesFetched(slice, { payload }: PayloadAction<{ devices: DeviceWithState[]; sequenceNumber: number }>) {
      for (const { id, state } of payload.devices) {
        const entry = { state, sequenceNumber: payload.sequenceNumber };
        if (isNewerEntry(entry, slice.entriesByDeviceId[id])) slice.entriesByDeviceId[id] = entry;
      }
    },
  },
  selectors: {
    selectDeviceState(slice, device: DeviceWithState) {
      return (slice.entriesByDeviceId[device.id] ?? device).state;
    },
    selectAllDeviceStates: (slice) => Object.values(slice.entriesByDeviceId).flatMap(({ state }) => state ?? []),
  },
});

export const { deviceStateReceived, devicesRequested, devicesFetched } = deviceStatesSlice.actions;
export const { selectDeviceState, selectAllDeviceStates } = deviceStatesSlice.selectors;

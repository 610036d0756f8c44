import type { Membership, UserProfile } from '@fanstead/domain/schemas/auth';
import type { Command } from '@fanstead/domain/schemas/command';
import type { DeviceState } from '@fanstead/domain/schemas/device';
import { commandSent, commandsReceived, selectPendingCommand, selectUnshownResults } from './commandsSlice';
import { devicesFetched, devicesRequested, deviceStateReceived, selectDeviceState } from './deviceStatesSlice';
import { sessionChanged } from './sessionSlice';
import { createAppStore, type AppStore } from './store';

// Batched actions schedule a notification that would outlive the test.
jest.useFakeTimers();

const FAN = { id: 'fan', state: null };

function createState(second: number, fault: string | null = null) {
  return { deviceId: 'fan', fault, updatedAt: `2027-07-05T10:00:0${second}.000Z` } as DeviceState;
}

function createCommand(id: string, status: Command['status']) {
  return { id, deviceId: 'fan', status } as Command;
}

/** Returns the function that delivers the response. */
function startDevicesRequest(store: AppStore) {
  store.dispatch(devicesRequested());
  const { sequenceNumber } = store.getState().deviceStates;
  return (state: DeviceState | null) =>
    store.dispatch(devicesFetched({ devices: [{ id: 'fan', state }], sequenceNumber }));
}

describe('device states', () => {
  test.each([
    ['an older report', createState(1)],
    ['the same report without the derived fault', createState(2)],
    ['no report', null],
  ])('a response with %s does not overwrite an event that arrived during the request', (_description, fetchedState) => {
    const store = createAppStore();
    const deliverResponse = startDevicesRequest(store);

    store.dispatch(deviceStateReceived(createState(2, 'stalled')));
    deliverResponse(fetchedState);

    expect(selectDeviceState(store.getState(), FAN)).toEqual(createState(2, 'stalled'));
  });

  test('a response overwrites an event of the same report that arrived before the request', () => {
    const store = createAppStore();
    store.dispatch(deviceStateReceived(createState(2)));

    startDevicesRequest(store)(createState(2, 'stalled'));

    expect(selectDeviceState(store.getState(), FAN)).toEqual(createState(2, 'stalled'));
  });
});

describe('commands', () => {
  test('a result that arrives before the response to the request is kept and reported', () => {
    const store = createAppStore();

    store.dispatch(commandsReceived([createCommand('first', 'failed')]));
    store.dispatch(commandSent(createCommand('first', 'pending')));

    expect(selectPendingCommand(store.getState(), 'fan')).toBeNull();
    expect(selectUnshownResults(store.getState())).toEqual([createCommand('first', 'failed')]);
  });

  test('the result of a superseded command leaves the newer command pending', () => {
    const store = createAppStore();
    store.dispatch(commandsReceived([createCommand('first', 'pending'), createCommand('second', 'pending')]));

    store.dispatch(commandsReceived([createCommand('first', 'failed')]));

    expect(selectPendingCommand(store.getState(), 'fan')?.id).toBe('second');
  });

  test("the result of another user's command is not reported", () => {
    const store = createAppStore();

    store.dispatch(commandsReceived([createCommand('first', 'timeout')]));

    expect(selectUnshownResults(store.getState())).toEqual([]);
  });

  test('only the latest 2,000 commands are kept', () => {
    const store = createAppStore();

    store.dispatch(commandsReceived(Array.from({ length: 2_001 }, (_, index) => createCommand(`id${index}`, 'acked'))));

    const storedIds = Object.keys(store.getState().commands.commandsById);
    expect([storedIds.length, storedIds[0]]).toEqual([2_000, 'id1']);
  });
});

test('a company switch discards the live state of the previous company', () => {
  const store = createAppStore();
  const memberships = [{ companyId: 'first' }, { companyId: 'second' }] as Membership[];
  store.dispatch(sessionChanged({ user: { id: 'user' } as UserProfile, memberships, activeCompanyId: 'first' }));
  store.dispatch(deviceStateReceived(createState(1)));
  store.dispatch(commandSent(createCommand('first', 'pending')));

  store.dispatch(sessionChanged({ activeCompanyId: 'second' }));

  expect(selectDeviceState(store.getState(), FAN)).toBeNull();
  expect(selectPendingCommand(store.getState(), 'fan')).toBeNull();
});

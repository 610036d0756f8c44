import type { Role } from '@fanstead/domain/schemas/common';
import type { Report } from '@fanstead/domain/schemas/nativeProtocol';
import type { TestDevice } from '@fanstead/server/testing/fixtures';
import { fireEvent, screen } from '@testing-library/react-native';
import * as liveValueModule from '@/components/devices/useLiveValue';
import { fillField, openTab, pressButton, pressText, releaseSliderAt, waitUntilRemoved } from './support/actions';
import { startSignedIn, type Phone } from './support/phone';
import { backend, createFarm, server } from './support/server';

const STOPPED_FAN = { on: false, speedPct: 0, rpm: 0 };
const RUNNING_FAN = { on: true, speedPct: 50, rpm: 700 };

let farm: Awaited<ReturnType<typeof createFarm>>;
let phone: Phone;

beforeEach(async () => {
  farm = await createFarm();
});

async function openDeviceList(role: Role = 'operator') {
  phone = await startSignedIn(await farm.addMember(role));
  await openTab('Devices');
}

async function openNewDevice(overrides: Partial<TestDevice>, firstReport?: Report, role?: Role) {
  const device = await farm.addDevice({ name: 'Device 1', ...overrides }, firstReport);
  await openDeviceList(role);
  await pressText('Device 1');
  await screen.findByText('Last update');
  return device;
}

describe('fan detail', () => {
  test("raises the speed by 5 % for a screen reader's increment action", async () => {
    const fan = await openNewDevice({}, RUNNING_FAN);

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await phone.waitUntilCommandSent(fan);

    expect(await farm.controller.takeCommands()).toMatchObject([{ action: 'setSpeed', value: 55 }]);
  });

  test('shows a relay fan with estimated values and without a slider', async () => {
    await openNewDevice({ speedControl: false, maxRpm: 900, ratedPowerW: 370 }, { on: true });

    expect(screen.getByLabelText('RPM, ≈ 900, estimated')).toBeOnTheScreen();
    expect(screen.getByLabelText('Power, ≈ 370 W, estimated')).toBeOnTheScreen();
    expect(screen.queryByRole('adjustable')).toBeNull();
  });
});

describe('sprinkler detail', () => {
  test('starts a timed run and shows the time left', async () => {
    const sprinkler = await openNewDevice({ type: 'sprinkler' }, { on: false });

    releaseSliderAt(15);
    await pressButton('Run for 15 min');
    await phone.waitUntilCommandSent(sprinkler);

    expect(await farm.controller.acknowledgeCommands()).toMatchObject([{ action: 'sprinklerRun', value: 15 }]);
    expect(await screen.findByLabelText('Time left, 15 min')).toBeOnTheScreen();
  });
});

describe('maintenance lock', () => {
  test('shows who locked the fan and why, and "Stop not confirmed" until the fan has stopped', async () => {
    await openNewDevice({}, RUNNING_FAN);

    await pressButton('Lock for maintenance');
    await fillField('Reason', 'Belt change');
    await pressButton('Stop and lock');
    await screen.findByText('Stop not confirmed');
    await farm.controller.acknowledgeCommands();

    await waitUntilRemoved('Stop not confirmed');
    expect(screen.getByText(/^Locked by Test operator/)).toBeOnTheScreen();
    expect(screen.getByText('Belt change')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Fan' })).toBeDisabled();
  });

  test('enables the controls after the lock is removed', async () => {
    const fan = await openNewDevice({}, STOPPED_FAN);
    await farm.admin.api.put(`/devices/${fan.id}/maintenance-lock`, { note: 'Belt change' });

    await pressButton('Remove lock');
    await pressButton('Unlock');

    await waitUntilRemoved('Belt change');
    expect(screen.getByRole('switch', { name: 'Fan' })).toBeEnabled();
  });
});

describe('manual override', () => {
  async function activateProgram(fan: TestDevice) {
    const sensor = await farm.addDevice({ type: 'sensor' }, { tempC: 27 });
    await server.clock.advance(1_000);
    const { body: program } = await farm.admin.api.post<{ id: string }>('/programs', {
      name: 'Summer cooling',
      targetFanIds: [fan.id],
      sensorIds: [sensor.id],
      rules: [{ thresholdC: 25, speedPct: 50 }],
    });
    await farm.admin.api.post(`/programs/${program.id}/test`, { tempC: 27 });
    await farm.admin.api.post(`/programs/${program.id}/activate`);
    await screen.findByText('Summer cooling');
  }

  test('pauses the program after a manual command until "Resume automatic" is pressed', async () => {
    const fan = await openNewDevice({}, RUNNING_FAN);
    await activateProgram(fan);

    releaseSliderAt(80);
    await phone.waitUntilCommandSent(fan);
    await farm.controller.acknowledgeCommands();
    expect(await screen.findByText('Manual override')).toBeOnTheScreen();
    expect(screen.getByText('Set by Test operator · 30 min left')).toBeOnTheScreen();

    await pressButton('Resume automatic');
    await waitUntilRemoved('Manual override');
    expect(screen.getByText('Controls this device')).toBeOnTheScreen();
  });
});

describe('device list', () => {
  function getListedNames() {
    return screen.queryAllByText(/^(Fan|Probe) \d+$/).map((element) => element.props.children);
  }

  async function selectFilter(chipLabel: string, optionLabel: string) {
    await pressButton(chipLabel);
    fireEvent.press(await screen.findByRole('radio', { name: optionLabel }));
  }

  test('combines the type, barn and state filters with the search', async () => {
    const otherBarn = await backend.createBarn(server, farm.companyId, { name: 'Other barn' });
    await farm.addDevice({ name: 'Fan 1' }, RUNNING_FAN);
    await farm.addDevice({ name: 'Fan 2' }, RUNNING_FAN);
    await farm.addDevice({ name: 'Fan 3' }, STOPPED_FAN);
    await farm.addDevice({ name: 'Fan 4', barnId: otherBarn.id }, RUNNING_FAN);
    await farm.addDevice({ name: 'Probe 1', type: 'sensor' }, { tempC: 21 });
    await openDeviceList();

    await selectFilter('Type: All types', 'Fan');
    expect(getListedNames()).toEqual(['Fan 1', 'Fan 2', 'Fan 3', 'Fan 4']);
    await selectFilter('Barn: All barns', 'Main barn');
    expect(getListedNames()).toEqual(['Fan 1', 'Fan 2', 'Fan 3']);
    await selectFilter('State: All states', 'Running');
    expect(getListedNames()).toEqual(['Fan 1', 'Fan 2']);
    await fillField('Search devices', 'fan 2');
    expect(getListedNames()).toEqual(['Fan 2']);
  });

  test('shows the age of a value that is older than 60 s', async () => {
    await farm.addDevice({ name: 'Fan 1' }, RUNNING_FAN);
    await server.clock.jump(130_000);

    await openDeviceList();

    expect(await screen.findByRole('button', { name: 'Fan 1' })).toHaveTextContent(/700 RPM.*2 min ago/i);
  });

  test('renders only the row of the reporting device among 200', async () => {
    const fans = await Promise.all(
      Array.from({ length: 200 }, (_, index) => farm.addDevice({ name: `Fan ${index + 1}` })),
    );
    await openDeviceList();
    await screen.findAllByText('Main barn');
    const mountedNames = getListedNames();
    const useLiveValueSpy = jest.spyOn(liveValueModule, 'useLiveValue');

    await farm.controller.sendReport(fans[1]!, RUNNING_FAN);
    await screen.findByText('Running');

    const renderedNames = useLiveValueSpy.mock.calls.map(([device]) => device.name);
    useLiveValueSpy.mockRestore();
    expect(mountedNames).toHaveLength(10);
    expect([...new Set(renderedNames)]).toEqual(['Fan 2']);
  });
});

// The 12 acceptance checks. This is the only file that runs under both the iOS and the Android preset.
import { MINUTE_MS } from '@fanstead/domain/time';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import ar from '@/i18n/translations/ar.json';
import en from '@/i18n/translations/en.json';
import { fillField, openTab, pressButton, pressText, releaseSliderAt, waitUntilRemoved } from './support/actions';
import { startSignedIn } from './support/phone';
import { backend, createFarm, server } from './support/server';

test('check 1: the admin of a new company adds "North 1" and sees it in the list with 0 fans', async () => {
  const company = await backend.createCompany(server);
  await startSignedIn(await backend.createMember(server, company.id, 'admin'));
  await openTab('Barns');
  await screen.findByText('Add your first barn');

  await pressButton('Add barn');
  await fillField('Name', 'North 1');
  await pressText('Cattle');
  await pressButton('Save');

  const card = await screen.findByRole('button', { name: /North 1/ });
  expect(within(card).getByText('Cattle · 0 fans')).toBeOnTheScreen();
});

describe('a user in two companies', () => {
  async function createNamedFarm(name: string) {
    const farm = await createFarm({ name: `${name} Farm` });
    await farm.admin.api.patch(`/barns/${farm.barn.id}`, { name: `${name} barn` });
    return { ...farm, fan: await farm.addDevice({ name: `${name} fan` }, { on: false }) };
  }

  /** Opens the devices of North Farm, so that they are in the cache. */
  async function startInNorthFarm() {
    const [northFarm, southFarm] = [await createNamedFarm('North'), await createNamedFarm('South')];
    await southFarm.addMembership(northFarm.admin, 'viewer');
    const phone = await startSignedIn(northFarm.admin);
    await pressText('North Farm');
    await openTab('Devices');
    await screen.findByText('North fan');
    return { phone, northFarm, southFarm };
  }

  async function openCompanyPicker() {
    await openTab('Dashboard');
    await pressButton('Profile');
    await pressButton('Switch company');
  }

  test("check 2: sees only the second company's barns, devices and events after a switch", async () => {
    const { northFarm, southFarm } = await startInNorthFarm();

    await openCompanyPicker();
    await pressText('South Farm');

    await openTab('Barns');
    expect(await screen.findByText('South barn')).toBeOnTheScreen();
    await openTab('Devices');
    await northFarm.controller.sendReport(northFarm.fan, { on: true, rpm: 777 });
    await southFarm.controller.sendReport(southFarm.fan, { on: true, rpm: 555 });
    expect(await screen.findByText(/555/)).toBeOnTheScreen();
    expect(screen.queryByText(/North|777/, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test("check 2: sees none of the first company's cached data after a switch while offline", async () => {
    const { phone } = await startInNorthFarm();
    await phone.waitUntilStored('North fan');
    phone.setAirplaneMode(true);

    await openCompanyPicker();
    await pressText('South Farm');

    await openTab('Devices');
    expect(await screen.findByText(en.connection.noCachedData)).toBeOnTheScreen();
    expect(screen.queryByText(/North/, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});

describe('fan detail', () => {
  const STOPPED_FAN = { on: false, speedPct: 0, rpm: 0 };
  const PENDING_TEXT = 'Waiting for the device…';

  let farm;

  beforeEach(async () => {
    farm = await createFarm();
  });

  async function openFanDetail(role, firstReport) {
    const fan = await farm.addDevice({ name: 'Fan 1' }, firstReport);
    const phone = await startSignedIn(await farm.addMember(role));
    await openTab('Devices');
    await pressText('Fan 1');
    await screen.findByText('Last update');
    return { fan, phone };
  }

  test('check 3: disables the switch and the slider for a viewer, and sends no command', async () => {
    const { fan, phone } = await openFanDetail('viewer', { on: true, speedPct: 50, rpm: 700 });

    fireEvent.press(screen.getByRole('switch', { name: 'Fan' }));
    releaseSliderAt(60);

    expect(screen.getByRole('switch', { name: 'Fan' })).toBeDisabled();
    expect(screen.getByRole('adjustable', { name: 'Speed' })).toBeDisabled();
    expect((await farm.admin.api.get(`/devices/${fan.id}/commands`)).body).toEqual([]);
    expect(phone.network.requests).not.toContain(`POST /devices/${fan.id}/commands`);
  });

  test('check 4: shows a speed of 60 % as pending, then as running with a rising RPM', async () => {
    const { fan, phone } = await openFanDetail('operator', STOPPED_FAN);

    releaseSliderAt(60);
    await phone.waitUntilCommandSent(fan);
    expect(screen.getByText(PENDING_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Stopped')).toBeOnTheScreen();

    await farm.controller.sendReport(fan, { on: true, speedPct: 60, rpm: 200 });
    await screen.findByLabelText('RPM, 200');
    await farm.controller.sendReport(fan, { rpm: 840 });
    await screen.findByLabelText('RPM, 840');
    await waitUntilRemoved(PENDING_TEXT);
    expect(screen.getByText('Running')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Fan' })).toBeChecked();
    expect(screen.getByRole('adjustable', { name: 'Speed' })).toHaveAccessibilityValue({ text: /^60\s?%$/ });
    expect(phone.platform.playHaptic).toHaveBeenLastCalledWith('success');
  });

  test('check 5: reverts the switch and shows "Device did not respond" after 10 s without a reply', async () => {
    const { fan, phone } = await openFanDetail('operator', STOPPED_FAN);
    fireEvent.press(screen.getByRole('switch', { name: 'Fan' }));
    await phone.waitUntilCommandSent(fan);

    await server.clock.advance(9_999);
    expect(screen.getByRole('switch', { name: 'Fan', busy: true })).toBeChecked();
    await server.clock.advance(1);

    // The toast and the row of the latest commands. A failing toHaveLength would format the elements on each poll.
    await waitFor(() => expect(screen.getAllByText('Device did not respond').length).toBe(2));
    expect(screen.getByRole('switch', { name: 'Fan', busy: false })).not.toBeChecked();
  });
});

test('check 6: "All on" for three fans with one offline reports "2 of 3 succeeded" and names that fan', async () => {
  const farm = await createFarm();
  const fans = [await farm.addDevice({ name: 'Fan 2' }, { on: false })];
  await server.clock.jump(5 * MINUTE_MS);
  for (const name of ['Fan 1', 'Fan 3']) fans.push(await farm.addDevice({ name }, { on: false }));
  await farm.admin.api.post('/groups', { barnId: farm.barn.id, name: 'Feed alley', fanIds: fans.map(({ id }) => id) });
  await startSignedIn(await farm.addMember('operator'));
  await openTab('Devices');
  await pressText('Fan groups');
  await pressText('Feed alley');

  await pressButton('All on');
  await screen.findByText('0 of 3 confirmed so far');
  await farm.controller.acknowledgeCommands();

  expect(await screen.findByText('2 of 3 succeeded')).toBeOnTheScreen();
  expect(screen.getByRole('listitem', { name: /Device is offline/ })).toHaveTextContent(/Fan 2/);
});

describe('programs', () => {
  let farm;

  beforeEach(async () => {
    farm = await backend.createProgramFarm(server, await createFarm());
  });

  async function openPrograms(role) {
    await startSignedIn(await farm.addMember(role));
    await openTab('Programs');
  }

  async function runProgramTest(temperature: string) {
    await pressButton('Test');
    await fillField('Average temperature', temperature);
    await pressButton('Run test');
    await screen.findByText('Test passed');
  }

  test('check 7: a test at 27 °C shows "Set 50 %" for every target and sends no command', async () => {
    const secondFan = await farm.addDevice({ name: 'Fan 2' }, { speedPct: 50 });
    await farm.addProgram({ targetFanIds: [farm.fan.id, secondFan.id] });
    await openPrograms('operator');
    await pressText('Cooling');

    await runProgramTest('27');

    expect(screen.getAllByText('Set 50 %')).toHaveLength(2);
    expect(await farm.controller.takeCommands()).toEqual([]);
  });

  test('check 8: after an edit, Activate is disabled until a new test passes', async () => {
    await farm.addTestedProgram();
    await openPrograms('admin');
    await pressText('Cooling');
    await screen.findByRole('button', { name: 'Activate', disabled: false });

    await pressButton('Edit program');
    await fillField('Name', 'Edited');
    await pressButton('Save');

    await screen.findByText('Draft');
    expect(screen.getByRole('button', { name: 'Activate' })).toBeDisabled();
    await runProgramTest('27');
    await pressButton('Activate');
    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  test('check 9: activating a second program on a fan is refused and names the first', async () => {
    await farm.addActiveProgram({ name: 'Day' });
    await farm.addTestedProgram({ name: 'Night' });
    await openPrograms('operator');

    fireEvent.press(await screen.findByRole('switch', { name: 'Enable Night', disabled: false }));

    expect(await screen.findByText('“Fan 1” is already controlled by the active program “Day”.')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Enable Night' })).not.toBeChecked();
  });
});

test('check 10: a sensor with no update for 5 minutes shows offline on the plan and raises an alarm', async () => {
  const farm = await createFarm();
  await backend.uploadPlan(farm, await backend.createBlankImage(80, 40).png().toBuffer());
  const position = { floorId: farm.barn.floorId, posX: 0.5, posY: 0.5 };
  await farm.addDevice({ type: 'sensor', name: 'Sensor 1', ...position }, { tempC: 21 });
  await startSignedIn(farm.admin);
  await openTab('Barns');
  await pressText('Main barn');
  await screen.findByRole('button', { name: /^Sensor 1, / });

  await server.clock.jump(5 * MINUTE_MS);

  expect(await screen.findByRole('button', { name: /^Sensor 1, Offline/ })).toBeOnTheScreen();
  await pressButton('Back');
  await openTab('Alarms');
  expect(await screen.findByText('Check its power supply and the network.')).toBeOnTheScreen();
  expect(screen.getByText('Sensor 1 · Main barn')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Alarms' })).toHaveAccessibilityValue({ text: '1' });
});

test('check 11: choosing Arabic in Profile shows every tab in Arabic and right to left', async () => {
  const farm = await createFarm({ name: 'مزرعة' });
  await farm.admin.api.patch(`/barns/${farm.barn.id}`, { name: 'حظيرة الشمال' });
  await farm.addDevice({ name: 'مروحة الشمال' }, { on: false });
  const phone = await startSignedIn(await farm.addMember('admin', { displayName: 'المدير' }));
  await pressButton('Profile');
  await pressButton('Language');

  await pressText('العربية');

  await waitFor(() => expect(phone.platform.isRtl()).toBe(true));
  for (const [tabName, loadedText] of [
    [ar.tabs.dashboard, ar.dashboard.keyFigures],
    [ar.tabs.barns, 'حظيرة الشمال'],
    [ar.tabs.devices, 'مروحة الشمال'],
    [ar.tabs.programs, ar.programs.emptyForAdmin],
    [ar.tabs.alarms, ar.alarms.empty],
  ] as const) {
    await openTab(tabName);
    await screen.findByText(loadedText);
    expect(screen.queryAllByText(/[a-z]/i).map(({ props }) => props.children)).toEqual([]);
  }
  expect(screen.root).toHaveStyle({ direction: 'rtl' });
  expect(phone.platform.reloadApp).toHaveBeenCalledTimes(1);
});

test('check 12: in airplane mode, shows cached dashboard figures, the offline banner and disabled controls', async () => {
  const farm = await createFarm();
  await farm.addDevice({ name: 'Fan 1' }, { on: true, speedPct: 50, rpm: 700 });
  await farm.addDevice({ type: 'sensor' }, { tempC: 27.5 });
  const phone = await startSignedIn(farm.admin);
  await screen.findAllByText('27.5 °C');

  phone.setAirplaneMode(true);

  expect(await screen.findByText('No connection to the server')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Average temperature, 27.5 °C/)).toBeOnTheScreen();
  await openTab('Devices');
  await pressText('Fan 1');
  expect(await screen.findByRole('switch', { name: 'Fan' })).toBeDisabled();
  expect(screen.getByRole('adjustable', { name: 'Speed' })).toBeDisabled();
});

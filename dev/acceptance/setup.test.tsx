import { screen, waitFor } from '@testing-library/react-native';
import { fillField, openTab, pressButton, pressText } from './support/actions';
import { startSignedIn } from './support/phone';
import { backend, createFarm, server } from './support/server';

let farm;

beforeEach(async () => {
  farm = await createFarm();
});

async function getBody(path) {
  return (await farm.admin.api.get(path)).body;
}

async function openScreen(tabName, ...texts) {
  const phone = await startSignedIn(farm.admin);
  await openTab(tabName);
  for (const text of texts) await pressText(text);
  return phone;
}

async function openDeviceSetup() {
  const phone = await openScreen('Devices');
  await pressButton('Add devices');
  return phone;
}

describe('barns', () => {
  test('adds a floor', async () => {
    await openScreen('Barns', 'Main barn');
    await pressButton('Edit barn');

    await pressButton('Add floor');
    await screen.findByText(/^A name or a number/);
    await fillField('Name', '2');
    await pressButton('Save');

    expect(await screen.findByText('Floor 2')).toBeOnTheScreen();
  });

  test('returns to the list after a deletion, without asking about unsaved changes', async () => {
    await openScreen('Barns', 'Main barn');
    await pressButton('Edit barn');
    await fillField('Name', 'Renamed');

    await pressButton('Delete barn');
    await pressButton('Delete');

    expect(await screen.findByText('Add your first barn')).toBeOnTheScreen();
  });

  test('says why a barn with devices cannot be deleted', async () => {
    await farm.addDevice();
    await openScreen('Barns', 'Main barn');
    await pressButton('Edit barn');

    await pressButton('Delete barn');
    await pressButton('Delete');

    expect(await screen.findByText(/^This barn still has devices/)).toBeOnTheScreen();
  });
});

describe('controllers and devices', () => {
  async function copySetting({ platform }, label) {
    await pressButton(`Copy ${label}`);
    return platform.copyText.mock.lastCall[0];
  }

  test('confirms the connection of a new controller and leads to its devices', async () => {
    const phone = await openDeviceSetup();
    await pressButton('Add controller');
    await pressText('Fanstead gateway');
    await fillField('Name', 'Cabinet');
    await pressButton('Next');
    const credential = {
      username: await copySetting(phone, 'username'),
      password: await copySetting(phone, 'password'),
    };
    await pressButton('Next');
    await screen.findByText('Waiting for “Cabinet”…');

    const controller = await backend.connectTestController(server, credential);
    await controller.sendReport({ hardwareId: 'drive-1' }, { type: 'fan', on: false });

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
    await pressButton('Found devices (1)');
    expect(await screen.findByText('drive-1')).toBeOnTheScreen();
  });

  test('shows a regenerated password that the broker accepts', async () => {
    const { name, username } = farm.controller.credential;
    const phone = await openDeviceSetup();
    await pressButton('Controllers');
    await pressText(name);

    await pressButton('Create new password');
    await screen.findByText('Replace the password?');
    await pressButton('Create new password');

    const controller = await backend.connectTestController(server, {
      username,
      password: await copySetting(phone, 'password'),
    });
    expect(controller.client.connected).toBe(true);
  });

  test('adds a range of discovered fans with shared ratings and continued numbers', async () => {
    await farm.addDevice({ name: 'Fan 8', hardwareId: 'existing' });
    for (const number of [1, 2, 10, 11])
      await farm.controller.sendReport({ hardwareId: `drive-${number}` }, { type: 'fan' });
    await openDeviceSetup();

    for (const text of ['drive-1', 'drive-10', 'Select all in between', 'Next']) await pressText(text);
    await fillField(/^Rated power/, '750');
    await pressButton('Add');

    await screen.findByText('Devices added: 3');
    expect(await getBody('/devices')).toMatchObject([
      { name: 'Fan 8', hardwareId: 'existing', ratedPowerW: null },
      { name: 'Fan 9', hardwareId: 'drive-1', ratedPowerW: 750 },
      { name: 'Fan 10', hardwareId: 'drive-2', ratedPowerW: 750 },
      { name: 'Fan 11', hardwareId: 'drive-10', ratedPowerW: 750 },
    ]);
  });

  test('adds a relay only after the admin has chosen what it switches', async () => {
    await farm.controller.sendReport({ hardwareId: 'relay-1' }, { speedControl: false, on: false });
    await openDeviceSetup();
    for (const text of ['relay-1', 'Next']) await pressText(text);

    await pressButton('Add');
    await screen.findByText('Required');
    for (const text of ['Choose', 'Sprinkler']) await pressText(text);
    await pressButton('Add');

    await screen.findByText('Devices added: 1');
    expect(await getBody('/devices')).toMatchObject([{ name: 'Sprinkler 1', type: 'sprinkler' }]);
  });

  test('keeps the typed values when the hardware id of a new device is in use', async () => {
    await farm.addDevice({ hardwareId: 'fan-1' });
    await openDeviceSetup();
    await pressButton('Add device manually');

    await fillField('Name', 'Door fan');
    await fillField('Hardware ID', 'fan-1');
    await pressButton('Save');

    expect(await screen.findByText('Another device already has the hardware ID fan-1.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Door fan');
  });

  test('confirms a manually added device', async () => {
    await openDeviceSetup();
    await pressButton('Add device manually');

    await fillField('Name', 'Door fan');
    await fillField('Hardware ID', 'door-fan');
    await pressButton('Save');

    expect(await screen.findByText('Devices added: 1')).toBeOnTheScreen();
  });

  test('replaces the unit of a device with a discovered one', async () => {
    await farm.addDevice({ name: 'Fan 1' }, { on: false });
    await farm.controller.sendReport({ hardwareId: 'spare' }, { type: 'fan' });
    await openScreen('Devices', 'Fan 1');
    await pressButton('Edit device');

    for (const text of ['Found devices (1)', 'spare']) await pressText(text);
    await pressButton('Save');

    expect(await screen.findByText('Hardware ID: spare')).toBeOnTheScreen();
  });

  test('reassigns a device that a second controller reports', async () => {
    const fan = await farm.addDevice({ name: 'Fan 1' }, { on: false });
    const credential = await backend.createCredential(server, farm.companyId);
    await (await backend.connectTestController(server, credential)).sendReport(fan, { on: true });
    await openDeviceSetup();

    await pressButton('Reassign');
    await screen.findByText('Reassign “Fan 1”?');
    await pressButton('Reassign');

    await screen.findByText(/^New devices appear here/);
    expect(await getBody('/devices')).toMatchObject([{ controllerId: credential.id }]);
  });
});

describe('fan groups', () => {
  async function addGroupWithFan() {
    const fan = await farm.addDevice({ name: 'Fan 1' }, { on: false });
    await farm.admin.api.post('/groups', { barnId: farm.barn.id, name: 'Feed alley', fanIds: [fan.id] });
    return fan;
  }

  test('creates a group from the fans of a barn', async () => {
    for (const type of ['fan', 'fan', 'sensor']) await farm.addDevice({ type });
    await openScreen('Devices', 'Fan groups');
    await pressButton('Add fan group');

    await fillField('Name', 'Feed alley');
    for (const text of ['Choose', 'Select all', 'Done']) await pressText(text);
    await pressButton('Save');

    expect(await screen.findByText('Main barn · 2 fans')).toBeOnTheScreen();
  });

  test('shows the temperature of the barn and sends "All off" only after the confirmation', async () => {
    await addGroupWithFan();
    await farm.addDevice({ type: 'sensor' }, { tempC: 31.5 });
    await openScreen('Devices', 'Fan groups', 'Feed alley');

    await pressButton('All off');
    await screen.findByText('31.5 °C');
    expect(await farm.controller.takeCommands()).toEqual([]);
    await pressButton('Switch off');

    await screen.findByText('0 of 1 confirmed so far');
    expect(await farm.controller.takeCommands()).toMatchObject([{ action: 'off' }]);
  });

  test('says who locked a fan that did not start, and why', async () => {
    const fan = await addGroupWithFan();
    await farm.admin.api.put(`/devices/${fan.id}/maintenance-lock`, { note: 'Belt change' });
    await openScreen('Devices', 'Fan groups', 'Feed alley');

    await pressButton('All on');

    expect(await screen.findByRole('listitem')).toHaveTextContent(/Fan 1.*Belt change\sLocked by Test admin/);
  });

  test('reports a timeout that occurs after the user has left the group', async () => {
    await addGroupWithFan();
    await openScreen('Devices', 'Fan groups', 'Feed alley');
    await pressButton('All on');
    await screen.findByText('0 of 1 confirmed so far');
    await pressButton('Back');
    await waitFor(() => expect(screen.queryByText('All on', { includeHiddenElements: true })).not.toBeOnTheScreen());

    await server.clock.advance(10_000);

    expect(await screen.findByText('Device did not respond')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton, pressText } from './support/actions';
import { startSignedIn } from './support/phone';
import { backend, createFarm, server } from './support/server';

const FAULT_REPORT = { on: false, fault: 'Motor overheated' };

test('the dashboard follows a sensor report', async () => {
  const farm = await createFarm();
  const sensor = await farm.addDevice({ type: 'sensor' }, { tempC: 18, humidityPct: 50 });
  await startSignedIn(farm.admin);
  await screen.findByText('No heat stress');

  await farm.controller.sendReport(sensor, { tempC: 30, humidityPct: 80 });

  expect(await screen.findByLabelText('Severe heat stress, THI 82.9, Main barn')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average temperature, 30 °C')).toBeOnTheScreen();
});

test('a key figure of one barn opens the devices of that type and barn', async () => {
  const farm = await createFarm();
  const shed = await backend.createBarn(server, farm.companyId, { name: 'Shed' });
  await farm.addDevice({ name: 'Main fan' });
  await backend.createDevice(server, shed, { name: 'Shed fan' });
  await backend.createDevice(server, shed, { name: 'Shed sensor', type: 'sensor' });
  await startSignedIn(farm.admin);

  await pressText('Shed');
  await pressText('0 / 1');

  expect(await screen.findByText('Shed fan')).toBeOnTheScreen();
  expect(screen.queryByText(/Main fan|Shed sensor/)).not.toBeOnTheScreen();
});

test('an alarm that is acknowledged and then clears moves to the history', async () => {
  const farm = await createFarm();
  const fan = await farm.addDevice({}, FAULT_REPORT);
  await server.clock.jump(10_000);
  await startSignedIn(await farm.addMember('operator'));
  await pressText('Device fault');

  await pressButton('Acknowledge');
  await screen.findByText(/^Acknowledged by Test operator/);
  await farm.controller.sendReport(fan, { fault: null });
  await server.clock.jump(10_000);

  expect(await screen.findByText('History')).toBeOnTheScreen();
  expect(await screen.findByText('No alarm is active.')).toBeOnTheScreen();
});

test('"Acknowledge all" excludes an alarm that is raised during its confirmation', async () => {
  const farm = await createFarm();
  await Promise.all([farm.addDevice({}, FAULT_REPORT), farm.addDevice({}, FAULT_REPORT)]);
  await server.clock.jump(10_000);
  await startSignedIn(farm.admin);
  await openTab('Alarms');
  await pressButton('Acknowledge all');

  await farm.addDevice({ name: 'Late fan' }, FAULT_REPORT);
  await server.clock.jump(10_000);
  await screen.findAllByText(/Late fan/, { includeHiddenElements: true });
  await pressButton('Yes, acknowledge');

  await screen.findAllByText(/^Acknowledged by/);
  const { body: alarms } = await farm.admin.api.get('/alarms');
  expect(alarms).toMatchObject([{ ackBy: null }, { ackBy: farm.admin.id }, { ackBy: farm.admin.id }]);
});

test("an admin sets a barn's thresholds in °F", async () => {
  const farm = await createFarm();
  await startSignedIn(await farm.addMember('admin', { tempUnit: 'F' }));
  await openTab('Alarms');
  await pressButton('Alarm settings');
  await pressText('Main barn');

  await fillField('Heat stress alarm from', '78,5');
  await fillField('Low-temperature alarm below', '41');
  await pressButton('Save');

  expect(await screen.findByText(/Low temperature below 41\s°F/)).toBeOnTheScreen();
  const { body: barn } = await farm.admin.api.get(`/barns/${farm.barn.id}`);
  expect(barn).toMatchObject({ thiThreshold: 78.5, lowTempThresholdC: 5 });
});

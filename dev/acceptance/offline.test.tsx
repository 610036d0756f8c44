import { MINUTE_MS } from '@fanstead/domain/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, openTab, pressButton, pressText } from './support/actions';
import { startSignedIn, type Phone } from './support/phone';
import { createFarm, server } from './support/server';

let farm: Awaited<ReturnType<typeof createFarm>>;
let fan: Awaited<ReturnType<typeof farm.addDevice>>;
let phone: Phone;

beforeEach(async () => {
  farm = await createFarm();
  fan = await farm.addDevice({ name: 'Fan 1' }, { on: true, speedPct: 50, rpm: 700 });
  await farm.addDevice({ type: 'sensor', name: 'Sensor 1' }, { tempC: 27.5 });
  phone = await startSignedIn(farm.admin);
});

/** Runs the 10 s timers of the requests that `sendRequests` starts, without waiting for them. */
async function expireRequestTimeouts(sendRequests: () => Promise<void>) {
  const { setTimeout } = globalThis;
  const timeoutCallbacks: (() => void)[] = [];
  Object.assign(globalThis, {
    setTimeout(callback: () => void, delayMs: number, ...values: []) {
      if (delayMs === 10_000) timeoutCallbacks.push(callback);
      return setTimeout(callback, delayMs, ...values);
    },
  });
  await sendRequests().finally(() => Object.assign(globalThis, { setTimeout }));
  expect(timeoutCallbacks).not.toHaveLength(0);
  for (const callback of timeoutCallbacks) callback();
}

test('a cold start without a network shows the last live state with its age', async () => {
  await openTab('Devices');
  await screen.findByText('700 RPM');
  await farm.controller.sendReport(fan, { rpm: 715 });
  await screen.findByText('715 RPM');
  phone.setAirplaneMode(true);
  await phone.waitUntilStored('"rpm":715');
  await server.clock.jump(150 * MINUTE_MS);

  await phone.startApp();
  await openTab('Devices');

  expect(await screen.findByText('715 RPM')).toBeOnTheScreen();
  expect(screen.getByText('Running')).toBeOnTheScreen();
  expect(screen.getByText('Last updated 2 h ago. Controls are disabled.')).toBeOnTheScreen();
});

test('after an outage, reconnects and reports the result of the command that was pending', async () => {
  await openTab('Devices');
  await pressText('Fan 1');
  fireEvent.press(await screen.findByRole('switch', { name: 'Fan' }));
  // The device's command history names the issuer.
  await screen.findByText(/Test admin/);
  phone.network.setReachable(false);
  await screen.findByText('No connection to the server');
  await server.clock.advance(10_000);

  phone.network.setReachable(true);

  await waitFor(() => expect(phone.platform.playHaptic).toHaveBeenCalledWith('error'));
  expect(screen.getAllByText('Device did not respond')).not.toHaveLength(0);
  expect(screen.getByRole('switch', { name: 'Fan', checked: true })).toBeEnabled();
  expect(await farm.controller.takeCommands()).toHaveLength(1);
});

test('a refetch that takes longer than 10 s offers a retry', async () => {
  await openTab('Devices');
  await screen.findByText('Fan 1');
  const releaseResponses = phone.network.holdResponses('GET /devices');
  await server.database.updateTable('devices').set({ name: 'Fan 2' }).where('id', '=', fan.id).execute();

  await expireRequestTimeouts(async () => {
    phone.network.requests.length = 0;
    phone.platform.events.emit('foreground', true);
    await waitFor(() => expect(phone.network.requests).toContain('GET /devices'));
  });
  await screen.findByText('The data could not be updated.');
  releaseResponses();
  await pressButton('Try again');

  expect(await screen.findByText('Fan 2')).toBeOnTheScreen();
});

test('a return from the background shows the age of the data until the socket has reconnected', async () => {
  await openTab('Devices');
  await screen.findByText('700 RPM');
  phone.platform.events.emit('foreground', false);
  await server.clock.jump(10 * MINUTE_MS);
  await farm.controller.sendReport(fan, { rpm: 715 });

  expect(await screen.findByText('Last updated 10 min ago. Controls are disabled.')).toBeOnTheScreen();
  expect(screen.getByText('700 RPM')).toBeOnTheScreen();
  phone.platform.events.emit('foreground', true);

  expect(await screen.findByText('715 RPM')).toBeOnTheScreen();
});

test('a save that fails after the user has left the form shows a toast', async () => {
  await openTab('Barns');
  await pressButton('Add barn');
  await fillField('Name', 'North 1');
  const releaseResponses = phone.network.holdResponses('POST /barns');
  phone.network.dropNextResponse('POST /barns');
  await pressButton('Save');
  await waitFor(() => expect(phone.network.requests).toContain('POST /barns'));
  await pressButton('Back');
  await waitFor(() => expect(screen.queryByText('Save', { includeHiddenElements: true })).not.toBeOnTheScreen());

  releaseResponses();

  expect(await screen.findByText('Cannot reach the server. Check your connection.')).toBeOnTheScreen();
});

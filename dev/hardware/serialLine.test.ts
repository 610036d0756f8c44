// `npm run test:serial`: the built gateway on a virtual serial line, against an independent Modbus implementation.
// It needs Debian's socat, python3-pymodbus and python3-serial-asyncio, so `npm test` leaves it out.
import { createTemporaryDirectory } from '@fanstead/gateway/testing/temporaryDirectory';
import { createHardwareAdmin } from '@fanstead/server/mqtt/drivers/testing/hardwareAdmin';
import { startTestServer } from '@fanstead/server/testing/testServer';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startGatewayProcess, startSerialLine } from './testing/serialLine';

const SET_SPEED = { action: 'setSpeed', value: 60 };

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function prepareInstallation() {
  const directory = createTemporaryDirectory();
  const admin = await createHardwareAdmin(server, 'native');
  const { username, password } = admin.credential;
  return {
    admin,
    directory,
    line: await startSerialLine(directory),
    startGateway: (subcommand) =>
      startGatewayProcess(subcommand, directory, { url: server.mqttUrl, username, password }),
  };
}

it('prints a row for every device with check', async () => {
  const { startGateway } = await prepareInstallation();

  const { outputLines, exitCode } = startGateway('check');

  expect(await exitCode).toBe(1);
  expect(outputLines.map((line) => line.split(/ {2,}/).slice(2))).toEqual([
    ['DEVICE', 'READING', 'RESULT'],
    ['silent-fan', '-', 'Timed out'],
    ['ebm-papst', 'off, 0 %, 0 RPM, 0 W', 'OK'],
    ['delta-ms300', 'off, 0 %, 0 RPM', 'OK'],
    ['abb-acs355', 'off, 0 %, 0 RPM, 0 W', 'OK'],
    ['abb-acs580', 'off, 0 %, 0 RPM, 0 W', 'OK'],
    ['danfoss-fc51', 'off, 0 %, 0 W', 'OK'],
    ['xy-md02', '-20.5 °C, 54.6 % RH', 'OK'],
    ['relay-fan', 'off', 'OK'],
    ['valve', 'off', 'OK'],
  ]);
});

it.each([
  ['ebm-papst', 'fan', SET_SPEED, [1, 0xd001, 38_400]],
  ['delta-ms300', 'fan', SET_SPEED, [2, 0x2001, 3000]],
  ['abb-acs355', 'fan', SET_SPEED, [3, 1, 12_000]],
  ['abb-acs580', 'fan', SET_SPEED, [4, 1, 12_000]],
  ['danfoss-fc51', 'fan', SET_SPEED, [5, 50_009, 9830]],
  ['relay-fan', 'fan', { action: 'on' }, [7, 0, 1]],
  ['valve', 'sprinkler', { action: 'sprinklerRun', value: 5 }, [7, 0x0201, 3000]],
])('acks a command to %s', async (hardwareId, type, request, expectedWrite) => {
  const { admin, line, startGateway } = await prepareInstallation();
  const device = await admin.createDevice(hardwareId, type);
  startGateway('run');

  const command = await admin.runCommand(device, request);

  expect(command.status).toBe('acked');
  expect(line.listWrites()).toContainEqual(expectedWrite);
});

it('fails a command while the adapter is unplugged, and acks one when it is back', async () => {
  const { admin, directory, line, startGateway } = await prepareInstallation();
  const fan = await admin.createDevice('ebm-papst', 'fan');
  startGateway('run');
  await admin.runCommand(fan, { action: 'off' });

  await line.unplugAdapter();
  const firstCommand = await admin.runCommand(fan, SET_SPEED);
  await startSerialLine(directory);
  const secondCommand = await admin.runCommand(fan, SET_SPEED);

  expect([firstCommand.status, secondCommand.status]).toEqual(['failed', 'acked']);
});

it('exits with code 0 on SIGTERM', async () => {
  const { admin, startGateway } = await prepareInstallation();
  const gateway = startGateway('run');
  await expect.poll(admin.listDiscoveredDevices).toHaveLength(8);

  expect(await gateway.stopProcess()).toBe(0);
});

// The real server and the real gateway, with emulated devices on Modbus TCP.
import { MINUTE_MS } from '@fanstead/domain/time';
import { createClimateSensor, createEcFan, createRelayBoard } from '@fanstead/gateway/testing/emulatedUnits';
import { createTestClock } from '@fanstead/gateway/testing/testClock';
import { startEmulatedGateway } from '@fanstead/gateway/testing/testGateway';
import { createHardwareAdmin } from '@fanstead/server/mqtt/drivers/testing/hardwareAdmin';
import { startTestServer } from '@fanstead/server/testing/testServer';
import { afterAll, beforeAll, expect, it } from 'vitest';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function connectGateway() {
  const admin = await createHardwareAdmin(server, 'native');
  const { username, password } = admin.credential;
  const clock = createTestClock(server.clock.getTimeMs());
  const ecFan = createEcFan();
  const relayBoard = createRelayBoard(clock);
  const installation = {
    clock,
    units: { 1: ecFan, 2: createClimateSensor(), 3: relayBoard },
    devices: [
      { hardwareId: 'fan', profile: 'ebm-papst', unitId: 1 },
      { hardwareId: 'sensor', profile: 'xy-md02', unitId: 2 },
      { hardwareId: 'sprinkler', profile: 'waveshare-relay', unitId: 3, channel: 1, type: 'sprinkler' },
    ],
  };
  await startEmulatedGateway({ url: server.mqttUrl, username, password }, installation);

  async function addDevice(type) {
    const device = await admin.addDiscoveredDevice(type, type);
    await clock.advanceTime(15_000);
    return device;
  }

  return { admin, clock, addDevice, ecFan, relayBoard };
}

it("lists the gateway's devices as discovered", async () => {
  const { admin } = await connectGateway();

  expect(await admin.listDiscoveredDevices()).toMatchObject([
    { hardwareId: 'fan', type: 'fan', speedControl: true, on: false },
    { hardwareId: 'sensor', type: 'sensor', tempC: 30.5, humidityPct: 54.6 },
    { hardwareId: 'sprinkler', type: 'sprinkler', on: false },
  ]);
});

it('acks a speed command to a discovered fan', async () => {
  const { admin, addDevice, ecFan } = await connectGateway();

  const command = await admin.runCommand(await addDevice('fan'), { action: 'setSpeed', value: 60 });

  expect(command.status).toBe('acked');
  expect(ecFan.writes).toEqual([[0xd001, 38_400]]);
});

it("acks a second run of an open valve, with the new duration in the board's timer", async () => {
  const { admin, addDevice, relayBoard } = await connectGateway();
  const valve = await addDevice('sprinkler');
  await admin.runCommand(valve, { action: 'on' });

  const command = await admin.runCommand(valve, { action: 'sprinklerRun', value: 5 });

  expect(command.status).toBe('acked');
  expect(relayBoard.writes.at(-1)).toEqual([0x0200, 3000]);
});

it('raises a fan to the fallback speed when the server no longer accepts the gateway', async () => {
  const { admin, clock, ecFan } = await connectGateway();

  await admin.api.delete(`/controllers/${admin.credential.id}`);
  await clock.advanceTime(5 * MINUTE_MS);

  expect(ecFan.holding[0xd001]).toBe(51_200);
});

it('keeps a fan with a maintenance lock stopped during the fallback', async () => {
  const { admin, clock, addDevice, ecFan } = await connectGateway();
  const fan = await addDevice('fan');
  await admin.api.put(`/devices/${fan.id}/maintenance-lock`, { note: 'Belt change' });
  await expect.poll(() => admin.getDevice(fan)).toMatchObject({ maintenanceLock: { stopConfirmed: true } });

  await admin.api.post(`/controllers/${admin.credential.id}/password`);
  await clock.advanceTime(5 * MINUTE_MS);

  expect(await admin.getController()).toMatchObject({ connected: false });
  expect(ecFan.holding[0xd001]).toBe(0);
});

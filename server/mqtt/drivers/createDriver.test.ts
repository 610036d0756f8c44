// Each test goes through the real broker and API, against an emulated module.
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../../testing/testServer';
import { createHardwareAdmin } from './testing/hardwareAdmin';
import { connectShellyEmulator } from './testing/shellyEmulator';
import { connectTasmotaEmulator } from './testing/tasmotaEmulator';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function connectTasmota() {
  const admin = await createHardwareAdmin(server, 'tasmota');
  return { admin, module: await connectTasmotaEmulator(server, admin.credential, 'A4:CF:12:00:00:01') };
}

async function connectShelly() {
  const admin = await createHardwareAdmin(server, 'shelly');
  return { admin, module: await connectShellyEmulator(server, admin.credential, 'shellypro-000000000001') };
}

async function addPolledDevice(admin, hardwareId, type) {
  const device = await admin.addDiscoveredDevice(hardwareId, type);
  await server.clock.jump(20_000);
  return device;
}

describe('Tasmota', () => {
  it('lists the relay, the dimmer and the probe as discovered, and rejects no message', async () => {
    const { admin } = await connectTasmota();

    await expect.poll(admin.listDiscoveredDevices).toMatchObject([
      { hardwareId: 'tasmota-A4CF12000001-AM2301', type: 'sensor', tempC: 30, humidityPct: 60 },
      { hardwareId: 'tasmota-A4CF12000001-power1', type: null, speedControl: false },
      { hardwareId: 'tasmota-A4CF12000001-power2', type: 'fan', speedControl: true, on: false },
    ]);
    expect(await admin.getController()).toMatchObject({ connected: true, rejectedMessageCount: 0 });
  });

  it('acks a speed command to a discovered dimmer', async () => {
    const { admin, module } = await connectTasmota();
    const fan = await addPolledDevice(admin, 'tasmota-A4CF12000001-power2', 'fan');

    const command = await admin.runCommand(fan, { action: 'setSpeed', value: 60 });

    expect(command.status).toBe('acked');
    expect(module.state).toEqual({ POWER1: 'OFF', POWER2: 'ON', Dimmer: 60 });
  });

  it("acks a second run of an open valve, with the new duration in the module's timer", async () => {
    const { admin, module } = await connectTasmota();
    const valve = await addPolledDevice(admin, 'tasmota-A4CF12000001-power1', 'sprinkler');
    await admin.runCommand(valve, { action: 'on' });

    const command = await admin.runCommand(valve, { action: 'sprinklerRun', value: 5 });

    expect(command.status).toBe('acked');
    expect(module.settings).toMatchObject({ PowerOnState: 0, PulseTime1: 400 });
  });

  it('separates two companies whose modules have identical topics, client ids and MAC addresses', async () => {
    const [first, second] = [await connectTasmota(), await connectTasmota()];
    const firstFan = await addPolledDevice(first.admin, 'tasmota-A4CF12000001-power2', 'fan');
    const secondFan = await addPolledDevice(second.admin, 'tasmota-A4CF12000001-power2', 'fan');

    await first.admin.runCommand(firstFan, { action: 'setSpeed', value: 60 });
    await second.admin.runCommand(secondFan, { action: 'setSpeed', value: 25 });

    expect([first.module.state.Dimmer, second.module.state.Dimmer]).toEqual([60, 25]);
    expect((await first.admin.getDevice(firstFan)).state.speedPct).toBe(60);
  });
});

describe('Shelly', () => {
  it('lists the dimmer, the relay and the probe as discovered, and rejects no message', async () => {
    const { admin } = await connectShelly();

    await expect.poll(admin.listDiscoveredDevices).toMatchObject([
      { hardwareId: 'shellypro-000000000001-light-0', type: 'fan', speedControl: true, on: false },
      { hardwareId: 'shellypro-000000000001-switch-0', type: null, speedControl: false, tempC: null },
      { hardwareId: 'shellypro-000000000001-temperature-100', type: 'sensor', tempC: 30, humidityPct: 60 },
    ]);
    expect(await admin.getController()).toMatchObject({ connected: true, rejectedMessageCount: 0 });
  });

  it('acks a speed command to a discovered dimmer', async () => {
    const { admin, module } = await connectShelly();
    const fan = await addPolledDevice(admin, 'shellypro-000000000001-light-0', 'fan');

    const command = await admin.runCommand(fan, { action: 'setSpeed', value: 60 });

    expect(command.status).toBe('acked');
    expect(module.dimmer).toMatchObject({ output: true, brightness: 60 });
  });

  it("acks a second run of an open valve, with the new duration in the module's timer", async () => {
    const { admin, module } = await connectShelly();
    const valve = await addPolledDevice(admin, 'shellypro-000000000001-switch-0', 'sprinkler');
    await admin.runCommand(valve, { action: 'on' });

    const command = await admin.runCommand(valve, { action: 'sprinklerRun', value: 5 });

    expect(command.status).toBe('acked');
    expect([module.relay.timer_duration, module.relayConfig.initial_state]).toEqual([300, 'off']);
  });

  it("fails a command with the module's error text", async () => {
    const { admin, module } = await connectShelly();
    const fan = await addPolledDevice(admin, 'shellypro-000000000001-switch-0', 'fan');
    module.relay.errors = ['overtemp'];

    const command = await admin.runCommand(fan, { action: 'on' });

    expect(command).toMatchObject({ status: 'failed', failureDetail: 'Overtemperature condition present!' });
  });

  it('separates two companies whose modules have identical topics, client ids and module ids', async () => {
    const [first, second] = [await connectShelly(), await connectShelly()];
    const firstFan = await addPolledDevice(first.admin, 'shellypro-000000000001-light-0', 'fan');
    const secondFan = await addPolledDevice(second.admin, 'shellypro-000000000001-light-0', 'fan');

    await first.admin.runCommand(firstFan, { action: 'setSpeed', value: 60 });
    await second.admin.runCommand(secondFan, { action: 'setSpeed', value: 25 });

    expect([first.module.dimmer.brightness, second.module.dimmer.brightness]).toEqual([60, 25]);
    expect((await first.admin.getDevice(firstFan)).state.speedPct).toBe(60);
  });
});

it.each([
  ['tasmota', connectTasmota, connectTasmotaEmulator, 'A4:CF:12:00:00:02'],
  ['shelly', connectShelly, connectShellyEmulator, 'shellypro-000000000002'],
])(
  'gives two %s modules with one topic in one company distinct ids',
  async (protocol, connectFirst, connectSecond, id) => {
    const { admin } = await connectFirst();
    const { body: credential } = await admin.api.post('/controllers', { name: 'South', protocol });

    await connectSecond(server, credential, id);

    await expect.poll(admin.listDiscoveredDevices).toHaveLength(6);
    expect(new Set((await admin.listDiscoveredDevices()).map(({ hardwareId }) => hardwareId)).size).toBe(6);
  },
);

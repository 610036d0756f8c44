import { processAllDirtyBuckets } from '@fanstead/server/features/rollups/rollupJob';
import {
  createBarn,
  createCompany,
  createCredential,
  createDevice,
  createMember,
} from '@fanstead/server/testing/fixtures';
import { connectMqttClient } from '@fanstead/server/testing/testController';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { anyText, anyValue } from './testing/arbitraries';
import { startServerProcess } from './testing/faultFixtures';

/** Generates objects with some of `fields`, each mostly as given and sometimes as any value. */
function createPartialRecord(fields) {
  const entries = Object.entries(fields).map(([name, arbitrary]) => [
    name,
    fc.oneof({ arbitrary, weight: 12 }, anyValue),
  ]);
  return fc.record(Object.fromEntries(entries), { requiredKeys: [] });
}

const number = fc.oneof(fc.integer({ min: -200, max: 200 }), fc.double());
const timestamp = fc.date({ noInvalidDate: true }).map((date) => date.toISOString());
const tasmotaState = createPartialRecord({ POWER1: fc.constantFrom('ON', 'OFF'), Dimmer: number });
const tasmotaSensors = createPartialRecord({
  AM2301: createPartialRecord({ Temperature: number, Humidity: number }),
  ENERGY: createPartialRecord({ Power: fc.oneof(number, fc.array(number)) }),
  TempUnit: fc.constantFrom('C', 'F'),
});
const shellyStatus = createPartialRecord({
  'light:0': createPartialRecord({
    output: fc.boolean(),
    brightness: number,
    apower: number,
    errors: fc.array(anyText),
  }),
  'temperature:0': createPartialRecord({ tC: number }),
});

const PROTOCOLS = [
  {
    protocol: 'native',
    hardwareId: 'fan-1',
    topics: ['devices/fan-1/state', 'devices/unknown/state'],
    message: createPartialRecord({
      on: fc.boolean(),
      speedPct: number,
      rpm: number,
      powerW: number,
      tempC: number,
      humidityPct: number,
      fault: anyText,
      error: anyText,
      commandId: anyText,
      ts: fc.option(timestamp, { freq: 2 }),
    }),
  },
  {
    protocol: 'tasmota',
    hardwareId: 'tasmota-A4CF12000001-power1',
    topics: ['stat/barn/STATUS0', 'stat/barn/RESULT', 'tele/barn/STATE', 'tele/barn/SENSOR'],
    message: fc.oneof(
      tasmotaState,
      tasmotaSensors,
      createPartialRecord({
        StatusNET: fc.constant({ Mac: 'A4:CF:12:00:00:01' }),
        StatusSTS: tasmotaState,
        StatusSNS: tasmotaSensors,
      }),
    ),
  },
  {
    protocol: 'shelly',
    hardwareId: 'shelly-1-light-0',
    topics: ['barn/events/rpc', 'fanstead/rpc'],
    message: createPartialRecord({
      src: fc.constant('shelly-1'),
      id: fc.nat(3),
      method: fc.constantFrom('NotifyStatus', 'NotifyFullStatus'),
      params: shellyStatus,
      result: shellyStatus,
    }),
  },
];

let server;

beforeAll(async () => {
  server = await startServerProcess();
});
afterAll(() => server.close());

it.each(PROTOCOLS)(
  'acknowledges arbitrary $protocol messages without an error',
  async ({ protocol, hardwareId, topics, message }) => {
    const { id: companyId } = await createCompany(server);
    const { api } = await createMember(server, companyId, 'admin');
    const fan = await createDevice(server, await createBarn(server, companyId), { hardwareId });
    const client = await connectMqttClient(server, await createCredential(server, companyId, protocol));
    const payload = fc.oneof(
      { arbitrary: message.map((value) => JSON.stringify(value)), weight: 8 },
      fc.json(),
      fc.uint8Array().map(Buffer.from),
    );
    const messages = fc.sample(fc.tuple(fc.constantFrom(...topics), payload), 1_000);
    let acknowledgedCount = 0;

    for (const [topic, text] of messages) client.publish(topic, text, { qos: 1 }, () => acknowledgedCount++);

    await expect.poll(() => acknowledgedCount === 1_000 || !client.connected).toBe(true);
    expect(server.errorLines.splice(0)).toEqual([]);
    expect(acknowledgedCount).toBe(1_000);
    expect((await api.get(`/devices/${fan.id}`)).body.state.online).toBe(true);
    expect((await api.get('/discovered-devices')).status).toBe(200);
    await expect(processAllDirtyBuckets(server.database, Date.now())).resolves.toBeUndefined();
  },
);

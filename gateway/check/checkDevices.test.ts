import { expect, it } from 'vitest';
import { parseConfig } from '../config/parseConfig';
import { createClimateSensor, createRelayBoard } from '../testing/emulatedUnits';
import { startModbusEmulator } from '../testing/modbusEmulator';
import { createTestClock } from '../testing/testClock';
import { checkDevices } from './checkDevices';
import { formatCheckTable } from './formatCheckTable';

it('reads the devices after a silent one, and writes nothing to an open valve', async () => {
  const clock = createTestClock();
  const board = createRelayBoard(clock);
  board.writeCoil(0, 0xff00);
  const { port } = await startModbusEmulator({ 2: createClimateSensor(), 3: board });
  const text = `
    server: { url: 'mqtt://127.0.0.1', username: gateway, password: secret }
    fallbackSpeedPct: 80
    buses:
      - protocol: tcp
        host: 127.0.0.1
        port: ${port}
        devices:
          - { hardwareId: fan, profile: ebm-papst, unitId: 1 }
          - { hardwareId: sensor, profile: xy-md02, unitId: 2 }
          - { hardwareId: valve, profile: waveshare-relay, unitId: 3, channel: 1, type: sprinkler }`;

  const results = await checkDevices(parseConfig(text, 'gateway.yaml').buses, clock);

  expect(results.map(({ report }) => report)).toEqual([
    { error: 'Timed out' },
    { tempC: 30.5, humidityPct: 54.6 },
    { on: true },
  ]);
  expect(board.writes).toEqual([]);
});

it('prints the reading and the problem of each device', () => {
  const table = formatCheckTable([
    { busName: 'COM3', unitId: 1, hardwareId: 'fan-1', report: { on: true, speedPct: 60, rpm: 900, powerW: null } },
    { busName: 'COM3', unitId: 2, hardwareId: 'fan-2', report: { on: false, fault: 'Motor blocked' } },
    { busName: 'COM3', unitId: 3, hardwareId: 'fan-3', report: { error: 'Timed out' } },
    { busName: 'COM3', unitId: 10, hardwareId: 'sensor-1', report: { tempC: 305, humidityPct: 54.6 } },
  ]);

  expect(table.split('\n')).toEqual([
    'BUS   UNIT  DEVICE    READING            RESULT',
    'COM3  1     fan-1     on, 60 %, 900 RPM  OK',
    'COM3  2     fan-2     off                Motor blocked',
    'COM3  3     fan-3     -                  Timed out',
    'COM3  10    sensor-1  305 °C, 54.6 % RH  tempC is implausible',
  ]);
});

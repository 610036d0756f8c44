import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { parseConfig } from './parseConfig';

const EXAMPLE = readFileSync(new URL('../gateway.example.yaml', import.meta.url), 'utf8');

it('accepts the example file, and keeps its data beside it', () => {
  const config = parseConfig(EXAMPLE, '/etc/fanstead/gateway.yaml');

  expect(config.dataDirectory).toBe('/etc/fanstead/gateway-data');
  expect(config.buses.map(({ devices }) => devices.map(({ registerMap }) => registerMap.kind))).toEqual([
    ['drive', 'drive'],
    ['sensor', 'valve'],
  ]);
});

it.each([
  ['a byte order mark and CRLF line endings', `\uFEFF${EXAMPLE.replaceAll('\n', '\r\n')}`],
  ['CR line endings', EXAMPLE.replaceAll('\n', '\r')],
  ['no-break spaces', EXAMPLE.replaceAll(' ', '\u00a0')],
])('reads a file with %s', (_title, text) => {
  expect(parseConfig(text, 'gateway.yaml')).toEqual(parseConfig(EXAMPLE, 'gateway.yaml'));
});

it.each([
  ['fallbackSpeedPct: 80', '', 'line 1: fallbackSpeedPct: is required'],
  ['Pct: 80', 'Pct: 80 %', 'line 10: fallbackSpeedPct: Invalid input: expected number, received string (found "80 %")'],
  ["'password from the app'", '012345', 'line 7: server.password: must be in quotes'],
  ['mqtt://', '', 'line 5: server.url: must be mqtt://host:port or mqtts://host:port (found "192.168.1.10:1883")'],
  ['protocol: rtu', 'protocol: serial', 'line 13: buses[0].protocol: must be rtu or tcp'],
  ['baudRate', 'baudrate', 'line 15: buses[0].baudrate: unknown key'],
  ['    parity', '\tparity', 'line 16: Tabs are not allowed as indentation'],
  ['1.20', '1.20:502', 'line 26: buses[1].host: must be a host name or an IP address without a port'],
  ['unitId: 2', 'unitId: 0', 'line 23: buses[0].devices[1].unitId (north-fan-2): Too small'],
  ['danfoss-fc51', 'danfoss', 'line 22: buses[0].devices[1].profile (north-fan-2): must be one of ebm-papst, delta'],
  ['north-fan-2', 'north-fan-1', 'buses[0].devices[1].hardwareId (north-fan-1): is already used by another device'],
  ['north-fan-2', 'north fan 2', 'hardwareId (north fan 2): must be 1 to 64 of the characters A-Z a-z 0-9 _ . : -'],
  [/danfoss-fc51(\s+)unitId: 2/, 'ebm-papst$1unitId: 1', 'unitId (north-fan-2): is already used by another device'],
  ['type: sprinkler', '', 'line 31: buses[1].devices[1].type (north-valve-1): must be fan or sprinkler'],
  ['channel: 1', 'channel: 33', 'line 34: buses[1].devices[1].channel (north-valve-1): must be in the range 1..32'],
  ['waveshare-relay', 'ebm-papst', 'channel (north-valve-1): does not apply to a drive profile'],
])('names the entry and the cause when %s becomes %j', (original, replacement, message) => {
  expect(() => parseConfig(EXAMPLE.replace(original, replacement), 'gateway.yaml')).toThrow(message);
});

it('refuses a sprinkler on a relay board without a timer', () => {
  const text = `${EXAMPLE}profiles: { waveshare-relay: { kind: relay, channelCount: 4, coilAddress: 0 } }`;

  expect(() => parseConfig(text, 'gateway.yaml')).toThrow('has no timer, which a sprinkler needs to close by itself');
});

it('refuses a drive profile that has a control word but cannot confirm a start', () => {
  const text = `${EXAMPLE}profiles:
    inverter:
      kind: drive
      setpoint: { address: 0x2001, fullScale: 5000 }
      control: { address: 0x2000, run: 1, stop: 5 }`;

  expect(() => parseConfig(text, 'gateway.yaml')).toThrow('profiles.inverter.running: is required');
});

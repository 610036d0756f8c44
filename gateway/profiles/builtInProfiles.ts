import { z } from 'zod';
import { profileSchema } from './profileSchema';

type ProfileInput = z.input<typeof profileSchema>;

const LOCAL_CONTROL_MESSAGE = 'Drive is not in remote control';

const ABB_DRIVES_PROFILE = {
  kind: 'drive',
  setpoint: { address: 1, fullScale: 20_000 },
  control: { address: 0, prepare: 0x0476, run: 0x047f, stop: 0x0476 },
  running: { address: 3, mask: 0x0004 },
  requirements: [{ address: 3, mask: 0x0200, expected: 0x0200, message: LOCAL_CONTROL_MESSAGE }],
  fault: { address: 3, mask: 0x0008, bitNames: { 3: 'Drive tripped' } },
} satisfies ProfileInput;

/** docs/modbus.md names the source of each register. */
const PROFILE_INPUTS: Record<string, ProfileInput> = {
  'ebm-papst': {
    kind: 'drive',
    setpoint: { address: 0xd001, fullScale: 64_000 },
    requirements: [
      { address: 0xd101, mask: 0x00ff, expected: 1, message: 'Set value source (D101) is not RS485' },
      { address: 0xd112, mask: 0x00ff, expected: 1, message: 'Motor stop (D112) is not enabled' },
    ],
    fault: {
      table: 'input',
      address: 0xd011,
      bitNames: {
        0: 'Phase failure',
        2: 'Power module overheated',
        3: 'Internal communication error',
        5: 'Motor overheated',
        6: 'Hall sensor error',
        7: 'Motor blocked',
        12: 'DC-link undervoltage',
      },
    },
    rpm: { table: 'input', address: 0xd010, scale: 1 / 64_000, multiplyBy: { address: 0xd119 } },
    powerW: { table: 'input', address: 0xd027 },
  },
  'delta-ms300': {
    kind: 'drive',
    setpoint: { address: 0x2001, fullScale: 5000 },
    control: { address: 0x2000, run: 0x0012, stop: 0x0001 },
    running: { address: 0x2101, mask: 0x0002 },
    requirements: [{ address: 0x2101, mask: 0x0500, expected: 0x0500, message: LOCAL_CONTROL_MESSAGE }],
    fault: { address: 0x2100, mask: 0x00ff },
    rpm: { address: 0x210c },
  },
  'abb-acs355': {
    ...ABB_DRIVES_PROFILE,
    rpm: { address: 101, format: 'int16' },
    powerW: { address: 105, format: 'int16', scale: 100 },
  },
  'abb-acs580': {
    ...ABB_DRIVES_PROFILE,
    rpm: { address: 20_201, format: 'int32', wordOrder: 'lowFirst', scale: 0.01 },
    powerW: { address: 20_227, format: 'int32', wordOrder: 'lowFirst', scale: 10 },
  },
  'danfoss-fc51': {
    kind: 'drive',
    setpoint: { address: 50_009, fullScale: 16_384 },
    control: { address: 49_999, run: 0x047c, stop: 0x043c },
    running: { address: 50_199, mask: 0x0800 },
    requirements: [{ address: 50_199, mask: 0x0200, expected: 0x0200, message: LOCAL_CONTROL_MESSAGE }],
    fault: { address: 50_199, mask: 0x0048, bitNames: { 3: 'Drive tripped', 6: 'Trip lock' } },
    powerW: { address: 16_099 },
  },
  'xy-md02': {
    kind: 'sensor',
    tempC: { table: 'input', address: 1, format: 'int16', scale: 0.1 },
    humidityPct: { table: 'input', address: 2, scale: 0.1 },
  },
  'waveshare-relay': {
    kind: 'relay',
    channelCount: 32,
    coilAddress: 0,
    timer: { table: 'coil', address: 0x0200, unitMs: 100, maxValue: 0x7fff },
  },
};

export const BUILT_IN_PROFILES = z.record(z.string(), profileSchema).parse(PROFILE_INPUTS);

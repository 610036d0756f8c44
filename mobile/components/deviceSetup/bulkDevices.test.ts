import { createDeviceRequests, findNextNumber } from './bulkDevices';

const SETTINGS = {
  barnId: 'north',
  relayType: 'fan',
  ratedPowerW: 750,
  maxRpm: null,
  namings: {
    fan: { prefix: 'Fan', firstNumber: null },
    sprinkler: { prefix: 'Soaker', firstNumber: 101 },
    sensor: { prefix: 'Probe', firstNumber: null },
  },
};
const DIMMER = { hardwareId: 'dimmer', type: 'fan', speedControl: true };
const RELAY = { hardwareId: 'relay', type: null, speedControl: false };
const PROBE = { hardwareId: 'probe', type: 'sensor', speedControl: null };

test.each([
  [[], 1],
  [['Fan 2', 'Fan 10'], 11],
  [['Fan', 'Loft fan 7', 'Fan 3 left'], 1],
])('continues the names %j with number %d', (existingNames, expectedNumber) => {
  expect(findNextNumber('Fan', existingNames)).toBe(expectedNumber);
});

test('numbers each type on its own', () => {
  const requests = createDeviceRequests([DIMMER, PROBE, RELAY], SETTINGS, ['Fan 4']);

  expect(requests.map(({ name }) => name)).toEqual(['Fan 5', 'Fan 6', 'Probe 1']);
});

test('gives a relay fan the ratings and no speed control', () => {
  expect(createDeviceRequests([RELAY], SETTINGS, [])).toMatchObject([
    { type: 'fan', ratedPowerW: 750, speedControl: false },
  ]);
});

test('gives a sprinkler its explicit first number and no fan ratings', () => {
  expect(createDeviceRequests([RELAY], { ...SETTINGS, relayType: 'sprinkler' }, [])).toEqual([
    { barnId: 'north', type: 'sprinkler', name: 'Soaker 101', hardwareId: 'relay' },
  ]);
});

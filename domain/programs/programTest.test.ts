import { describe, expect, it } from 'vitest';
import { indexById } from '../collections';
import { createDeviceSnapshot } from '../testing/createDeviceSnapshot';
import { createProgram } from '../testing/createProgram';
import { MINUTE_MS } from '../time';
import { resolveReferences } from './programReferences';
import { runProgramTest } from './programTest';

const NOW_MS = Date.parse('2027-07-05T10:00:00Z');
const DEVICES_BY_ID = indexById(
  [
    { id: 'fan-1', ratedPowerW: 1000 },
    { id: 'relay-1', speedControl: false },
    { id: 'relay-2', speedControl: false },
    { id: 'locked', maintenanceLock: { note: 'Belt' } },
    { id: 'moved', name: 'Moved fan', barnId: 'barn-2' },
    { id: 'sensor-1', type: 'sensor' },
    { id: 'sensor-2', type: 'sensor', name: 'East probe' },
    { id: 'valve-1', type: 'sprinkler' },
    { id: 'valve-2', type: 'sprinkler' },
  ].map(createDeviceSnapshot),
);

/** One reading per minute up to now; null is a minute without one. */
function createReadings(tempsC, deviceId = 'sensor-1') {
  const readings = tempsC.map((tempC, index) => ({
    deviceId,
    tempC,
    timeMs: NOW_MS - (tempsC.length - 1 - index) * MINUTE_MS,
  }));
  return readings.filter(({ tempC }) => tempC !== null);
}

function runTest(settings, request, readings = createReadings([20])) {
  const program = createProgram(settings);
  const references = resolveReferences(program, program.targetFanIds, DEVICES_BY_ID);
  return runProgramTest(program, request, { references, readings, timezone: 'UTC', nowMs: NOW_MS });
}

function listCommands({ commands }) {
  return commands.map(({ ts, deviceId, action, value }) => `${ts.slice(11, 21)} ${deviceId} ${action} ${value}`);
}

describe('errors', () => {
  it.each([
    [
      {
        rules: [
          { thresholdC: 25, speedPct: 50 },
          { thresholdC: 30, speedPct: 50 },
        ],
      },
      { code: 'invalidRule', thresholdC: 30 },
    ],
    [{ sensorIds: ['sensor-1', 'sensor-2'] }, { code: 'sensorWithoutData', deviceName: 'East probe' }],
    [{ sensorIds: ['deleted'] }, { code: 'sensorMissing' }],
    [{ targetFanIds: ['valve-1'] }, { code: 'fanMissing' }],
    [{ targetFanIds: ['moved'] }, { code: 'deviceMoved', deviceName: 'Moved fan' }],
    [{ targetFanIds: [] }, { code: 'noTargets' }],
  ])('fails %j with %j', (settings, error) => {
    expect(runTest(settings, { tempC: 27 })).toMatchObject({ passed: false, errors: [error], commands: [] });
  });
});

describe('test with a temperature', () => {
  it('ignores the schedule', () => {
    const result = runTest({ schedule: { days: [3], start: '01:00', end: '02:00' } }, { tempC: 27 });

    expect(listCommands(result)).toEqual(['10:00:00.0 fan-1 setSpeed 50']);
  });

  it('shows off below every threshold', () => {
    expect(listCommands(runTest({}, { tempC: 0 }))).toEqual(['10:00:00.0 fan-1 off null']);
  });

  it('lists a locked fan instead of commanding it', () => {
    expect(runTest({ targetFanIds: ['locked'] }, { tempC: 27 })).toMatchObject({
      passed: true,
      commands: [],
      lockedDeviceIds: ['locked'],
    });
  });

  it('staggers relay starts by 500 ms', () => {
    const result = runTest({ targetFanIds: ['relay-1', 'relay-2'] }, { tempC: 27 });

    expect(listCommands(result)).toEqual(['10:00:00.0 relay-1 setSpeed 50', '10:00:00.5 relay-2 setSpeed 50']);
  });

  it('shows one run of each valve', () => {
    const sprinkler = { deviceId: 'valve-1', additionalDeviceIds: ['valve-2'], aboveC: 26, runMin: 2, cooldownMin: 10 };

    expect(listCommands(runTest({ sprinkler }, { tempC: 27 })).slice(1)).toEqual([
      '10:00:00.0 valve-1 sprinklerRun 2',
      '10:03:00.0 valve-2 sprinklerRun 2',
    ]);
  });

  it('shows one minimum ventilation run', () => {
    const result = runTest({ minimumVentilation: { speedPct: 30, runMin: 2, intervalMin: 10 } }, { tempC: 5 });

    expect(listCommands(result)).toEqual(['10:00:00.0 fan-1 setSpeed 30', '10:02:00.0 fan-1 off null']);
  });

  it('shows the effect of hysteresisC and outsideScheduleRules', () => {
    const { temperature } = runTest(
      { hysteresisC: 1, outsideScheduleRules: [{ thresholdC: 20, speedPct: 30 }] },
      { tempC: 27 },
    );

    expect(temperature).toMatchObject({ speedPct: 50, releaseBelowC: 24, outsideScheduleSpeedPct: 30 });
  });
});

describe('test with the last 24 h', () => {
  it('starts at the first reading and commands only changes', () => {
    const result = runTest({}, { range: '24h' }, createReadings([20, 26, 27, 31]));

    expect(listCommands(result)).toEqual([
      '09:57:00.0 fan-1 off null',
      '09:58:00.0 fan-1 setSpeed 50',
      '10:00:00.0 fan-1 setSpeed 100',
    ]);
    expect(result.history.speedChangeCount).toBe(2);
  });

  it('averages the sensors', () => {
    const readings = [...createReadings([20]), ...createReadings([32], 'sensor-2')];

    const { history } = runTest({ sensorIds: ['sensor-1', 'sensor-2'] }, { range: '24h' }, readings);

    expect(history.series).toEqual([{ ts: '2027-07-05T10:00:00.000Z', tempC: 26, speedPct: 50 }]);
  });

  it('applies the schedule', () => {
    const schedule = { days: [1], start: '06:00', end: '10:00' };

    const result = runTest({ schedule }, { range: '24h' }, createReadings([27, 27]));

    expect(listCommands(result)).toEqual(['09:59:00.0 fan-1 setSpeed 50', '10:00:00.0 fan-1 off null']);
  });

  it('applies the fail-safe speed 5 min into a gap', () => {
    const result = runTest({}, { range: '24h' }, createReadings([20, null, null, null, null, null, null]));

    expect(listCommands(result)).toEqual(['09:54:00.0 fan-1 off null', '09:59:00.0 fan-1 setSpeed 100']);
    expect(result.history.inputUnavailableMin).toBe(2);
  });

  it('estimates 3 kWh for a 1 kW fan at half speed for a day', () => {
    expect(runTest({}, { range: '24h' }, createReadings(new Array(1441).fill(27))).history.estimatedKwh).toBe(3);
  });

  it('gives no estimate when a fan has no rated power', () => {
    expect(runTest({ targetFanIds: ['fan-1', 'relay-1'] }, { range: '24h' }).history.estimatedKwh).toBeNull();
  });

  it('sums the sprinkler minutes', () => {
    const sprinkler = { deviceId: 'valve-1', aboveC: 26, runMin: 4, cooldownMin: 15 };

    expect(runTest({ sprinkler }, { range: '24h' }, createReadings(new Array(60).fill(27))).history.sprinklerMin).toBe(
      12,
    );
  });
});

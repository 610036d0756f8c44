import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createProgram } from '../testing/createProgram';
import { rulesArbitrary, settingsArbitrary, tempArbitrary } from '../testing/programArbitraries';
import { FAN_IDS, runUnreliableBarn, VALVE_IDS } from '../testing/unreliableBarn';
import { MINUTE_MS } from '../time';
import { evaluateProgram } from './evaluateProgram';

const cycleArbitrary = fc.record({
  inputC: fc.option(tempArbitrary, { freq: 10 }),
  downtimeMs: fc.oneof({ arbitrary: fc.constant(0), weight: 9 }, fc.integer({ min: 1, max: 8 * MINUTE_MS })),
  network: fc.oneof(fc.constant('working'), fc.constantFrom('losesCommands', 'losesReports', 'refusesCommands')),
  lockedIds: fc.subarray([...FAN_IDS, ...VALVE_IDS], { maxLength: 2 }),
});

// Each cycle repeats, so that outages last long enough for devices to go offline.
const cyclesArbitrary = fc
  .array(fc.tuple(cycleArbitrary, fc.constantFrom(1, 1, 2, 7)), { minLength: 10, maxLength: 25 })
  .map((phases) => phases.flatMap(([cycle, count]) => new Array(count).fill(cycle)));

function assertBarnProperty(checkResult) {
  fc.assert(
    fc.property(settingsArbitrary, cyclesArbitrary, (settings, cycles) => {
      checkResult(runUnreliableBarn(createProgram(settings), cycles), settings);
    }),
  );
}

function listPausesMs(valveRuns) {
  return valveRuns.slice(1).map((run, index) => run.openedAtMs - valveRuns[index].closedAtMs);
}

describe('random programs, readings, network faults and restarts', () => {
  it('never commands a locked device', () => {
    assertBarnProperty(({ commands }) => {
      expect(commands.filter(({ device }) => device.maintenanceLock !== null)).toEqual([]);
    });
  });

  it('never has two valves open together', () => {
    assertBarnProperty(({ valveRuns }) => {
      expect(Math.min(...listPausesMs(valveRuns))).toBeGreaterThanOrEqual(0);
    });
  });

  it('never runs a valve past its duration', () => {
    assertBarnProperty(({ valveRuns }, { sprinkler }) => {
      const durationsMs = valveRuns.map(({ openedAtMs, closedAtMs }) => closedAtMs - openedAtMs);
      expect(Math.max(...durationsMs)).toBeLessThanOrEqual(sprinkler.runMin * MINUTE_MS);
    });
  });

  it('never reopens a valve within its cooldown', () => {
    assertBarnProperty(({ valveRuns }, { sprinkler }) => {
      const pausesMs = VALVE_IDS.flatMap((id) => listPausesMs(valveRuns.filter(({ deviceId }) => deviceId === id)));
      expect(Math.min(...pausesMs)).toBeGreaterThanOrEqual(sprinkler.cooldownMin * MINUTE_MS);
    });
  });
});

describe('random rules and hysteresis stages', () => {
  const stageArbitrary = fc.record({
    rules: rulesArbitrary,
    hysteresisC: fc.constantFrom(null, 0.3, 1, 3),
    stageThresholdC: fc.option(tempArbitrary),
  });

  function getSpeedPct({ stageThresholdC, ...settings }, inputC) {
    const cycleState = { stageThresholdC, ventilationStartedAtMs: null };
    const input = { fans: [], valves: [], inputC, cycleState, timezone: 'UTC', nowMs: 0 };
    return evaluateProgram(createProgram(settings), input).evaluation.speedPct;
  }

  it('never gives a lower speed for a higher input', () => {
    fc.assert(
      fc.property(stageArbitrary, tempArbitrary, fc.integer({ min: 1, max: 50 }), (stage, inputC, riseTenths) => {
        expect(getSpeedPct(stage, inputC + riseTenths / 10)).toBeGreaterThanOrEqual(getSpeedPct(stage, inputC));
      }),
    );
  });

  it('never gives a lower speed with hysteresis than without', () => {
    fc.assert(
      fc.property(stageArbitrary, tempArbitrary, (stage, inputC) => {
        expect(getSpeedPct(stage, inputC)).toBeGreaterThanOrEqual(getSpeedPct({ ...stage, hysteresisC: null }, inputC));
      }),
    );
  });
});

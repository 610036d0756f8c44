import { describe, expect, it } from 'vitest';
import { applyReport } from '../devices/reportedState';
import { createDeviceSnapshot } from '../testing/createDeviceSnapshot';
import { createProgram } from '../testing/createProgram';
import { formatTimestamp, MINUTE_MS } from '../time';
import { evaluateProgram } from './evaluateProgram';
import { INITIAL_CYCLE_STATE } from './fanSpeed';

const NOW_MS = Date.parse('2027-07-05T21:00:00Z');
const ENDED_SCHEDULE = { days: [1], start: '06:00', end: '20:00' };
const SPRINKLER = { deviceId: 'a', aboveC: 28, runMin: 2, cooldownMin: 10 };
const WINTER_OPTIONS = { minimumVentilation: { speedPct: 30, runMin: 2, intervalMin: 5 }, failSafeSpeedPct: 0 };

function getTimestamp(offsetMin) {
  return formatTimestamp(NOW_MS + offsetMin * MINUTE_MS);
}

function createFan(speedPct, overrides = {}) {
  return createDeviceSnapshot({ id: 'fan', reported: applyReport(null, { speedPct }, NOW_MS), ...overrides });
}

function createValve(id, { on = false, switchedMinAgo = 100, reportedMinAgo = 0, ...overrides } = {}) {
  const reported = applyReport(null, { on }, NOW_MS - reportedMinAgo * MINUTE_MS);
  const switchedAtMs = NOW_MS - switchedMinAgo * MINUTE_MS;
  return createDeviceSnapshot({ id, type: 'sprinkler', reported: { ...reported, switchedAtMs }, ...overrides });
}

function decideCycle(settings, input) {
  const defaults = { fans: [], valves: [], cycleState: INITIAL_CYCLE_STATE, timezone: 'UTC', nowMs: NOW_MS };
  return evaluateProgram(createProgram(settings), { ...defaults, ...input });
}

function listCommands(settings, input) {
  return decideCycle(settings, input).commands.map(({ device, request }) =>
    [device.id, ...Object.values(request)].join(' '),
  );
}

function listSpeeds(settings, inputsC, intervalMs = MINUTE_MS) {
  let cycleState = INITIAL_CYCLE_STATE;
  return inputsC.map((inputC, index) => {
    const decision = decideCycle(settings, { inputC, cycleState, nowMs: NOW_MS + index * intervalMs });
    cycleState = decision.cycleState;
    return decision.evaluation.speedPct;
  });
}

describe('rules', () => {
  it('selects the highest threshold that the input meets, and 0 below all', () => {
    expect(listSpeeds({}, [20, 27, 45, 27, 20])).toEqual([0, 50, 100, 50, 0]);
  });

  it('meets a threshold with an equal input', () => {
    expect(listSpeeds({}, [24.99, 25, 29.99, 30])).toEqual([0, 50, 50, 100]);
  });

  it('uses the speed of the highest rule without an input', () => {
    expect(decideCycle({}, { inputC: null }).evaluation).toEqual({ inputC: null, speedPct: 100, reason: 'failSafe' });
  });

  it('prefers failSafeSpeedPct without an input', () => {
    expect(listSpeeds({ failSafeSpeedPct: 40 }, [null])).toEqual([40]);
  });
});

describe('hysteresis', () => {
  it('enters a stage at its threshold and leaves it below the threshold minus hysteresisC', () => {
    expect(listSpeeds({ hysteresisC: 1 }, [24.5, 25, 24, 23.9, 24.5])).toEqual([0, 50, 50, 0, 0]);
  });

  it('holds a lower stage after a fall through several', () => {
    expect(listSpeeds({ hysteresisC: 1 }, [31, 24.5])).toEqual([100, 50]);
  });

  it('holds at a release temperature whose subtraction is inexact', () => {
    const rules = [{ thresholdC: 25.1, speedPct: 50 }];

    expect(listSpeeds({ rules, hysteresisC: 0.2 }, [25.1, 24.9])).toEqual([50, 50]);
  });
});

describe('fan commands', () => {
  const userCommand = { source: 'user', action: 'off', value: null };
  const programCommand = { source: 'program', action: 'setSpeed', value: 50 };

  it.each([
    ['a stopped fan', createFan(0)],
    ['a fan at another speed', createFan(45)],
    ['a fan in an unknown state', createFan(null)],
    ['a stopped relay fan', createFan(0, { speedControl: false })],
    ['a fan whose override has just ended', createFan(0, { overrideUntil: getTimestamp(0) })],
    ['a fan with another speed pending', createFan(50, { pendingCommand: { ...programCommand, value: 100 } })],
  ])('commands %s', (_description, fan) => {
    expect(listCommands({}, { inputC: 27, fans: [fan] })).toEqual(['fan setSpeed 50']);
  });

  it.each([
    ['a fan at the required speed', createFan(50)],
    ['a running relay fan', createFan(100, { speedControl: false })],
    ['a fan with the required speed pending', createFan(0, { pendingCommand: programCommand })],
    ['a fan with a manual command pending', createFan(0, { pendingCommand: userCommand })],
    ['an overridden fan', createFan(0, { overrideUntil: getTimestamp(1) })],
    ['a locked fan', createFan(0, { maintenanceLock: { note: 'Belt' } })],
    ['a fan that has never reported', createFan(0, { reported: null })],
  ])('skips %s', (_description, fan) => {
    expect(listCommands({}, { inputC: 27, fans: [fan] })).toEqual([]);
  });
});

describe('outside the schedule window', () => {
  const fans = [
    createFan(50, { id: 'own', startedBy: 'program' }),
    createFan(50, { id: 'manual', startedBy: 'user' }),
    createFan(0, { id: 'stopped' }),
  ];

  it('stops only the fans that the program started', () => {
    expect(listCommands({ schedule: ENDED_SCHEDULE }, { inputC: 34.9, fans })).toEqual(['own off']);
  });

  it.each([35, null])('keeps controlling its fans instead of stopping them at the input %s', (inputC) => {
    expect(listCommands({ schedule: ENDED_SCHEDULE }, { inputC, fans })).toEqual(['own setSpeed 100']);
  });

  it('defers the stop at 35 °C although every threshold is higher', () => {
    const rules = [{ thresholdC: 40, speedPct: 50 }];

    expect(listCommands({ schedule: ENDED_SCHEDULE, rules }, { inputC: 36, fans })).toEqual([]);
  });

  it('reports no deferred stop once its fans have stopped', () => {
    const { evaluation } = decideCycle({ schedule: ENDED_SCHEDULE }, { inputC: 36, fans: [createFan(0)] });

    expect(evaluation).toEqual({ inputC: 36, speedPct: 0, reason: 'outsideSchedule' });
  });

  it('applies outsideScheduleRules to every fan', () => {
    const settings = { schedule: ENDED_SCHEDULE, outsideScheduleRules: [{ thresholdC: 20, speedPct: 30 }] };

    expect(listCommands(settings, { inputC: 27, fans })).toEqual([
      'own setSpeed 30',
      'manual setSpeed 30',
      'stopped setSpeed 30',
    ]);
  });

  it('continues minimum ventilation on the fans that no person started', () => {
    const settings = { schedule: ENDED_SCHEDULE, ...WINTER_OPTIONS };

    expect(listCommands(settings, { inputC: 27, fans })).toEqual(['own setSpeed 30', 'stopped setSpeed 30']);
  });
});

describe('minimum ventilation', () => {
  it('runs for runMin at the start of every intervalMin', () => {
    expect(listSpeeds(WINTER_OPTIONS, new Array(8).fill(5))).toEqual([30, 30, 0, 0, 0, 30, 30, 0]);
  });

  it.each([59_990, 60_010])('keeps its phases with cycles %d ms apart', (intervalMs) => {
    expect(listSpeeds(WINTER_OPTIONS, new Array(8).fill(5), intervalMs)).toEqual([30, 30, 0, 0, 0, 30, 30, 0]);
  });

  it('is overridden by a matching rule', () => {
    expect(listSpeeds(WINTER_OPTIONS, [5, 27, 27, 27])).toEqual([30, 50, 50, 50]);
  });

  it('continues without an input when failSafeSpeedPct is 0', () => {
    expect(listSpeeds(WINTER_OPTIONS, new Array(6).fill(null))).toEqual([30, 30, 0, 0, 0, 30]);
  });
});

describe('valve commands', () => {
  const ownRun = { on: true, startedBy: 'program', valveCloseAt: getTimestamp(1) };
  const timedOutRun = {
    valveCloseAt: getTimestamp(1),
    timedOutCommand: { source: 'program', dispatchAt: getTimestamp(-1) },
  };

  function listValveCommands(valves, inputC = 29) {
    return listCommands({ sprinkler: SPRINKLER }, { inputC, valves });
  }

  it('opens above aboveC for runMin', () => {
    expect(listValveCommands([createValve('a')], 28.1)).toEqual(['a sprinklerRun 2']);
  });

  it.each([28, null])('stays closed at the input %s', (inputC) => {
    expect(listValveCommands([createValve('a')], inputC)).toEqual([]);
  });

  it.each([
    [9.99, []],
    [10, ['a sprinklerRun 2']],
  ])('counts the cooldown from a closing %d min ago', (switchedMinAgo, expected) => {
    expect(listValveCommands([createValve('a', { switchedMinAgo, valveCloseAt: getTimestamp(-30) })])).toEqual(
      expected,
    );
  });

  it('counts the cooldown from the deadline of a run whose reports were lost', () => {
    expect(listValveCommands([createValve('a', { valveCloseAt: getTimestamp(-9) })])).toEqual([]);
  });

  it('repeats a timed-out run once the valve has reported that it is closed', () => {
    expect(listValveCommands([createValve('a', timedOutRun)])).toEqual(['a sprinklerRun 2']);
  });

  it('lets a run finish when the input falls', () => {
    expect(listValveCommands([createValve('a', ownRun)], 20)).toEqual([]);
  });

  it('ends its run when the input is lost', () => {
    expect(listValveCommands([createValve('a', ownRun)], null)).toEqual(['a off']);
  });

  it('ends its run, but not that of a person, outside the window', () => {
    const valves = [createValve('a', ownRun), createValve('b', { ...ownRun, startedBy: 'user' })];

    expect(listCommands({ sprinkler: SPRINKLER, schedule: ENDED_SCHEDULE }, { inputC: 36, valves })).toEqual(['a off']);
  });

  it('opens only the first of several valves', () => {
    expect(listValveCommands([createValve('a'), createValve('b')])).toEqual(['a sprinklerRun 2']);
  });

  it.each([
    ['is open', ownRun],
    ['was opened by a person', { ...ownRun, startedBy: 'user', overrideUntil: getTimestamp(29) }],
    ['is stuck open', { ...ownRun, valveCloseAt: getTimestamp(-5) }],
    ['has been silent since its run timed out', { ...timedOutRun, reportedMinAgo: 2 }],
  ])('waits while another valve %s', (_description, state) => {
    expect(listValveCommands([createValve('a', state), createValve('b')])).toEqual([]);
  });

  it.each([
    ['ran more recently', { valveCloseAt: getTimestamp(-20) }],
    ['failed its run', { valveCloseAt: getTimestamp(1) }],
    ['is locked', { maintenanceLock: { note: 'Nozzle' } }],
    ['went offline in a run that has ended', { ...ownRun, valveCloseAt: getTimestamp(-4), reportedMinAgo: 5 }],
  ])('skips a valve that %s', (_description, state) => {
    expect(listValveCommands([createValve('a', state), createValve('b')])).toEqual(['b sprinklerRun 2']);
  });
});

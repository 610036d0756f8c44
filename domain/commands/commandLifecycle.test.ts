import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyReport } from '../devices/reportedState';
import { createDeviceSnapshot } from '../testing/createDeviceSnapshot';
import { expireCommand, resolveCommand } from './commandLifecycle';
import { createCommandMessage } from './commandMessage';
import { issueCommand } from './issueCommand';

const ON = { action: 'on' };
const OFF = { action: 'off' };
const SET_60 = { action: 'setSpeed', value: 60 };
const RUN_45 = { action: 'sprinklerRun', value: 45 };
const VALVE = { type: 'sprinkler' };

function createDevice(report, overrides = {}) {
  return createDeviceSnapshot({ reported: applyReport(null, report, 0), ...overrides });
}

function sendCommand(device, request, { source = 'user', nowMs = 0, dispatchAtMs = nowMs } = {}) {
  const input = { request, source, issuer: { id: 'user-1', name: 'Operator' } };
  return issueCommand(device, input, { id: 'command-1', nowMs, dispatchAtMs, isControllerConnected: true });
}

function receiveReport(device, report, receivedAtMs = 0) {
  const current = applyReport(device.reported, report, receivedAtMs);
  return resolveCommand({ ...device, reported: current }, { report, receivedAtMs, previous: device.reported, current });
}

describe('issuing', () => {
  it('restores the last non-zero speed with on', () => {
    expect(sendCommand(createDevice({ on: false, speedPct: 35 }), ON).command.value).toBe(35);
  });

  it('uses 100 % with on when no speed is known', () => {
    expect(sendCommand(createDevice({ speedPct: 0 }), ON).command.value).toBe(100);
  });

  it('fails for a device that has never reported', () => {
    expect(sendCommand(createDeviceSnapshot(), ON).command.failureReason).toBe('deviceOffline');
  });

  it('fails for a device that has been silent for 5 min', () => {
    const fan = createDevice({ on: false });

    expect(sendCommand(fan, ON, { nowMs: 299_999 }).command.status).toBe('pending');
    expect(sendCommand(fan, ON, { nowMs: 300_000 }).command.failureReason).toBe('deviceOffline');
  });

  it.each([
    [1, 59_999],
    [0, 60_000],
  ])('counts %d program failures without a connection %d ms after the last report', (expected, nowMs) => {
    const input = { request: ON, source: 'program', issuer: null };
    const options = { id: 'command-1', nowMs, dispatchAtMs: nowMs, isControllerConnected: false };

    expect(issueCommand(createDevice({ on: false }), input, options).device.programFailureCount).toBe(expected);
  });

  it('refuses an action of another device type', () => {
    expect(() => sendCommand(createDevice({ on: false }), RUN_45)).toThrow('sprinklerRun does not apply to a fan');
  });

  it.each([
    ['speed 0 as off', {}, { action: 'setSpeed', value: 0 }, OFF],
    ['any speed of a relay fan as on', { speedControl: false }, SET_60, { action: 'on', value: 100 }],
  ])('sends %s', (_title, overrides, request, expected) => {
    const { device, command } = sendCommand(createDevice({ on: true }, overrides), request);

    expect(createCommandMessage(device, command)).toEqual({ id: 'command-1', source: 'user', ...expected });
  });

  it('never leaves a start pending on a locked device', () => {
    const maintenanceLock = { note: 'Belt', lockedBy: 'user-1', lockedByName: 'Operator', stopConfirmed: true };
    const steps = fc.array(fc.tuple(fc.constantFrom(ON, OFF, SET_60), fc.constantFrom('group', 'program')));

    fc.assert(
      fc.property(steps, (requests) => {
        let device = createDevice({ on: false }, { maintenanceLock });
        for (const [request, source] of requests) {
          device = sendCommand(device, request, { source }).device;
          expect([undefined, 'off']).toContain(device.pendingCommand?.action);
        }
      }),
    );
  });
});

describe('acknowledgement', () => {
  it('acks the setpoint while the fan still accelerates', () => {
    const { device } = sendCommand(createDevice({ on: false }), SET_60);

    expect(receiveReport(device, { on: true, speedPct: 60, rpm: 5 }).command.status).toBe('acked');
  });

  it.each([
    ['another speed', { speedPct: 55, commandId: 'command-1' }],
    ['neither on nor speedPct', { rpm: 900, commandId: 'command-1' }],
    ['the error of another command', { error: 'busy', commandId: 'command-0' }],
  ])('stays pending after a report with %s', (_title, report) => {
    const { device } = sendCommand(createDevice({ speedPct: 60 }), SET_60);

    expect(receiveReport(device, report)).toBeNull();
  });

  it('ignores a report that arrives before the dispatch', () => {
    const { device } = sendCommand(createDevice({ on: false }), ON, { dispatchAtMs: 500 });

    expect(receiveReport(device, { on: true }, 499)).toBeNull();
  });

  it('acks a run on a closed valve when it opens', () => {
    const { device } = sendCommand(createDevice({ on: false }, VALVE), RUN_45);

    expect(receiveReport(device, { on: true }).command.status).toBe('acked');
  });

  it('acks a run on an open valve only with the echoed commandId', () => {
    const { device } = sendCommand(createDevice({ on: true }, VALVE), RUN_45);

    expect(receiveReport(device, { on: true })).toBeNull();
    expect(receiveReport(device, { on: true, commandId: 'command-1' }).command.status).toBe('acked');
  });

  it('counts a timed-out program command and resets the count at the next acknowledgement', () => {
    const issued = sendCommand(createDevice({ on: false }), ON, { source: 'program' });
    const { device } = expireCommand(issued.device, 10_000);

    expect(device.programFailureCount).toBe(1);
    expect(receiveReport(sendCommand(device, ON).device, { on: true }).device.programFailureCount).toBe(0);
  });
});

describe('manual override', () => {
  it.each([
    ['user', '1970-01-01T00:30:00.000Z'],
    ['group', '1970-01-01T00:30:00.000Z'],
    ['program', null],
  ])('sets overrideUntil after an acked %s command to %s', (source, expected) => {
    const { device } = sendCommand(createDevice({ on: false }), ON, { source });

    expect(receiveReport(device, { on: true }).device.overrideUntil).toBe(expected);
  });

  it('lasts until a longer valve run ends', () => {
    const { device } = sendCommand(createDevice({ on: false }, VALVE), RUN_45);

    expect(receiveReport(device, { on: true }).device.overrideUntil).toBe('1970-01-01T00:45:00.000Z');
  });

  it('lasts 30 min when a person ends a longer valve run', () => {
    const opened = receiveReport(sendCommand(createDevice({ on: false }, VALVE), RUN_45).device, { on: true });

    const closed = receiveReport(sendCommand(opened.device, OFF).device, { on: false });

    expect(closed.device.overrideUntil).toBe('1970-01-01T00:30:00.000Z');
  });

  it('starts only once the device applies a timed-out command', () => {
    const { device } = expireCommand(sendCommand(createDevice({ on: false }), ON).device, 10_000);

    expect(device.overrideUntil).toBeNull();
    expect(receiveReport(device, { on: true }, 60_000).device.overrideUntil).toBe('1970-01-01T00:31:00.000Z');
  });

  it('does not take a power cut long after a timed-out stop for its application', () => {
    const { device } = expireCommand(sendCommand(createDevice({ on: true }), OFF).device, 10_000);

    expect(receiveReport(device, { on: false }, 300_001)).toBeNull();
  });
});

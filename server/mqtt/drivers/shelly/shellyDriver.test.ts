import { beforeEach, describe, expect, it } from 'vitest';
import { createTestDriver } from '../testing/testDriver';

const MODULE_ID = 'shellyplus1-a8032abe54dc';
const RELAY = 'shellyplus1-a8032abe54dc-switch-0';
const DIMMER = 'shellyplus1-a8032abe54dc-light-0';

let driver, clock, takeMessages, decodeJson, sendCommand;

beforeEach(() => {
  ({ driver, clock, takeMessages, decodeJson, sendCommand } = createTestDriver('shelly'));
});

function takeRequests() {
  return takeMessages().map(({ payload }) => JSON.parse(payload));
}

function sendReply({ id }, fields = { result: null }) {
  return decodeJson('fanstead/rpc', { id, src: MODULE_ID, dst: 'fanstead', ...fields });
}

function sendNotification(params, method = 'NotifyStatus') {
  return decodeJson('barn/events/rpc', { src: MODULE_ID, method, params: { ts: 1, ...params } });
}

/** Answers the first poll, and returns its reports. */
function connectModule(status) {
  driver.handleSubscription('barn/rpc');
  return sendReply(takeRequests()[0], { result: status });
}

describe('status', () => {
  it('polls on the RPC topic of any prefix, at once and every 20 s', async () => {
    driver.handleSubscription('farm/north/command');
    driver.handleSubscription('farm/north/rpc');
    await clock.advance(20_000);

    const poll = { topic: 'farm/north/rpc', payload: '{"id":1,"src":"fanstead","method":"Shelly.GetStatus"}' };
    expect(takeMessages()).toEqual([poll, poll]);
  });

  it('reports a relay with its power but without a type or its chip temperature', () => {
    const reports = connectModule({ 'switch:0': { output: true, apower: 740.5, temperature: { tC: 52.1 } }, sys: {} });

    expect(reports).toEqual({ [RELAY]: { speedControl: false, on: true, powerW: 740.5, fault: null } });
  });

  it('reports speed 0 for a dimmer that keeps its brightness while off', () => {
    const reports = connectModule({ 'light:0': { output: false, brightness: 70 } });

    expect(reports).toEqual({ [DIMMER]: { type: 'fan', speedControl: true, on: false, speedPct: 0, fault: null } });
  });

  it('reports several probes, a failed one as unknown', () => {
    const reports = connectModule({
      'humidity:100': { rh: 61.5 },
      'temperature:100': { tC: 24.5, tF: 76.1 },
      'temperature:101': { tC: null, tF: null, errors: ['read'] },
    });

    expect(reports).toEqual({
      'shellyplus1-a8032abe54dc-temperature-100': { type: 'sensor', tempC: 24.5, humidityPct: 61.5 },
      'shellyplus1-a8032abe54dc-temperature-101': { type: 'sensor', tempC: null },
    });
  });

  it.each([
    ['pm1', { apower: 740 }],
    ['em1', { act_power: 740 }],
    ['em', { total_act_power: 740 }],
  ])('reports the meter %s but not the temperature of its electronics', (type, status) => {
    expect(connectModule({ [`${type}:0`]: status, 'temperature:0': { tC: 44.8 } })).toEqual({
      [`${MODULE_ID}-${type}-0`]: { type: 'fan', speedControl: false, powerW: 740, fault: null },
    });
  });

  it('reads the full status that a module sends when it connects', () => {
    const reports = sendNotification({ 'temperature:0': { tC: 20 }, 'humidity:0': { rh: 57 } }, 'NotifyFullStatus');

    expect(Object.values(reports)).toEqual([{ type: 'sensor', tempC: 20, humidityPct: 57 }]);
  });

  it('reports the errors of a relay as its fault', () => {
    const reports = connectModule({ 'switch:0': { output: false, errors: ['overtemp', 'overpower'] } });

    expect(reports[RELAY].fault).toBe('overtemp, overpower');
  });

  it('rejects the error reply to a poll', () => {
    expect(() => sendReply({ id: 1 }, { error: { code: -108, message: 'Out of memory' } })).toThrow(
      'Shelly.GetStatus failed: Out of memory',
    );
  });
});

describe('notifications', () => {
  beforeEach(() => {
    connectModule({ 'light:0': { output: false, brightness: 70 } });
  });

  it('keeps a dimmer off when only its brightness changes', () => {
    expect(sendNotification({ 'light:0': { brightness: 90 } })[DIMMER]).toMatchObject({ on: false, speedPct: 0 });
  });

  it('reports the kept brightness when only the output changes', () => {
    expect(sendNotification({ 'light:0': { output: true } })[DIMMER]).toMatchObject({ on: true, speedPct: 70 });
  });

  it('ignores an event', () => {
    expect(sendNotification({ events: [{ component: 'input:0', event: 'btn_down' }] }, 'NotifyEvent')).toEqual({});
  });
});

describe('commands', () => {
  beforeEach(() => {
    connectModule({ 'switch:0': { output: true }, 'light:0': { output: false, brightness: 70 } });
  });

  it.each([
    [RELAY, { action: 'on', value: 100 }, 'Switch.Set', { id: 0, on: true }],
    [RELAY, { action: 'off' }, 'Switch.Set', { id: 0, on: false }],
    [DIMMER, { action: 'setSpeed', value: 60 }, 'Light.Set', { id: 0, on: true, brightness: 60 }],
    [DIMMER, { action: 'off' }, 'Light.Set', { id: 0, on: false }],
  ])('translates a command to %s: %j', (hardwareId, command, method, params) => {
    sendCommand(hardwareId, command);

    expect(takeRequests()).toEqual([{ id: 2, src: 'fanstead', method, params }]);
  });

  it('opens a valve with a timer after it has stored the power-on state', () => {
    sendCommand(RELAY, { action: 'sprinklerRun', value: 5 });
    const firstRequests = takeRequests();
    sendReply(firstRequests[0]);

    expect(firstRequests).toMatchObject([{ method: 'Switch.SetConfig', params: { config: { initial_state: 'off' } } }]);
    expect(takeRequests()).toMatchObject([{ method: 'Switch.Set', params: { id: 0, on: true, toggle_after: 300 } }]);
  });

  it('stores the power-on state once per connection', () => {
    sendCommand(RELAY, { action: 'sprinklerRun', value: 5 });
    sendReply(takeRequests()[0]);
    takeRequests();

    sendCommand(RELAY, { action: 'sprinklerRun', value: 10 });

    expect(takeRequests()).toMatchObject([{ method: 'Switch.Set', params: { toggle_after: 600 } }]);
  });

  it('fails the command and keeps the valve closed when the module refuses the power-on state', () => {
    sendCommand(RELAY, { action: 'sprinklerRun', value: 5 });

    const reports = sendReply(takeRequests()[0], { error: { code: -103, message: 'Invalid argument' } });

    expect(reports).toEqual({ [RELAY]: { commandId: 'command-1', error: 'Invalid argument' } });
    expect(takeRequests()).toEqual([]);
  });

  it('does not open a valve after a newer off', () => {
    sendCommand(RELAY, { action: 'sprinklerRun', value: 5 });
    sendCommand(RELAY, { action: 'off' });

    sendReply(takeRequests()[0]);

    expect(takeRequests()).toEqual([]);
  });

  it('does not open a valve after the command has timed out', async () => {
    sendCommand(RELAY, { action: 'sprinklerRun', value: 5 });
    await clock.advance(10_000);

    sendReply(takeRequests()[0]);

    expect(takeRequests()).toEqual([]);
  });

  it('echoes the command id with the state that it reads after the reply', () => {
    sendCommand(RELAY, { action: 'off' });
    const replyReports = sendReply(takeRequests()[0], { result: { was_on: true } });
    const statusReports = sendReply(takeRequests()[0], { result: { 'switch:0': { output: false } } });

    expect(replyReports).toEqual({});
    expect(statusReports[RELAY]).toMatchObject({ on: false, commandId: 'command-1' });
  });
});

import { beforeEach, describe, expect, it } from 'vitest';
import { createTestDriver } from '../testing/testDriver';

const POWER_1 = 'tasmota-A4CF12B3C4D5-power1';
const POWER_2 = 'tasmota-A4CF12B3C4D5-power2';

let driver, clock, takeMessages, decodeJson, sendCommand;

beforeEach(() => {
  ({ driver, clock, takeMessages, decodeJson, sendCommand } = createTestDriver('tasmota'));
});

/** Answers the first poll, and returns the reports of the outputs. */
function connectModule(state = {}) {
  driver.handleSubscription('cmnd/barn/#');
  takeMessages();
  decodeJson('stat/barn/STATUS5', { StatusNET: { Mac: 'A4:CF:12:B3:C4:D5' } });
  return decodeJson('stat/barn/STATUS11', { StatusSTS: { UptimeSec: 9, ...state } });
}

function takeCommands() {
  return takeMessages().map(({ topic, payload }) => `${topic.replace('cmnd/barn/', '')} ${payload}`);
}

function decodeSensors(sensors) {
  return decodeJson('tele/barn/SENSOR', { Time: '2027-07-05T10:00:00', ...sensors });
}

describe('polling', () => {
  it("uses the module's own command topic, in any FullTopic order", () => {
    driver.handleSubscription('farm/barn/cmnd/#');
    driver.handleSubscription('farm/tasmotas/cmnd/#');

    expect(takeCommands()).toEqual(['farm/barn/cmnd/Status 5', 'farm/barn/cmnd/Status 11', 'farm/barn/cmnd/Status 10']);
  });

  it('polls every 20 s', async () => {
    connectModule();

    await clock.advance(19_999);
    expect(takeCommands()).toEqual([]);
    await clock.advance(1);
    expect(takeCommands()).toEqual(['Status 11', 'Status 10']);
  });

  it('polls 3 s after a command', async () => {
    connectModule({ POWER: 'ON' });
    sendCommand(POWER_1, { action: 'off' });

    await clock.advance(3000);

    expect(takeCommands()).toEqual(['Power1 0', 'Status 11', 'Status 10']);
  });

  it('stops when the connection closes', async () => {
    connectModule();

    driver.close();
    await clock.advance(60_000);

    expect(takeCommands()).toEqual([]);
  });

  it('reports nothing before it knows the MAC address', () => {
    expect(decodeJson('tele/barn/STATE', { POWER: 'ON' })).toEqual({});
  });
});

describe('outputs', () => {
  it('reports a relay without a type, and the dimmer after it as a fan', () => {
    expect(connectModule({ POWER1: 'OFF', POWER2: 'ON', Dimmer: 70 })).toEqual({
      [POWER_1]: { speedControl: false, on: false },
      [POWER_2]: { type: 'fan', speedControl: true, on: true, speedPct: 70 },
    });
  });

  it('reports speed 0 for a dimmer that keeps its level while off', () => {
    expect(connectModule({ POWER: 'OFF', Dimmer: 70 })[POWER_1]).toMatchObject({ on: false, speedPct: 0 });
  });

  it('reports each independent PWM channel as a fan', () => {
    const reports = connectModule({ POWER1: 'ON', Channel1: 30, POWER2: 'ON', Channel2: 80 });

    expect(reports).toMatchObject({ [POWER_1]: { speedPct: 30 }, [POWER_2]: { speedPct: 80 } });
  });

  it.each(['RESULT', 'POWER'])('reports a button press on topic %s without calling the dimmer a relay', (suffix) => {
    connectModule({ POWER: 'OFF', Dimmer: 70 });

    expect(decodeJson(`stat/barn/${suffix}`, { POWER: 'ON' })).toEqual({ [POWER_1]: { on: true } });
  });
});

describe('sensors', () => {
  beforeEach(() => {
    connectModule();
  });

  it('converts Fahrenheit', () => {
    expect(decodeSensors({ AM2301: { Temperature: 95, Humidity: 61.5 }, TempUnit: 'F' })).toEqual({
      'tasmota-A4CF12B3C4D5-AM2301': { type: 'sensor', tempC: 35, humidityPct: 61.5 },
    });
  });

  it('reports a null probe as unknown, not as 0 °F', () => {
    expect(decodeSensors({ AM2301: { Temperature: null, Humidity: null }, TempUnit: 'F' })).toEqual({
      'tasmota-A4CF12B3C4D5-AM2301': { type: 'sensor', tempC: null, humidityPct: null },
    });
  });

  it.each(['ESP32', 'ANALOG', 'Global'])('does not report the temperature of %s', (key) => {
    expect(decodeSensors({ [key]: { Temperature: 52.2 }, TempUnit: 'C' })).toEqual({});
  });

  it('reports several probes of one module separately', () => {
    const reports = decodeSensors({
      'DS18B20-1': { Id: '0316A2794B11', Temperature: 21.5 },
      'DS18B20-2': { Id: '0316A2794B22', Temperature: -3.2 },
      'SHT3X-0x44': { Temperature: 24, Humidity: 70 },
    });

    expect(reports).toEqual({
      'tasmota-A4CF12B3C4D5-DS18B20-0316A2794B11': { type: 'sensor', tempC: 21.5 },
      'tasmota-A4CF12B3C4D5-DS18B20-0316A2794B22': { type: 'sensor', tempC: -3.2 },
      'tasmota-A4CF12B3C4D5-SHT3X-0x44': { type: 'sensor', tempC: 24, humidityPct: 70 },
    });
  });

  it('keeps the id of a probe when the module renumbers it after the loss of another', () => {
    const reports = decodeSensors({ DS18B20: { Id: '0316A2794B22', Temperature: -3.2 } });

    expect(Object.keys(reports)).toEqual(['tasmota-A4CF12B3C4D5-DS18B20-0316A2794B22']);
  });
});

describe('power meters', () => {
  it.each([
    ['the only relay', { POWER: 'ON' }, 740, { [POWER_1]: { powerW: 740 } }],
    ['the only relay, as the sum of three phases', { POWER: 'ON' }, [500, 510, 490], { [POWER_1]: { powerW: 1500 } }],
    ['each relay', { POWER1: 'ON', POWER2: 'OFF' }, [740, 0], { [POWER_1]: { powerW: 740 }, [POWER_2]: { powerW: 0 } }],
  ])('assigns the power to %s', (_title, state, power, expected) => {
    connectModule(state);

    expect(decodeSensors({ ENERGY: { Power: power } })).toEqual(expected);
  });

  it.each([{}, { POWER1: 'ON', POWER2: 'ON' }])(
    'reports the one meter of the outputs %j as its own device',
    (state) => {
      connectModule(state);

      expect(decodeSensors({ ENERGY: { Power: 740 } })).toEqual({
        'tasmota-A4CF12B3C4D5-meter': { type: 'fan', speedControl: false, powerW: 740 },
      });
    },
  );
});

describe('fan commands', () => {
  it.each([
    [{ POWER: 'OFF' }, ['PulseTime1 0', 'Power1 1']],
    [{ POWER: 'OFF', Dimmer: 10 }, ['PulseTime1 0', 'LedTable 0', 'Dimmer 60', 'Power1 1']],
    [{ POWER1: 'OFF', Channel1: 10 }, ['PulseTime1 0', 'LedTable 0', 'Channel1 60', 'Power1 1']],
  ])('starts the output %j', (state, expected) => {
    connectModule(state);

    sendCommand(POWER_1, { action: 'setSpeed', value: 60 });

    expect(takeCommands()).toEqual(expected);
  });

  it('ignores a command for another module of the same controller', () => {
    connectModule({ POWER: 'OFF' });

    sendCommand('tasmota-000000000002-power1', { action: 'on', value: 100 });

    expect(takeCommands()).toEqual([]);
  });
});

describe('valve commands', () => {
  beforeEach(() => {
    connectModule({ POWER: 'ON' });
    sendCommand(POWER_1, { action: 'sprinklerRun', value: 5 });
  });

  function confirmPulseTime(value) {
    takeCommands();
    decodeJson('stat/barn/RESULT', { PulseTime1: { Set: value, Remaining: value } });
  }

  it('first sets the power-on state and the timer', () => {
    expect(takeCommands()).toEqual(['PowerOnState 0', 'PulseTime1 400']);
  });

  it('opens when the module confirms the timer', () => {
    confirmPulseTime(400);

    expect(takeCommands()).toEqual(['Power1 1']);
  });

  it('does not open when the module has another timer value', () => {
    confirmPulseTime(0);

    expect(takeCommands()).toEqual([]);
  });

  it('does not open after a newer off', () => {
    sendCommand(POWER_1, { action: 'off' });
    confirmPulseTime(400);

    expect(takeCommands()).toEqual([]);
  });

  it('does not open after the command has timed out', async () => {
    await clock.advance(10_000);
    confirmPulseTime(400);

    expect(takeCommands()).toEqual([]);
  });

  it('echoes the command id only in the reply that follows the new timer', () => {
    const earlierReports = decodeJson('stat/barn/RESULT', { POWER: 'ON' });
    confirmPulseTime(400);
    const laterReports = decodeJson('stat/barn/RESULT', { POWER: 'ON' });

    expect(earlierReports[POWER_1]).toEqual({ on: true });
    expect(laterReports[POWER_1]).toEqual({ on: true, commandId: 'command-1' });
  });
});

it.each([
  ['tele/barn/SENSOR', 'not JSON', 'is not valid JSON'],
  ['tele/barn/STATE', '{"POWER":"EIN"}', 'POWER: must be ON or OFF; reset StateText1 and StateText2'],
  ['stat/barn/RESULT', '{"Command":"Unknown"}', 'the module refused a command'],
])('rejects %s %s', (topic, payload, reason) => {
  connectModule();

  expect(() => driver.decodeMessage(topic, payload)).toThrow(reason);
});

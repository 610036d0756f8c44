import { describe, expect, it } from 'vitest';
import { createClimateSensor, createRelayBoard } from '../testing/emulatedUnits';
import { createUnit } from '../testing/modbusEmulator';
import { createTestClock } from '../testing/testClock';
import { startTestGateway } from '../testing/testGateway';

describe('sensor', () => {
  it('reads 0xFF33 as -20.5 °C', async () => {
    const unit = createClimateSensor();
    unit.input[1] = 0xff33;

    const { broker } = await startTestGateway({
      units: { 7: unit },
      devices: [{ hardwareId: 'sensor', profile: 'xy-md02', unitId: 7 }],
    });

    expect(broker.listReports('sensor')).toEqual([{ type: 'sensor', tempC: -20.5, humidityPct: 54.6 }]);
  });

  it.each([
    [{ scale: 0.01 }, [0xfe0c], -5],
    [{ format: 'float32' }, [0x41c9, 0x999a], 25.2],
    [{ format: 'float32', wordOrder: 'lowFirst' }, [0x999a, 0x41c9], 25.2],
    [{ format: 'int32', scale: 0.001 }, [0xffff, 0xcf2c], -12.5],
  ])('reads the custom temperature register %j', async (register, [firstWord, secondWord], tempC) => {
    const { broker } = await startTestGateway({
      units: { 1: createUnit({ holding: { 40: firstWord, 41: secondWord } }) },
      devices: [{ hardwareId: 'sensor', profile: 'custom', unitId: 1 }],
      profiles: { custom: { kind: 'sensor', tempC: { address: 40, ...register } } },
    });

    expect(broker.listReports('sensor')).toEqual([{ type: 'sensor', tempC, humidityPct: null }]);
  });
});

describe('relay fan', () => {
  it('switches its channel on for any speed above 0', async () => {
    const board = createRelayBoard(createTestClock());
    const { broker } = await startTestGateway({
      units: { 1: board },
      devices: [{ hardwareId: 'fan', profile: 'waveshare-relay', unitId: 1, channel: 3, type: 'fan' }],
    });

    const answer = await broker.sendCommand('fan', { action: 'setSpeed', value: 35 });

    expect(board.writes).toEqual([[2, 0xff00]]);
    expect(answer).toEqual({ commandId: 'command-1', on: true, speedControl: false });
  });
});

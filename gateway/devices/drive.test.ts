import { describe, expect, it } from 'vitest';
import { createAbbDrive, createDanfossDrive, createDeltaDrive, createEcFan } from '../testing/emulatedUnits';
import { startTestGateway } from '../testing/testGateway';

async function startFan(profile, unit, entry = {}) {
  return startTestGateway({ units: { 1: unit }, devices: [{ hardwareId: 'fan', profile, unitId: 1, ...entry }] });
}

// prettier-ignore
describe.each([
  ['ebm-papst', createEcFan, [[0xd001, 38_400]], [[0xd001, 0]]],
  ['delta-ms300', createDeltaDrive, [[0x2001, 3000], [0x2000, 0x0012]], [[0x2000, 0x0001], [0x2001, 0]]],
  ['abb-acs355', createAbbDrive, [[1, 12_000], [0, 0x0476], [0, 0x047f]], [[0, 0x0476], [1, 0]]],
  ['abb-acs580', createAbbDrive, [[1, 12_000], [0, 0x0476], [0, 0x047f]], [[0, 0x0476], [1, 0]]],
  ['danfoss-fc51', createDanfossDrive, [[50_009, 9830], [49_999, 0x047c]], [[49_999, 0x043c], [50_009, 0]]],
])('%s', (profile, createDriveUnit, startWrites, stopWrites) => {
  it('starts at 60 % and confirms the setpoint', async () => {
    const unit = createDriveUnit();
    const { broker } = await startFan(profile, unit);

    const answer = await broker.sendCommand('fan', { action: 'setSpeed', value: 60 });

    expect(unit.writes).toEqual(startWrites);
    expect(answer).toEqual({ commandId: 'command-1', on: true, speedPct: 60, fault: null });
  });

  it('confirms a stop without waiting for the ramp down', async () => {
    const unit = createDriveUnit();
    const { broker } = await startFan(profile, unit);
    await broker.sendCommand('fan', { action: 'on', value: 60 });

    const answer = await broker.sendCommand('fan', { action: 'off' });

    expect(unit.writes).toEqual([...startWrites, ...stopWrites]);
    expect(answer).toEqual({ commandId: 'command-2', on: false, speedPct: 0, fault: null });
  });
});

describe('measurements', () => {
  it('reports the RPM and power of an EC fan 3 s after a command', async () => {
    const { broker, clock } = await startFan('ebm-papst', createEcFan());
    await broker.sendCommand('fan', { action: 'setSpeed', value: 60 });

    await clock.advanceTime(3000);

    expect(broker.listReports('fan').at(-1)).toMatchObject({ type: 'fan', speedControl: true, rpm: 900, powerW: 600 });
  });

  it.each([
    ['abb-acs355', { 101: 1450, 105: 22 }],
    ['abb-acs580', { 20_201: 0x3668, 20_202: 0x0002, 20_227: 220, 20_228: 0 }],
  ])('scales the RPM and power of %s', async (profile, registers) => {
    const unit = createAbbDrive();
    Object.assign(unit.holding, registers);

    const { broker } = await startFan(profile, unit);

    expect(broker.listReports('fan')).toMatchObject([{ rpm: 1450, powerW: 2200 }]);
  });

  it('reports a fan whose model has no power register', async () => {
    const unit = createEcFan();
    delete unit.input[0xd027];

    const { broker } = await startFan('ebm-papst', unit);

    expect(broker.listReports('fan')).toMatchObject([{ on: false, rpm: 0, powerW: null }]);
  });
});

describe('faults', () => {
  it('names the fault bits', async () => {
    const unit = createEcFan();
    unit.input[0xd011] = 0x00b0;

    const { broker } = await startFan('ebm-papst', unit);

    expect(broker.listReports('fan')).toMatchObject([{ fault: 'Motor overheated, Motor blocked' }]);
  });

  it.each([
    [0x0315, 'Fault code 21'],
    [0x0300, null],
  ])('reports the error code but not the warning code of the Delta register value %i', async (value, fault) => {
    const unit = createDeltaDrive();
    unit.holding[0x2100] = value;

    const { broker } = await startFan('delta-ms300', unit);

    expect(broker.listReports('fan')).toMatchObject([{ fault }]);
  });

  it('fails the start of a tripped drive with its fault', async () => {
    const unit = createDanfossDrive();
    unit.holding[50_199] = 0x0608;
    const { broker } = await startFan('danfoss-fc51', unit);

    const answer = await broker.sendCommand('fan', { action: 'on', value: 100 });

    expect(answer).toMatchObject({ on: false, error: 'Drive tripped' });
  });

  it('fails a start that the drive accepts but does not execute', async () => {
    const { broker } = await startFan('danfoss-fc51', { ...createDanfossDrive(), onRegisterWrite: undefined });

    const answer = await broker.sendCommand('fan', { action: 'on', value: 100 });

    expect(answer).toMatchObject({ on: false, error: 'The device ignored the command' });
  });

  it('writes no run word to a drive in local control', async () => {
    const unit = createDanfossDrive();
    unit.holding[50_199] = 0x0407;
    const { broker } = await startFan('danfoss-fc51', unit);

    const answer = await broker.sendCommand('fan', { action: 'on', value: 100 });

    expect(answer).toEqual({ commandId: 'command-1', error: 'Drive is not in remote control' });
    expect(unit.writes).toEqual([]);
  });

  it('does not confirm the stop of a drive that runs in local control', async () => {
    const unit = createDanfossDrive();
    unit.holding[50_199] = 0x0c07;
    const { broker } = await startFan('danfoss-fc51', unit);

    const answer = await broker.sendCommand('fan', { action: 'off' });

    expect(answer).toMatchObject({ on: true, error: 'Drive is not in remote control' });
  });

  it('does not confirm the stop of an EC fan that keeps running at setpoint 0', async () => {
    const unit = createEcFan();
    unit.holding[0xd112] = 0;
    const { broker } = await startFan('ebm-papst', unit);

    const answer = await broker.sendCommand('fan', { action: 'off' });

    expect(answer).toMatchObject({ on: null, error: 'Motor stop (D112) is not enabled' });
  });
});

it('changes the speed of a running ABB drive without the prepare word, which would stop it', async () => {
  const unit = createAbbDrive();
  const { broker } = await startFan('abb-acs355', unit);
  await broker.sendCommand('fan', { action: 'setSpeed', value: 60 });
  unit.writes = [];

  await broker.sendCommand('fan', { action: 'setSpeed', value: 100 });

  expect(unit.writes.map(([, value]) => value)).toEqual([20_000, 0x047f]);
});

it('scales the setpoint with the fullScale of the device entry', async () => {
  const unit = createDeltaDrive();
  const { broker } = await startFan('delta-ms300', unit, { fullScale: 6000 });

  await broker.sendCommand('fan', { action: 'setSpeed', value: 50 });

  expect(unit.holding[0x2001]).toBe(3000);
});

import { describe, expect, it } from 'vitest';
import { createBarnModel } from './barnModel';
import { createBarnSimulation } from './barnSimulation';
import { createFanModel } from './deviceFactories';
import type { FanModel } from './deviceModel';

const SET_SPEED = { id: 'command-1', source: 'user', action: 'setSpeed', value: 60 } as const;

function createFanSimulation(failure: FanModel['failure'] = null) {
  const fan = createFanModel('fan-1', { maxRpm: 800, failure });
  const simulation = createBarnSimulation(createBarnModel({ meanTempC: 25, utcOffsetHours: 0 }, [fan], 0));
  simulation.collectReports(0);
  return simulation;
}

describe('barn simulation', () => {
  it('reports an unchanged device every 15 s', () => {
    const simulation = createFanSimulation();

    expect(simulation.collectReports(14_999)).toEqual([]);
    expect(simulation.collectReports(15_000)).toHaveLength(1);
  });

  it('echoes the command id once and then reports the rising RPM', () => {
    const simulation = createFanSimulation();

    simulation.receiveCommand('fan-1', SET_SPEED);

    const reports = [1_000, 2_000].flatMap((nowMs) => simulation.collectReports(nowMs));
    expect(reports.map(({ report }) => [report.commandId, report.rpm])).toEqual([
      ['command-1', 100],
      [undefined, 200],
    ]);
  });

  it('answers the start of a faulted fan with an error', () => {
    const simulation = createFanSimulation('faulted');

    simulation.receiveCommand('fan-1', SET_SPEED);

    expect(simulation.collectReports(1_000)).toMatchObject([
      { report: { commandId: 'command-1', error: 'Motor overheated', on: false } },
    ]);
  });

  it('keeps reporting the previous state of a fan that never acks', () => {
    const simulation = createFanSimulation('neverAcks');

    simulation.receiveCommand('fan-1', SET_SPEED);

    expect(simulation.collectReports(1_000)).toEqual([]);
    expect(simulation.collectReports(15_000)).toMatchObject([{ report: { on: false, speedPct: 0 } }]);
  });

  it('never reports an offline fan', () => {
    expect(createFanSimulation('offline').collectReports(15_000)).toEqual([]);
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FREE_STALL_BARN } from './barns/freeStallBarn';
import { DEMO_BARNS } from './demoCompanies';
import { createLiveModel, simulateHistory } from './demoModel';

const START_MS = Date.parse('2026-07-01T00:00:00Z');

function simulateDeviceHistory(deviceHardwareId: string, endTime: string) {
  return simulateHistory(FREE_STALL_BARN, START_MS, Date.parse(endTime))
    .filter(({ hardwareId }) => hardwareId === deviceHardwareId)
    .map(({ report }) => report);
}

describe('demo model', () => {
  it('keeps the fans of every active program running at any time', () => {
    fc.assert(
      fc.property(fc.constantFrom(...DEMO_BARNS), fc.integer({ min: 0, max: 4e12 }), (barn, timeMs) => {
        const fans = barn.programs.filter(({ state }) => state === 'active').flatMap(({ group }) => group.fans);

        const runningFans = createLiveModel(barn, timeMs).devices.filter(
          (device) => device.type === 'fan' && device.rpm > 0,
        );

        const expectedIds = fans.map(({ model }) => model.hardwareId);
        expect(runningFans.map(({ hardwareId }) => hardwareId)).toEqual(expect.arrayContaining(expectedIds));
      }),
    );
  });

  it('reports every 5 minutes and excludes the end time', () => {
    const reports = simulateDeviceHistory('fs-sensor-west', '2026-07-01T00:10:00Z');

    expect(reports.map(({ ts }) => ts)).toEqual(['2026-07-01T00:00:00.000Z', '2026-07-01T00:05:00.000Z']);
  });

  it('gives neither an offline nor a discovered device a history', () => {
    expect(simulateDeviceHistory('fs-fan-alley-2', '2026-07-01T01:00:00Z')).toEqual([]);
    expect(simulateDeviceHistory('fs-sensor-spare', '2026-07-01T01:00:00Z')).toEqual([]);
  });
});

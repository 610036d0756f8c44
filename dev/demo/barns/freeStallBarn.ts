import { createFanModel, createSensorModel, createValveModel } from '../../simulator/deviceFactories';
import type { DemoBarn, DemoDevice, DemoGroup } from '../demoTypes';
import { drawFreeStallPlan } from '../plans/floorPlans';
import { VALLEY_SITE } from './sites';

function createFanRow(side: 'West' | 'East', x: number): DemoDevice[] {
  return [260, 600, 1000, 1340].map((y, index) => ({
    name: `${side} fan ${index + 1}`,
    model: createFanModel(`fs-fan-${side.toLowerCase()}-${index + 1}`),
    position: [x, y],
  }));
}

const westRow: DemoGroup = { name: 'West row', fans: createFanRow('West', 200) };
const eastRow: DemoGroup = { name: 'East row', fans: createFanRow('East', 1000) };
const stallFans: DemoGroup = { name: 'All stall fans', fans: [...westRow.fans, ...eastRow.fans] };

// No program targets this group, so each failure stays as it is configured here.
const alleyFans: DemoGroup = {
  name: 'Feed alley',
  fans: [
    { name: 'Alley fan 1', model: createFanModel('fs-fan-alley-1', { speedPct: 50 }), position: [600, 200] },
    { name: 'Alley fan 2', model: createFanModel('fs-fan-alley-2', { failure: 'offline' }), position: [600, 800] },
    { name: 'Alley fan 3', model: createFanModel('fs-fan-alley-3', { failure: 'faulted' }), position: [600, 1100] },
    { name: 'Alley fan 4', model: createFanModel('fs-fan-alley-4', { failure: 'neverAcks' }), position: [600, 1400] },
  ],
};

const valves: DemoDevice[] = [
  { name: 'West soaker line', model: createValveModel('fs-valve-west'), position: [410, 800] },
  { name: 'East soaker line', model: createValveModel('fs-valve-east'), position: [790, 800] },
];

export const FREE_STALL_BARN: DemoBarn = {
  name: 'Free-stall barn',
  species: 'cattle',
  controllerUsername: 'demo-free-stall',
  site: VALLEY_SITE,
  floors: [{ label: 'Ground floor', planSvg: drawFreeStallPlan() }],
  devices: [
    ...stallFans.fans,
    ...alleyFans.fans,
    ...valves,
    { name: 'West sensor', model: createSensorModel('fs-sensor-west', 0.4), position: [410, 420] },
    { name: 'East sensor', model: createSensorModel('fs-sensor-east', -0.4), position: [790, 1220] },
  ],
  discoveredDevices: [createFanModel('fs-fan-spare'), createSensorModel('fs-sensor-spare', 0.8)],
  groups: [stallFans, westRow, eastRow, alleyFans],
  programs: [
    {
      name: 'Summer cooling',
      state: 'active',
      group: stallFans,
      rules: [
        { thresholdC: 18, speedPct: 35 },
        { thresholdC: 24, speedPct: 55 },
        { thresholdC: 26, speedPct: 70 },
        { thresholdC: 28, speedPct: 85 },
        { thresholdC: 30, speedPct: 100 },
      ],
      sprinkler: { valves, aboveC: 29, runMin: 2, cooldownMin: 8 },
    },
    {
      name: 'Heat wave',
      state: 'testing',
      group: westRow,
      rules: [
        { thresholdC: 20, speedPct: 70 },
        { thresholdC: 25, speedPct: 100 },
      ],
    },
  ],
};

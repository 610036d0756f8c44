import { createFanModel, createSensorModel, createValveModel } from '../../simulator/deviceFactories';
import type { DemoBarn, DemoGroup } from '../demoTypes';
import { drawParlourPlan } from '../plans/floorPlans';
import { VALLEY_SITE } from './sites';

const BASKET_FAN = { maxRpm: 1_400, ratedPowerW: 550 };

const holdingPenFans: DemoGroup = {
  name: 'Holding pen',
  fans: [
    { name: 'Holding pen fan 1', model: createFanModel('mp-fan-pen-1'), position: [350, 260] },
    { name: 'Holding pen fan 2', model: createFanModel('mp-fan-pen-2'), position: [850, 260] },
  ],
};

const parlourFans: DemoGroup = {
  name: 'Parlour',
  fans: [
    { name: 'Parlour fan 1', model: createFanModel('mp-fan-1', BASKET_FAN), position: [330, 900] },
    { name: 'Parlour fan 2', model: createFanModel('mp-fan-2', BASKET_FAN), position: [870, 900] },
  ],
};

export const MILKING_PARLOUR: DemoBarn = {
  name: 'Milking parlour',
  species: 'cattle',
  controllerUsername: 'demo-parlour',
  site: VALLEY_SITE,
  floors: [{ label: 'Ground floor', planSvg: drawParlourPlan() }],
  devices: [
    ...holdingPenFans.fans,
    ...parlourFans.fans,
    { name: 'Holding pen sprinkler', model: createValveModel('mp-valve-pen'), position: [600, 400] },
    { name: 'Parlour sensor', model: createSensorModel('mp-sensor-pit', -0.5), position: [600, 740] },
    { name: 'Holding pen sensor', model: createSensorModel('mp-sensor-pen', 0.5) },
  ],
  discoveredDevices: [createValveModel('mp-valve-exit')],
  groups: [holdingPenFans, parlourFans],
  programs: [
    {
      name: 'Holding pen cooling',
      state: 'active',
      group: holdingPenFans,
      rules: [
        { thresholdC: 18, speedPct: 50 },
        { thresholdC: 25, speedPct: 75 },
        { thresholdC: 29, speedPct: 100 },
      ],
    },
    {
      name: 'Milking comfort',
      state: 'inactive',
      group: parlourFans,
      rules: [
        { thresholdC: 25, speedPct: 50 },
        { thresholdC: 30, speedPct: 100 },
      ],
    },
  ],
};

import { createFanModel, createSensorModel } from '../../simulator/deviceFactories';
import type { FanModel } from '../../simulator/deviceModel';
import type { DemoBarn, DemoGroup } from '../demoTypes';
import { drawLambingPlan, drawLoftPlan } from '../plans/floorPlans';
import { VALLEY_SITE } from './sites';

const RELAY_FAN: Partial<FanModel> = { speedControl: false, measurements: ['powerW'], maxRpm: 900, ratedPowerW: 370 };
const UNMETERED_FAN: Partial<FanModel> = { measurements: [], maxRpm: 1_400, ratedPowerW: 450, speedPct: 40 };

const penFans: DemoGroup = {
  name: 'Ewe pens',
  fans: [
    { name: 'Ewe pen fan 1', model: createFanModel('ls-fan-1', RELAY_FAN), position: [265, 400] },
    { name: 'Ewe pen fan 2', model: createFanModel('ls-fan-2', RELAY_FAN), position: [265, 1160] },
    { name: 'Nursery fan', model: createFanModel('ls-fan-3', RELAY_FAN), position: [935, 1280] },
  ],
};

export const LAMBING_SHED: DemoBarn = {
  name: 'Lambing shed',
  species: 'sheep',
  controllerUsername: 'demo-lambing',
  // The hay loft insulates the shed.
  site: { ...VALLEY_SITE, meanTempC: 21 },
  floors: [
    { label: 'Ground floor', planSvg: drawLambingPlan() },
    { label: 'Hay loft', planSvg: drawLoftPlan() },
  ],
  devices: [
    ...penFans.fans,
    { name: 'Lambing pen sensor', model: createSensorModel('ls-sensor-pens', -0.6), position: [935, 540] },
    { name: 'Loft fan', model: createFanModel('ls-fan-loft', UNMETERED_FAN), position: [600, 240], floorIndex: 1 },
    { name: 'Loft sensor', model: createSensorModel('ls-sensor-loft', 0.9), position: [600, 800], floorIndex: 1 },
    { name: 'Nursery sensor', model: createSensorModel('ls-sensor-nursery', -0.3) },
  ],
  discoveredDevices: [],
  groups: [penFans],
  programs: [
    {
      name: 'Ewe pen airing',
      state: 'active',
      group: penFans,
      rules: [{ thresholdC: 16, speedPct: 100 }],
      options: { minimumVentilation: { speedPct: 100, runMin: 2, intervalMin: 10 }, failSafeSpeedPct: 100 },
    },
    {
      name: 'Daytime airing',
      state: 'draft',
      group: penFans,
      rules: [{ thresholdC: 22, speedPct: 100 }],
      options: { schedule: { days: [1, 2, 3, 4, 5, 6, 7], start: '06:00', end: '20:00' } },
    },
  ],
};

import { createFanModel, createSensorModel, createValveModel } from '../../simulator/deviceFactories';
import type { DemoBarn, DemoGroup } from '../demoTypes';
import { drawGroupPenPlan } from '../plans/floorPlans';
import { HILL_SITE } from './sites';

const AXIAL_FAN = { maxRpm: 950, ratedPowerW: 600 };

const shedFans: DemoGroup = {
  name: 'All pens',
  fans: [
    { name: 'Pen 1 fan', model: createFanModel('es-fan-1', AXIAL_FAN), position: [265, 230] },
    { name: 'Pen 4 fan', model: createFanModel('es-fan-4', AXIAL_FAN), position: [935, 610] },
    { name: 'Pen 5 fan', model: createFanModel('es-fan-5', AXIAL_FAN), position: [265, 990] },
    { name: 'Pen 8 fan', model: createFanModel('es-fan-8', AXIAL_FAN), position: [935, 1370] },
  ],
};

export const EWE_SHED: DemoBarn = {
  name: 'Ewe shed',
  species: 'sheep',
  controllerUsername: 'demo-ewe-shed',
  site: HILL_SITE,
  floors: [{ label: 'Ground floor', planSvg: drawGroupPenPlan() }],
  devices: [
    ...shedFans.fans,
    { name: 'North sensor', model: createSensorModel('es-sensor-north', -0.3), position: [600, 260] },
    { name: 'South sensor', model: createSensorModel('es-sensor-south', 0.3), position: [600, 1240] },
  ],
  discoveredDevices: [],
  groups: [shedFans],
  programs: [
    {
      name: 'Fresh air',
      state: 'active',
      group: shedFans,
      rules: [
        { thresholdC: 12, speedPct: 30 },
        { thresholdC: 20, speedPct: 60 },
        { thresholdC: 24, speedPct: 90 },
      ],
    },
  ],
};

/** Has no plan image, no group and no program. */
export const YOUNGSTOCK_BARN: DemoBarn = {
  name: 'Youngstock barn',
  species: 'mixed',
  controllerUsername: 'demo-youngstock',
  site: HILL_SITE,
  floors: [{ label: 'Ground floor' }],
  devices: [
    { name: 'Calf pen fan', model: createFanModel('yb-fan-calves', { ...AXIAL_FAN, speedPct: 45 }) },
    { name: 'Lamb pen fan', model: createFanModel('yb-fan-lambs', { ...AXIAL_FAN, speedPct: 30 }) },
    { name: 'Yard sprinkler', model: createValveModel('yb-valve') },
    { name: 'Youngstock sensor', model: createSensorModel('yb-sensor') },
  ],
  discoveredDevices: [],
  groups: [],
  programs: [],
};

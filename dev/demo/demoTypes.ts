import type { Species } from '@fanstead/domain/schemas/barn';
import type { Role } from '@fanstead/domain/schemas/common';
import type { Program, ProgramRequest, Rule } from '@fanstead/domain/schemas/program';
import type { Site } from '../simulator/climateModel';
import type { DeviceModel } from '../simulator/deviceModel';
import type { DemoLogin } from './demoLogins';

export interface DemoDevice {
  name: string;
  model: DeviceModel;
  /** In pixels of the plan image. Absent for an unplaced device. */
  position?: [x: number, y: number];
  /** Default: 0. */
  floorIndex?: number;
}

export interface DemoGroup {
  name: string;
  fans: DemoDevice[];
}

/** Its input is every sensor of its barn. */
export interface DemoProgram {
  name: string;
  state: Program['state'];
  group: DemoGroup;
  rules: Rule[];
  options?: Pick<ProgramRequest, 'schedule' | 'minimumVentilation' | 'failSafeSpeedPct'>;
  sprinkler?: { valves: DemoDevice[]; aboveC: number; runMin: number; cooldownMin: number };
}

export interface DemoBarn {
  name: string;
  species: Species;
  /** The MQTT username of the barn's controller. */
  controllerUsername: string;
  site: Site;
  floors: { label: string; planSvg?: string }[];
  devices: DemoDevice[];
  /** Reported by the controller but not added, so the app lists them as discovered. */
  discoveredDevices: DeviceModel[];
  groups: DemoGroup[];
  programs: DemoProgram[];
}

export interface DemoCompany {
  name: string;
  timezone: string;
  members: { login: DemoLogin; role: Role }[];
  barns: DemoBarn[];
}

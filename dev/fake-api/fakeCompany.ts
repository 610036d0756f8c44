import type { AlarmDelay, MonitoredBarn } from '@fanstead/domain/alarms/evaluateAlarms';
import type { DeviceSnapshot } from '@fanstead/domain/devices/deviceSnapshot';
import { requireRecord } from '@fanstead/domain/errors';
import type { CycleState } from '@fanstead/domain/programs/fanSpeed';
import type { Alarm } from '@fanstead/domain/schemas/alarm';
import type { Floor } from '@fanstead/domain/schemas/barn';
import type { Command } from '@fanstead/domain/schemas/command';
import type { ServerEvents } from '@fanstead/domain/schemas/events';
import type { FanGroup } from '@fanstead/domain/schemas/group';
import type { Program } from '@fanstead/domain/schemas/program';
import type { Clock } from '@fanstead/server/time/clock';
import type { DemoBarn, DemoCompany } from '../demo/demoTypes';
import type { BarnSimulation } from '../simulator/barnSimulation';

export interface Table<T> {
  list(): T[];
  /** Throws `notFound`. */
  get(id: string): T;
  save(record: T): T;
}

export interface FakeBarn extends MonitoredBarn {
  demoBarn: DemoBarn;
  simulation: BarnSimulation;
}

/** The in-memory data of one company. */
export interface FakeCompany extends Omit<DemoCompany, 'barns'> {
  id: string;
  clock: Clock;
  barns: Table<FakeBarn>;
  floors: Table<Floor>;
  devices: Table<DeviceSnapshot>;
  commands: Table<Command>;
  groups: Table<FanGroup>;
  programs: Table<Program>;
  alarms: Table<Alarm>;
  alarmDelays: AlarmDelay[];
  plansByFloorId: Map<string, Buffer>;
  cycleStatesByProgramId: Map<string, CycleState>;
  /** With `barnId`, the sockets that subscribed to another barn are left out. */
  publishEvent<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name], barnId?: string): void;
}

export function createTable<T extends { id: string }>(entity: string): Table<T> {
  const records = new Map<string, T>();
  return {
    list: () => [...records.values()],
    get: (id) => requireRecord(records.get(id), entity, id),
    save(record) {
      records.set(record.id, record);
      return record;
    },
  };
}

/** Returns the records of one barn, or all of them without `barnId`. */
export function listByBarn<T extends { barnId: string }>(table: Table<T>, barnId?: string | null): T[] {
  return table.list().filter((record) => !barnId || record.barnId === barnId);
}

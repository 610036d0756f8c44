import { extractDeviceControl } from '@fanstead/domain/devices/deviceSnapshot';
import type { DeviceSnapshot } from '@fanstead/domain/devices/deviceSnapshot';
import { requireRecord } from '@fanstead/domain/errors';
import type { DeviceType } from '@fanstead/domain/schemas/device';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';

interface DeviceFilter {
  companyIds?: string[];
  ids?: string[];
  barnId?: string;
  type?: DeviceType;
}

/** For jobs, which work across companies. A route uses `findDeviceSnapshots`. */
export async function findAllDeviceSnapshots(database: Database, filter: DeviceFilter = {}): Promise<DeviceSnapshot[]> {
  let query = database
    .selectFrom('devices')
    .leftJoin('deviceStates', 'deviceStates.deviceId', 'devices.id')
    .leftJoin('deviceControls', 'deviceControls.deviceId', 'devices.id')
    .leftJoin('activeProgramDevices', 'activeProgramDevices.deviceId', 'devices.id')
    .leftJoin('programs', 'programs.id', 'activeProgramDevices.programId')
    .selectAll('devices')
    .select(['reported', 'control', 'programs.id as programId', 'programs.name as programName']);
  if (filter.companyIds) query = query.where('devices.companyId', '=', sql<string>`ANY(${filter.companyIds})`);
  if (filter.ids) query = query.where('devices.id', '=', sql<string>`ANY(${filter.ids})`);
  if (filter.barnId) query = query.where('devices.barnId', '=', filter.barnId);
  if (filter.type) query = query.where('devices.type', '=', filter.type);

  const rows = await query.execute();
  // A literal gives every snapshot one fixed shape. Built from a spread of `row`, each later copy is ten times slower.
  return rows.map((row) => ({
    id: row.id,
    companyId: row.companyId,
    barnId: row.barnId,
    floorId: row.floorId,
    controllerId: row.controllerId,
    type: row.type,
    name: row.name,
    hardwareId: row.hardwareId,
    posX: row.posX,
    posY: row.posY,
    ratedPowerW: row.ratedPowerW,
    maxRpm: row.maxRpm,
    speedControl: row.speedControl,
    createdAt: row.createdAt,
    reported: row.reported,
    activeProgram: row.programId && row.programName ? { id: row.programId, name: row.programName } : null,
    ...extractDeviceControl(row.control ?? {}),
  }));
}

export function findDeviceSnapshots(
  database: Database,
  companyId: string,
  filter: Omit<DeviceFilter, 'companyIds'> = {},
): Promise<DeviceSnapshot[]> {
  return findAllDeviceSnapshots(database, { ...filter, companyIds: [companyId] });
}

/** Throws `notFound` for a missing device and for one of another company. */
export async function getDeviceSnapshot(database: Database, companyId: string, id: string): Promise<DeviceSnapshot> {
  const [device] = await findDeviceSnapshots(database, companyId, { ids: [id] });
  return requireRecord(device, 'device', id);
}

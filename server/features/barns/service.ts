import { calculateBarnClimate } from '@fanstead/domain/climate/barnClimate';
import type { DeviceSnapshot } from '@fanstead/domain/devices/deviceSnapshot';
import { deriveDevice } from '@fanstead/domain/devices/deviceState';
import { DomainError } from '@fanstead/domain/errors';
import { sortByName } from '@fanstead/domain/names';
import { getThiThresholdRange } from '@fanstead/domain/schemas/barn';
import type { Barn, BarnRequest, BarnUpdate, Floor, Species } from '@fanstead/domain/schemas/barn';
import type { ServerContext } from '../../context';
import { changeRecords } from '../changeRecords';
import { findDeviceSnapshots } from '../devices/snapshotRepository';
import { findFloors, insertFloorRow } from '../floors/repository';
import { assertUnusedByActiveProgram } from '../programs/activeProgramGuards';
import { deleteBarnRow, findBarnRows, getBarnRow, insertBarnRow, updateBarnRow } from './repository';
import type { BarnRow } from './repository';

// A number needs no translation: the app shows it as "Floor 1" in the reader's language.
const FIRST_FLOOR_LABEL = '1';

function deriveBarn(row: BarnRow, floors: Floor[], snapshots: DeviceSnapshot[], nowMs: number): Barn {
  const devices = snapshots.filter(({ barnId }) => barnId === row.id).map((device) => deriveDevice(device, nowMs));
  return {
    ...row,
    floors: floors.filter(({ barnId }) => barnId === row.id),
    fanCount: devices.filter(({ type }) => type === 'fan').length,
    ...calculateBarnClimate(row.species, devices, nowMs),
  };
}

function isValidThiThreshold(species: Species, thiThreshold: number | null = null): boolean {
  const { min, max } = getThiThresholdRange(species);
  return thiThreshold === null || (thiThreshold >= min && thiThreshold <= max);
}

function assertThiThreshold({ species, thiThreshold }: BarnRequest): void {
  if (isValidThiThreshold(species, thiThreshold)) return;
  const { min, max } = getThiThresholdRange(species);
  const message = `thiThreshold must be in the range ${min}..${max} for species ${species}, received ${thiThreshold}`;
  throw new DomainError('invalidRequest', message, { field: 'thiThreshold' });
}

export async function listBarns({ database, clock }: ServerContext, companyId: string): Promise<Barn[]> {
  const rows = await findBarnRows(database, companyId);
  const floors = await findFloors(database, companyId);
  const devices = await findDeviceSnapshots(database, companyId);
  return sortByName(rows).map((row) => deriveBarn(row, floors, devices, clock.getTimeMs()));
}

export async function getBarn({ database, clock }: ServerContext, companyId: string, barnId: string): Promise<Barn> {
  const row = await getBarnRow(database, companyId, barnId);
  const floors = await findFloors(database, companyId, { barnId });
  const devices = await findDeviceSnapshots(database, companyId, { barnId });
  return deriveBarn(row, floors, devices, clock.getTimeMs());
}

export async function createBarn(context: ServerContext, companyId: string, request: BarnRequest): Promise<Barn> {
  assertThiThreshold(request);
  const barnId = await changeRecords(context, companyId, ['barns'], async (transaction) => {
    const id = await insertBarnRow(transaction, companyId, request);
    await insertFloorRow(transaction, companyId, id, FIRST_FLOOR_LABEL);
    return id;
  });
  return getBarn(context, companyId, barnId);
}

export async function updateBarn(
  context: ServerContext,
  companyId: string,
  barnId: string,
  update: BarnUpdate,
): Promise<Barn> {
  await changeRecords(context, companyId, ['barns'], async (transaction) => {
    const stored = await getBarnRow(transaction, companyId, barnId);
    // A threshold on the scale of the former species would raise `heatStress` always or never.
    const keepsThreshold = isValidThiThreshold(update.species ?? stored.species, stored.thiThreshold);
    const updated = { ...stored, thiThreshold: keepsThreshold ? stored.thiThreshold : null, ...update };
    assertThiThreshold(updated);
    await updateBarnRow(transaction, updated);
  });
  return getBarn(context, companyId, barnId);
}

export function deleteBarn(context: ServerContext, companyId: string, barnId: string): Promise<void> {
  return changeRecords(context, companyId, ['barns', 'programs'], async (transaction) => {
    const barn = await getBarnRow(transaction, companyId, barnId);
    await assertUnusedByActiveProgram(transaction, companyId, barn.id);
    const count = (await findDeviceSnapshots(transaction, companyId, { barnId })).length;
    if (count > 0) throw new DomainError('barnNotEmpty', `barn ${barnId} still has ${count} devices`, { count });
    await deleteBarnRow(transaction, companyId, barn.id);
  });
}

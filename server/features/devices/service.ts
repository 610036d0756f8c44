import { deriveDevice } from '@fanstead/domain/devices/deviceState';
import { getFreshness } from '@fanstead/domain/devices/freshness';
import { DomainError } from '@fanstead/domain/errors';
import { sortByName } from '@fanstead/domain/names';
import type { Device } from '@fanstead/domain/schemas/device';
import type { DeviceRequest, DeviceUpdate, DiscoveredDevice } from '@fanstead/domain/schemas/deviceSetup';
import type { Collection } from '@fanstead/domain/schemas/events';
import { formatTimestamp } from '@fanstead/domain/time';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { changeRecords } from '../changeRecords';
import { findFloors } from '../floors/repository';
import { removeFanFromGroups } from '../groups/repository';
import { assertUnusedByActiveProgram } from '../programs/activeProgramGuards';
import { deleteDiscoveredDevices, findDiscoveredDevices } from './discoveredDeviceRepository';
import { createEmptyPlacement, resolvePlacement } from './placement';
import {
  deleteDeviceRow,
  deleteReportedState,
  findDeviceByHardwareIds,
  insertDeviceRows,
  updateDeviceRow,
} from './repository';
import { findDeviceSnapshots, getDeviceSnapshot } from './snapshotRepository';

const AFFECTED_COLLECTIONS: Collection[] = ['devices', 'discovered-devices', 'barns', 'groups', 'programs'];

async function assertHardwareIdsUnused(database: Database, companyId: string, hardwareIds: string[]): Promise<void> {
  const repeatedId = hardwareIds.find((id, index) => hardwareIds.indexOf(id) !== index);
  const hardwareId = repeatedId ?? (await findDeviceByHardwareIds(database, companyId, hardwareIds))?.hardwareId;
  if (hardwareId === undefined) return;
  throw new DomainError('duplicateHardwareId', `hardwareId ${hardwareId} belongs to another device`, { hardwareId });
}

/** Returns the values for the fields that a request omits, from the one controller that currently reports the id. */
function getDiscoveredDefaults(
  discoveredDevices: DiscoveredDevice[],
  hardwareId: string,
  nowMs: number,
): Pick<Device, 'controllerId' | 'speedControl'> {
  const matches = discoveredDevices.filter(
    (device) => device.hardwareId === hardwareId && getFreshness(Date.parse(device.lastSeenAt), nowMs) !== 'offline',
  );
  const match = matches.length === 1 ? matches[0] : undefined;
  return { controllerId: match?.controllerId ?? null, speedControl: match?.speedControl ?? true };
}

export async function listDevices(
  { database, clock }: ServerContext,
  companyId: string,
  ids?: string[],
): Promise<Device[]> {
  const devices = await findDeviceSnapshots(database, companyId, { ids });
  return sortByName(devices).map((device) => deriveDevice(device, clock.getTimeMs()));
}

export async function getDevice({ database, clock }: ServerContext, companyId: string, id: string): Promise<Device> {
  return deriveDevice(await getDeviceSnapshot(database, companyId, id), clock.getTimeMs());
}

/** Creates all of the devices or none. */
export async function createDevices(
  context: ServerContext,
  companyId: string,
  requests: DeviceRequest[],
): Promise<Device[]> {
  const nowMs = context.clock.getTimeMs();
  const hardwareIds = requests.map(({ hardwareId }) => hardwareId);
  const ids = await changeRecords(context, companyId, AFFECTED_COLLECTIONS, async (transaction) => {
    const floors = await findFloors(transaction, companyId);
    const discoveredDevices = await findDiscoveredDevices(transaction, companyId);
    const rows = requests.map((request) => ({
      ...getDiscoveredDefaults(discoveredDevices, request.hardwareId, nowMs),
      ...request,
      ...resolvePlacement(createEmptyPlacement(request.barnId), request, floors),
      companyId,
      createdAt: formatTimestamp(nowMs),
    }));
    await assertHardwareIdsUnused(transaction, companyId, hardwareIds);
    await deleteDiscoveredDevices(transaction, companyId, hardwareIds);
    return insertDeviceRows(transaction, rows);
  });
  return listDevices(context, companyId, ids);
}

/** Prepares the deletion of a device or its move to another barn. */
async function detachFromBarn(transaction: Database, companyId: string, deviceId: string): Promise<void> {
  await assertUnusedByActiveProgram(transaction, companyId, deviceId);
  await removeFanFromGroups(transaction, companyId, deviceId);
}

/** Binds a device to another physical unit. Its history, groups, programs and maintenance lock remain. */
async function replaceUnit(
  transaction: Database,
  device: Pick<Device, 'id' | 'companyId' | 'hardwareId'>,
  { hardwareId = device.hardwareId, controllerId = null }: DeviceUpdate,
  nowMs: number,
): Promise<void> {
  const { id, companyId } = device;
  if (hardwareId !== device.hardwareId) await assertHardwareIdsUnused(transaction, companyId, [hardwareId]);
  await deleteReportedState(transaction, companyId, id);
  await deleteDiscoveredDevices(transaction, companyId, [hardwareId]);
  // Until the first report, the delay of the offline alarm counts from `createdAt`.
  await updateDeviceRow(transaction, companyId, id, { hardwareId, controllerId, createdAt: formatTimestamp(nowMs) });
}

export async function updateDevice(
  context: ServerContext,
  companyId: string,
  id: string,
  update: DeviceUpdate,
): Promise<Device> {
  await changeRecords(context, companyId, AFFECTED_COLLECTIONS, async (transaction) => {
    const stored = await getDeviceSnapshot(transaction, companyId, id);
    const updated = { ...stored, ...update };
    if (updated.type !== stored.type) {
      const message = `type cannot change from ${stored.type} to ${updated.type}; delete the device and add it again`;
      throw new DomainError('invalidRequest', message, { field: 'type' });
    }
    const placement = resolvePlacement(stored, update, await findFloors(transaction, companyId));
    if (updated.barnId !== stored.barnId) await detachFromBarn(transaction, companyId, id);
    if (updated.hardwareId !== stored.hardwareId || updated.controllerId !== stored.controllerId) {
      await replaceUnit(transaction, stored, update, context.clock.getTimeMs());
    }
    await updateDeviceRow(transaction, companyId, id, { ...update, ...placement });
  });
  return getDevice(context, companyId, id);
}

export function deleteDevice(context: ServerContext, companyId: string, id: string): Promise<void> {
  return changeRecords(context, companyId, AFFECTED_COLLECTIONS, async (transaction) => {
    const device = await getDeviceSnapshot(transaction, companyId, id);
    await detachFromBarn(transaction, companyId, device.id);
    await deleteDeviceRow(transaction, companyId, device.id);
  });
}

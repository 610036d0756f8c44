import { randomUUID } from 'node:crypto';
import { deriveDevice } from '@fanstead/domain/devices/deviceState';
import { DomainError } from '@fanstead/domain/errors';
import { sortByName } from '@fanstead/domain/names';
import type { Device } from '@fanstead/domain/schemas/device';
import type { DeviceRequest, DeviceUpdate } from '@fanstead/domain/schemas/deviceSetup';
import type { Collection } from '@fanstead/domain/schemas/events';
import { formatTimestamp } from '@fanstead/domain/time';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { changeRecords } from '../changeRecords';
import { resetCommandResults } from '../commands/service';
import { findFloors } from '../floors/repository';
import { removeFanFromGroups } from '../groups/repository';
import { assertUnusedByActiveProgram } from '../programs/activeProgramGuards';
import { deleteDiscoveredDevices, findDiscoveries } from './discoveredDeviceRepository';
import { createEmptyPlacement, resolvePlacement } from './placement';
import {
  deleteDeviceRow,
  deleteReportedState,
  findDeviceByHardwareIds,
  insertDeviceRows,
  saveReportedStates,
  updateDeviceRow,
} from './repository';
import { findDeviceSnapshots, getDeviceSnapshot } from './snapshotRepository';
import { resolveUnit } from './units';

const AFFECTED_COLLECTIONS: Collection[] = ['devices', 'discovered-devices', 'barns', 'groups', 'programs'];

async function assertHardwareIdsUnused(database: Database, companyId: string, hardwareIds: string[]): Promise<void> {
  const repeatedId = hardwareIds.find((id, index) => hardwareIds.indexOf(id) !== index);
  const hardwareId = repeatedId ?? (await findDeviceByHardwareIds(database, companyId, hardwareIds))?.hardwareId;
  if (hardwareId === undefined) return;
  throw new DomainError('duplicateHardwareId', `hardwareId ${hardwareId} belongs to another device`, { hardwareId });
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
    const discoveries = await findDiscoveries(transaction, companyId, hardwareIds);
    const devices = requests.map((request) => ({
      ...request,
      ...resolveUnit(request, discoveries, nowMs),
      ...resolvePlacement(createEmptyPlacement(request.barnId), request, floors),
      id: randomUUID(),
      companyId,
      createdAt: formatTimestamp(nowMs),
    }));
    const rows = devices.map(({ reported, speedControl, ...row }) => ({ ...row, speedControl: speedControl ?? true }));
    await assertHardwareIdsUnused(transaction, companyId, hardwareIds);
    await deleteDiscoveredDevices(transaction, companyId, hardwareIds);
    await insertDeviceRows(transaction, rows);
    await saveReportedStates(transaction, companyId, devices);
    return devices.map(({ id }) => id);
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
  device: Pick<Device, 'id' | 'companyId' | 'hardwareId' | 'speedControl'>,
  update: DeviceUpdate,
  nowMs: number,
): Promise<void> {
  const { id, companyId } = device;
  const { hardwareId = device.hardwareId } = update;
  if (hardwareId !== device.hardwareId) await assertHardwareIdsUnused(transaction, companyId, [hardwareId]);
  const discoveries = await findDiscoveries(transaction, companyId, [hardwareId]);
  const { controllerId, speedControl, reported } = resolveUnit({ ...update, hardwareId }, discoveries, nowMs);
  await deleteReportedState(transaction, companyId, id);
  await saveReportedStates(transaction, companyId, [{ id, reported }]);
  await deleteDiscoveredDevices(transaction, companyId, [hardwareId]);
  await updateDeviceRow(transaction, companyId, id, {
    hardwareId,
    controllerId,
    speedControl: speedControl ?? device.speedControl,
    // Until the first report, the delay of the offline alarm counts from `createdAt`.
    createdAt: formatTimestamp(nowMs),
  });
}

export async function updateDevice(
  context: ServerContext,
  companyId: string,
  id: string,
  update: DeviceUpdate,
): Promise<Device> {
  const isUnitReplaced = await changeRecords(context, companyId, AFFECTED_COLLECTIONS, async (transaction) => {
    const stored = await getDeviceSnapshot(transaction, companyId, id);
    const updated = { ...stored, ...update };
    if (updated.type !== stored.type) {
      const message = `type cannot change from ${stored.type} to ${updated.type}; delete the device and add it again`;
      throw new DomainError('invalidRequest', message, { field: 'type' });
    }
    const placement = resolvePlacement(stored, update, await findFloors(transaction, companyId));
    if (updated.barnId !== stored.barnId) await detachFromBarn(transaction, companyId, id);
    const hasNewUnit = updated.hardwareId !== stored.hardwareId || updated.controllerId !== stored.controllerId;
    if (hasNewUnit) await replaceUnit(transaction, stored, update, context.clock.getTimeMs());
    const { controllerId, speedControl, ...fields } = update;
    await updateDeviceRow(transaction, companyId, id, {
      ...fields,
      ...placement,
      speedControl: speedControl ?? undefined,
    });
    return hasNewUnit;
  });
  if (isUnitReplaced) await resetCommandResults(context, companyId, id);
  return getDevice(context, companyId, id);
}

export function deleteDevice(context: ServerContext, companyId: string, id: string): Promise<void> {
  return changeRecords(context, companyId, AFFECTED_COLLECTIONS, async (transaction) => {
    const device = await getDeviceSnapshot(transaction, companyId, id);
    await detachFromBarn(transaction, companyId, device.id);
    await deleteDeviceRow(transaction, companyId, device.id);
  });
}

import { groupByKey } from '@fanstead/domain/collections';
import type { DeviceSnapshot } from '@fanstead/domain/devices/deviceSnapshot';
import type { Database } from '../../database/connection';
import { findAllDeviceSnapshots } from '../devices/snapshotRepository';

/** Ingest's copy of the devices, so that a batch needs no read. Every other reader uses the database. */
export interface DeviceCache {
  /** Applies the invalidations and loads the missing companies. Only ingest calls it, before each batch. */
  loadCompanies(companyIds: Set<string>): Promise<void>;
  findDevice(companyId: string, hardwareId: string): DeviceSnapshot | undefined;
  /** Call it after a commit that creates, edits or deletes devices, or deletes a controller. */
  invalidateCompany(companyId: string): void;
  /** Call it after a commit that changes only the control fields of these devices. */
  invalidateDevices(deviceIds: string[]): void;
}

export function createDeviceCache(database: Database): DeviceCache {
  const devicesByCompanyId = new Map<string, Map<string, DeviceSnapshot>>();
  // Invalidations wait for the next load. Applied at once, they could be undone by a query in progress.
  const invalidCompanyIds = new Set<string>();
  const invalidDeviceIds = new Set<string>();

  async function loadMissingCompanies(requiredIds: Set<string>): Promise<void> {
    for (const companyId of invalidCompanyIds) devicesByCompanyId.delete(companyId);
    invalidCompanyIds.clear();
    const companyIds = [...requiredIds].filter((companyId) => !devicesByCompanyId.has(companyId));
    if (companyIds.length === 0) return;
    const groups = groupByKey(await findAllDeviceSnapshots(database, { companyIds }), (device) => device.companyId);
    for (const companyId of companyIds) {
      devicesByCompanyId.set(companyId, new Map(groups.get(companyId)?.map((device) => [device.hardwareId, device])));
    }
  }

  async function reloadInvalidDevices(): Promise<void> {
    if (invalidDeviceIds.size === 0) return;
    const ids = [...invalidDeviceIds];
    invalidDeviceIds.clear();
    try {
      for (const device of await findAllDeviceSnapshots(database, { ids })) {
        devicesByCompanyId.get(device.companyId)?.set(device.hardwareId, device);
      }
    } catch (error) {
      devicesByCompanyId.clear();
      throw error;
    }
  }

  return {
    async loadCompanies(companyIds) {
      await reloadInvalidDevices();
      await loadMissingCompanies(companyIds);
    },
    findDevice: (companyId, hardwareId) => devicesByCompanyId.get(companyId)?.get(hardwareId),
    invalidateCompany: (companyId) => invalidCompanyIds.add(companyId),
    invalidateDevices: (deviceIds) => deviceIds.forEach((deviceId) => invalidDeviceIds.add(deviceId)),
  };
}

import { groupByKey, indexById } from '@fanstead/domain/collections';
import type { DeviceSnapshot } from '@fanstead/domain/devices/deviceSnapshot';
import type { Database } from '../../database/connection';
import { findAllDeviceSnapshots } from './snapshotRepository';

export interface CompanyDevices {
  byId: Map<string, DeviceSnapshot>;
  byHardwareId: Map<string, DeviceSnapshot>;
}

/**
 * The devices in memory, so that ingest, the dispatcher and the control loop need no read. Ingest is the only
 * writer of `reported`, and the dispatcher of the control fields. Every other reader uses the database.
 */
export interface DeviceCache {
  getCompany(companyId: string): Promise<CompanyDevices>;
  /** Like `getCompany`, with one query for all missing companies. */
  getCompanies(companyIds: string[]): Promise<Map<string, CompanyDevices>>;
  /** Returns copies, which later reports and commands do not change. */
  copyDevices(companyIds: string[]): Promise<DeviceSnapshot[]>;
  /** Applies committed fields, also to a copy that was reloaded just before the commit and so lacks them. */
  updateDevices(companyId: string, updates: (Partial<DeviceSnapshot> & { id: string })[]): Promise<void>;
  /** Call it after any other commit that changes a snapshot, and after a write whose outcome is unknown. */
  invalidateCompany(companyId: string): void;
  invalidateAll(): void;
}

function indexDevices(devices: DeviceSnapshot[] = []): CompanyDevices {
  return { byId: indexById(devices), byHardwareId: new Map(devices.map((device) => [device.hardwareId, device])) };
}

export function createDeviceCache(database: Database): DeviceCache {
  const entries = new Map<string, Promise<CompanyDevices>>();

  async function queryDevices(companyIds: string[]): Promise<Map<string, DeviceSnapshot[]>> {
    if (companyIds.length === 0) return new Map();
    try {
      return groupByKey(await findAllDeviceSnapshots(database, { companyIds }), (device) => device.companyId);
    } catch (error) {
      for (const companyId of companyIds) entries.delete(companyId);
      throw error;
    }
  }

  function addEntry(companyId: string, query: Promise<Map<string, DeviceSnapshot[]>>): Promise<CompanyDevices> {
    const entry = query.then((groups) => indexDevices(groups.get(companyId)));
    entries.set(companyId, entry);
    return entry;
  }

  async function getCompanies(companyIds: string[]): Promise<Map<string, CompanyDevices>> {
    const query = queryDevices(companyIds.filter((id) => !entries.has(id)));
    const pairs = companyIds.map(async (id) => [id, await (entries.get(id) ?? addEntry(id, query))] as const);
    return new Map(await Promise.all(pairs));
  }

  return {
    getCompany: (companyId) => entries.get(companyId) ?? addEntry(companyId, queryDevices([companyId])),
    getCompanies,
    async copyDevices(companyIds) {
      const companies = [...(await getCompanies(companyIds)).values()];
      return companies.flatMap(({ byId }) => [...byId.values()].map((device) => ({ ...device })));
    },
    async updateDevices(companyId, updates) {
      // A failed load has removed its entry, so nothing is left to update.
      const devices = await entries.get(companyId)?.catch(() => undefined);
      for (const update of updates) {
        const device = devices?.byId.get(update.id);
        if (device) Object.assign(device, update);
      }
    },
    invalidateCompany: (companyId) => entries.delete(companyId),
    invalidateAll: () => entries.clear(),
  };
}

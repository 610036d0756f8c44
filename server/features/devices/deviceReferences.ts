import { indexById } from '@fanstead/domain/collections';
import { DomainError, requireRecord } from '@fanstead/domain/errors';
import type { DeviceType } from '@fanstead/domain/schemas/device';
import type { Database } from '../../database/connection';
import { findDeviceSnapshots } from './snapshotRepository';

/** Throws `notFound`, `wrongDeviceType` or `barnMismatch` for the first of `ids` that is no such device of the barn. */
export async function assertDevicesInBarn(
  database: Database,
  companyId: string,
  barnId: string,
  ids: string[],
  expectedType?: DeviceType,
): Promise<void> {
  const devicesById = indexById(await findDeviceSnapshots(database, companyId, { ids }));
  for (const id of ids) {
    const device = requireRecord(devicesById.get(id), 'device', id);
    if (expectedType !== undefined && device.type !== expectedType) {
      const message = `device ${id} must be a ${expectedType}, but is a ${device.type}`;
      throw new DomainError('wrongDeviceType', message, { deviceName: device.name });
    }
    if (device.barnId !== barnId) {
      throw new DomainError('barnMismatch', `device ${id} is not in barn ${barnId}`, { name: device.name });
    }
  }
}

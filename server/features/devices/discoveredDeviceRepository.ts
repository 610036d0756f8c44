import { compareNames } from '@fanstead/domain/names';
import type { DiscoveredDevice } from '@fanstead/domain/schemas/deviceSetup';
import type { Database } from '../../database/connection';

/** Returns the reported hardware ids that match no device, or a device of another controller. */
export async function findDiscoveredDevices(database: Database, companyId: string): Promise<DiscoveredDevice[]> {
  const rows = await database
    .selectFrom('discoveredDevices as discovered')
    .leftJoin('devices', (join) =>
      join
        .onRef('devices.companyId', '=', 'discovered.companyId')
        .onRef('devices.hardwareId', '=', 'discovered.hardwareId'),
    )
    .select(['discovered.controllerId', 'discovered.hardwareId', 'lastValues', 'lastSeenAt'])
    .select('devices.id as conflictingDeviceId')
    .where('discovered.companyId', '=', companyId)
    .where((eb) => eb('devices.id', 'is', null).or('devices.controllerId', '!=', eb.ref('discovered.controllerId')))
    .execute();
  rows.sort((first, second) => compareNames(first.hardwareId, second.hardwareId));

  return rows.map(({ lastValues, ...row }) => ({
    ...row,
    type: lastValues.type ?? null,
    speedControl: lastValues.speedControl ?? null,
    on: lastValues.on ?? null,
    speedPct: lastValues.speedPct ?? null,
    rpm: lastValues.rpm ?? null,
    powerW: lastValues.powerW ?? null,
    tempC: lastValues.tempC ?? null,
    humidityPct: lastValues.humidityPct ?? null,
    fault: lastValues.fault ?? null,
  }));
}

/** A controller that still reports one of these ids for another's device is listed again with its next report. */
export async function deleteDiscoveredDevices(
  database: Database,
  companyId: string,
  hardwareIds: string[],
): Promise<void> {
  await database
    .deleteFrom('discoveredDevices')
    .where('companyId', '=', companyId)
    .where('hardwareId', 'in', hardwareIds)
    .execute();
}

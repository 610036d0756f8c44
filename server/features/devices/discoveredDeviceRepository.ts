import { deriveDiscoveredState } from '@fanstead/domain/devices/discoveredValues';
import { compareNames } from '@fanstead/domain/names';
import type { DiscoveredDevice } from '@fanstead/domain/schemas/deviceSetup';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { TelemetryTables } from '../telemetry/tables';

export type Discovery = Omit<Selectable<TelemetryTables['discoveredDevices']>, 'companyId'>;

function convertRow({ lastValues, ...row }: Discovery & { conflictingDeviceId: string | null }): DiscoveredDevice {
  const { on, rpm, powerW, tempC, humidityPct, fault } = deriveDiscoveredState(lastValues, Date.parse(row.lastSeenAt));
  return {
    ...row,
    type: lastValues.type ?? null,
    speedControl: lastValues.speedControl ?? null,
    on,
    speedPct: lastValues.speedPct ?? null,
    rpm: rpm?.value ?? null,
    powerW: powerW?.value ?? null,
    tempC: tempC?.value ?? null,
    humidityPct: humidityPct?.value ?? null,
    fault,
  };
}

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
  return rows.sort((first, second) => compareNames(first.hardwareId, second.hardwareId)).map(convertRow);
}

/** Returns every controller's discovery of the hardware ids, the most recently reported first. */
export function findDiscoveries(database: Database, companyId: string, hardwareIds: string[]): Promise<Discovery[]> {
  return database
    .selectFrom('discoveredDevices')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('hardwareId', 'in', hardwareIds)
    .orderBy('lastSeenAt', 'desc')
    .execute();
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

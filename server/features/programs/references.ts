import { indexById } from '@fanstead/domain/collections';
import { requireRecord } from '@fanstead/domain/errors';
import { getValveIds } from '@fanstead/domain/programs/programDevices';
import { requireUnclaimedDevices, resolveReferences } from '@fanstead/domain/programs/programReferences';
import type { DeviceReference } from '@fanstead/domain/programs/programReferences';
import { deviceTypeSchema } from '@fanstead/domain/schemas/device';
import type { Program, ProgramDefinition } from '@fanstead/domain/schemas/program';
import type { Database } from '../../database/connection';
import { assertDevicesInBarn } from '../devices/deviceReferences';
import { findDeviceSnapshots } from '../devices/snapshotRepository';
import { getGroup } from '../groups/repository';
import { replaceControlledDevices } from './repository';

/** Loads the fans, sensors and valves of `program`. Throws `notFound` for an unknown target group. */
export async function loadReferences(
  database: Database,
  companyId: string,
  program: ProgramDefinition,
): Promise<DeviceReference[]> {
  const { targetGroupId, targetFanIds, sensorIds } = program;
  const fanIds = targetGroupId === null ? targetFanIds : (await getGroup(database, companyId, targetGroupId)).fanIds;
  const ids = [...fanIds, ...sensorIds, ...getValveIds(program)];
  return resolveReferences(program, fanIds, indexById(await findDeviceSnapshots(database, companyId, { ids })));
}

/** Returns the barn of the first fan. Throws `notFound`, `wrongDeviceType` or `barnMismatch` for an unusable device. */
export async function requireSingleBarn(
  database: Database,
  companyId: string,
  references: DeviceReference[],
): Promise<string> {
  const [firstFan] = references;
  const { barnId } = requireRecord(firstFan?.device, 'device', String(firstFan?.id));
  for (const type of deviceTypeSchema.options) {
    const ids = references.filter((reference) => reference.type === type).map(({ id }) => id);
    await assertDevicesInBarn(database, companyId, barnId, ids, type);
  }
  return barnId;
}

/** Makes `program` the active program of its fans and valves. Throws `programConflict`. */
export function claimDevices(transaction: Database, program: Program, references: DeviceReference[]): Promise<void> {
  const deviceIds = requireUnclaimedDevices(program.id, references).map(({ id }) => id);
  return replaceControlledDevices(transaction, program, deviceIds);
}

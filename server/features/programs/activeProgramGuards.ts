// Both guards run inside `changeRecords`, whose lock excludes a concurrent activation.
import { DomainError } from '@fanstead/domain/errors';
import type { Database } from '../../database/connection';
import { findDeviceSnapshots } from '../devices/snapshotRepository';
import { claimDevices, loadReferences } from './references';
import { findActivePrograms } from './repository';

/** Throws `usedByActiveProgram` if an active program uses the barn, group or device `recordId`. */
export async function assertUnusedByActiveProgram(
  transaction: Database,
  companyId: string,
  recordId: string,
): Promise<void> {
  const [device] = await findDeviceSnapshots(transaction, companyId, { ids: [recordId] });
  const activePrograms = await findActivePrograms(transaction, { companyId });
  const program =
    device?.activeProgram ??
    activePrograms.find(({ barnId, targetGroupId, sensorIds }) =>
      [barnId, targetGroupId, ...sensorIds].includes(recordId),
    );
  if (!program) return;
  const message = `record ${recordId} is used by the active program "${program.name}"`;
  throw new DomainError('usedByActiveProgram', message, { programName: program.name });
}

/** Gives the active program that targets a group the group's present fans. Throws `programConflict`. */
export async function updateActiveGroupTargets(
  transaction: Database,
  companyId: string,
  groupId: string,
): Promise<void> {
  const activePrograms = await findActivePrograms(transaction, { companyId });
  const program = activePrograms.find(({ targetGroupId }) => targetGroupId === groupId);
  if (program) await claimDevices(transaction, program, await loadReferences(transaction, companyId, program));
}

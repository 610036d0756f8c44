import { randomUUID } from 'node:crypto';
import type { Command, FanCommandRequest } from '@fanstead/domain/schemas/command';
import type { FanGroup, FanGroupRequest, FanGroupUpdate } from '@fanstead/domain/schemas/group';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import type { Caller } from '../auth/caller';
import { getBarnRow } from '../barns/repository';
import { changeRecords } from '../changeRecords';
import { assertDevicesInBarn } from '../devices/deviceReferences';
import { assertUnusedByActiveProgram, updateActiveGroupTargets } from '../programs/activeProgramGuards';
import { deleteGroupRow, getGroup, upsertGroup } from './repository';

async function saveGroup(transaction: Database, group: FanGroup): Promise<FanGroup> {
  const { id, companyId, fanIds } = group;
  const barn = await getBarnRow(transaction, companyId, group.barnId);
  await assertDevicesInBarn(transaction, companyId, barn.id, fanIds, 'fan');
  await upsertGroup(transaction, group);
  return getGroup(transaction, companyId, id);
}

export function createGroup(context: ServerContext, companyId: string, request: FanGroupRequest): Promise<FanGroup> {
  return changeRecords(context, companyId, ['groups'], (transaction) =>
    saveGroup(transaction, { ...request, id: randomUUID(), companyId }),
  );
}

export function updateGroup(
  context: ServerContext,
  companyId: string,
  id: string,
  update: FanGroupUpdate,
): Promise<FanGroup> {
  return changeRecords(context, companyId, ['groups', 'programs', 'devices'], async (transaction) => {
    const stored = await getGroup(transaction, companyId, id);
    const updated = await saveGroup(transaction, { ...stored, ...update });
    if (updated.barnId !== stored.barnId) await assertUnusedByActiveProgram(transaction, companyId, id);
    await updateActiveGroupTargets(transaction, companyId, id);
    return updated;
  });
}

export function deleteGroup(context: ServerContext, companyId: string, id: string): Promise<void> {
  return changeRecords(context, companyId, ['groups', 'programs'], async (transaction) => {
    const group = await getGroup(transaction, companyId, id);
    await assertUnusedByActiveProgram(transaction, companyId, group.id);
    await deleteGroupRow(transaction, companyId, group.id);
  });
}

/** A fan that is offline or locked gets a failed command, and the others are still commanded. */
export async function runGroupAction(
  { database, dispatcher }: ServerContext,
  companyId: string,
  id: string,
  caller: Caller,
  request: FanCommandRequest,
): Promise<Command[]> {
  const { fanIds } = await getGroup(database, companyId, id);
  const issuer = { id: caller.id, name: caller.displayName };
  return dispatcher.issueCommands(
    companyId,
    fanIds.map((deviceId) => ({ deviceId, request, source: 'group', issuer })),
  );
}

import { groupByKey } from '@fanstead/domain/collections';
import { requireRecord } from '@fanstead/domain/errors';
import { sortByName } from '@fanstead/domain/names';
import type { FanGroup } from '@fanstead/domain/schemas/group';
import type { Database } from '../../database/connection';

/** Returns the groups in natural name order. */
export async function findGroups(database: Database, companyId: string): Promise<FanGroup[]> {
  const groups = await database.selectFrom('fanGroups').selectAll().where('companyId', '=', companyId).execute();
  const members = await database
    .selectFrom('fanGroupMembers')
    .innerJoin('devices', 'devices.id', 'fanGroupMembers.deviceId')
    .select(['groupId', 'deviceId', 'name'])
    .where('devices.companyId', '=', companyId)
    .execute();
  const membersByGroupId = groupByKey(sortByName(members), (member) => member.groupId);
  return sortByName(groups).map((group) => ({
    ...group,
    fanIds: (membersByGroupId.get(group.id) ?? []).map((member) => member.deviceId),
  }));
}

/** Throws `notFound` for a missing group and for one of another company. */
export async function getGroup(database: Database, companyId: string, id: string): Promise<FanGroup> {
  const group = (await findGroups(database, companyId)).find((candidate) => candidate.id === id);
  return requireRecord(group, 'group', id);
}

/** Inserts or updates the group and replaces its members. Call it inside a transaction. */
export async function upsertGroup(database: Database, { fanIds, ...group }: FanGroup): Promise<void> {
  const { id: groupId, companyId, barnId, name } = group;
  await database
    .insertInto('fanGroups')
    .values(group)
    .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet({ barnId, name }))
    .execute();
  await database
    .deleteFrom('fanGroupMembers')
    .where('companyId', '=', companyId)
    .where('groupId', '=', groupId)
    .execute();
  await database
    .insertInto('fanGroupMembers')
    .values(fanIds.map((deviceId) => ({ companyId, groupId, deviceId })))
    .execute();
}

export async function deleteGroupRow(database: Database, companyId: string, id: string): Promise<void> {
  await database.deleteFrom('fanGroups').where('companyId', '=', companyId).where('id', '=', id).execute();
}

/** Removes a fan from its groups and deletes each group of which it was the only member. */
export async function removeFanFromGroups(database: Database, companyId: string, deviceId: string): Promise<void> {
  await database
    .deleteFrom('fanGroupMembers')
    .where('companyId', '=', companyId)
    .where('deviceId', '=', deviceId)
    .execute();
  const groupIdsWithMembers = database
    .selectFrom('fanGroupMembers')
    .select('groupId')
    .where('companyId', '=', companyId);
  await database
    .deleteFrom('fanGroups')
    .where('companyId', '=', companyId)
    .where('id', 'not in', groupIdsWithMembers)
    .execute();
}

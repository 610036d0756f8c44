import { randomUUID } from 'node:crypto';
import { requireRecord } from '@fanstead/domain/errors';
import type { Floor } from '@fanstead/domain/schemas/barn';
import type { Database } from '../../database/connection';
import type { PlanImage } from './planImage';

/** Returns the floors in the order of their creation. */
export async function findFloors(
  database: Database,
  companyId: string,
  filter: { id?: string; barnId?: string } = {},
): Promise<Floor[]> {
  let query = database
    .selectFrom('floors')
    .leftJoin('floorPlans', 'floorPlans.floorId', 'floors.id')
    .select(['id', 'barnId', 'label', 'version', 'widthPx', 'heightPx'])
    .where('floors.companyId', '=', companyId)
    .orderBy('sequenceNumber');
  if (filter.id) query = query.where('id', '=', filter.id);
  if (filter.barnId) query = query.where('barnId', '=', filter.barnId);

  const rows = await query.execute();
  return rows.map(({ version, widthPx, heightPx, ...floor }) => ({
    ...floor,
    planImageUrl: version === null ? null : `/floors/${floor.id}/plan?version=${version}`,
    widthPx: widthPx ?? 0,
    heightPx: heightPx ?? 0,
  }));
}

/** Throws `notFound` for a missing floor and for one of another company. */
export async function getFloor(database: Database, companyId: string, id: string): Promise<Floor> {
  const [floor] = await findFloors(database, companyId, { id });
  return requireRecord(floor, 'floor', id);
}

export async function insertFloorRow(
  database: Database,
  companyId: string,
  barnId: string,
  label: string,
): Promise<string> {
  const query = database.insertInto('floors').values({ companyId, barnId, label }).returning('id');
  return (await query.executeTakeFirstOrThrow()).id;
}

export async function updateFloorLabel(
  database: Database,
  companyId: string,
  id: string,
  label: string,
): Promise<void> {
  await database.updateTable('floors').set({ label }).where('companyId', '=', companyId).where('id', '=', id).execute();
}

export async function deleteFloorRow(database: Database, companyId: string, id: string): Promise<void> {
  await database.deleteFrom('floors').where('companyId', '=', companyId).where('id', '=', id).execute();
}

export async function replacePlanImage(
  database: Database,
  companyId: string,
  floorId: string,
  image: PlanImage,
): Promise<void> {
  await database.deleteFrom('floorPlans').where('companyId', '=', companyId).where('floorId', '=', floorId).execute();
  await database
    .insertInto('floorPlans')
    .values({ ...image, companyId, floorId, version: randomUUID() })
    .execute();
}

export async function getPlanJpeg(database: Database, companyId: string, floorId: string): Promise<Buffer> {
  const plan = await database
    .selectFrom('floorPlans')
    .select('jpeg')
    .where('companyId', '=', companyId)
    .where('floorId', '=', floorId)
    .executeTakeFirst();
  return requireRecord(plan, 'plan', floorId).jpeg;
}

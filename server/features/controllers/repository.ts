import { requireRecord } from '@fanstead/domain/errors';
import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { DeviceTables } from '../devices/tables';

export type ControllerRow = Selectable<DeviceTables['controllers']>;

export function findControllerRows(database: Database, companyId: string): Promise<ControllerRow[]> {
  return database.selectFrom('controllers').selectAll().where('companyId', '=', companyId).orderBy('id').execute();
}

export function insertControllerRow(
  database: Database,
  values: Insertable<DeviceTables['controllers']>,
): Promise<ControllerRow> {
  return database.insertInto('controllers').values(values).returningAll().executeTakeFirstOrThrow();
}

/** Throws `notFound`. */
export async function updateControllerRow(
  database: Database,
  companyId: string,
  id: string,
  values: Partial<Pick<ControllerRow, 'name' | 'passwordHash'>>,
): Promise<ControllerRow> {
  const query = database.updateTable('controllers').set(values).where('companyId', '=', companyId).where('id', '=', id);
  return requireRecord(await query.returningAll().executeTakeFirst(), 'controller', id);
}

/** Throws `notFound`. The controller's devices remain, and the next controller that reports them claims them. */
export async function deleteControllerRow(database: Database, companyId: string, id: string): Promise<void> {
  const query = database.deleteFrom('controllers').where('companyId', '=', companyId).where('id', '=', id);
  requireRecord(await query.returning('id').executeTakeFirst(), 'controller', id);
}

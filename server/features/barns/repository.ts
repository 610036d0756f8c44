import { requireRecord } from '@fanstead/domain/errors';
import type { BarnRequest } from '@fanstead/domain/schemas/barn';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { BarnTables } from './tables';

export type BarnRow = Selectable<BarnTables['barns']>;

export function findBarnRows(database: Database, companyId: string): Promise<BarnRow[]> {
  return database.selectFrom('barns').selectAll().where('companyId', '=', companyId).orderBy('id').execute();
}

/** Throws `notFound` for a missing barn and for one of another company. */
export async function getBarnRow(database: Database, companyId: string, id: string): Promise<BarnRow> {
  const query = database.selectFrom('barns').selectAll().where('companyId', '=', companyId).where('id', '=', id);
  return requireRecord(await query.executeTakeFirst(), 'barn', id);
}

export async function insertBarnRow(database: Database, companyId: string, values: BarnRequest): Promise<string> {
  const { id } = await database
    .insertInto('barns')
    .values({ ...values, companyId })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateBarnRow(database: Database, { id, companyId, ...values }: BarnRow): Promise<void> {
  await database.updateTable('barns').set(values).where('companyId', '=', companyId).where('id', '=', id).execute();
}

export async function deleteBarnRow(database: Database, companyId: string, id: string): Promise<void> {
  await database.deleteFrom('barns').where('companyId', '=', companyId).where('id', '=', id).execute();
}

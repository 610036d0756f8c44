import { requireRecord } from '@fanstead/domain/errors';
import { sortByName } from '@fanstead/domain/names';
import type { Company, CompanyRequest } from '@fanstead/domain/schemas/company';
import type { Database } from '../../database/connection';

export async function findAllCompanies(database: Database): Promise<Company[]> {
  return sortByName(await database.selectFrom('companies').selectAll().execute());
}

export function getCompany(database: Database, id: string): Promise<Company> {
  return database.selectFrom('companies').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

/** Serializes the transactions that change a company's members or invitations. It blocks no foreign key check. */
export async function lockCompany(transaction: Database, id: string): Promise<Company> {
  const query = transaction.selectFrom('companies').selectAll().where('id', '=', id).forNoKeyUpdate();
  return requireRecord(await query.executeTakeFirst(), 'company', id);
}

export function insertCompany(database: Database, company: Omit<Company, 'id'>): Promise<Company> {
  return database.insertInto('companies').values(company).returningAll().executeTakeFirstOrThrow();
}

export function updateCompany(database: Database, id: string, changes: Partial<CompanyRequest>): Promise<Company> {
  return database.updateTable('companies').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

import type { Collection } from '@fanstead/domain/schemas/events';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { lockCompany } from './companies/repository';

/**
 * Runs `change` in a transaction and, after the commit, announces that `collections` changed. The lock on
 * the company's row serializes these changes, so a rule that `change` checks still holds at the commit.
 */
export async function changeRecords<T>(
  { database, deviceCache, realtime }: ServerContext,
  companyId: string,
  collections: Collection[],
  change: (transaction: Database) => Promise<T>,
): Promise<T> {
  const result = await database.transaction().execute(async (transaction) => {
    await lockCompany(transaction, companyId);
    return change(transaction);
  });
  if (collections.includes('devices')) deviceCache.invalidateCompany(companyId);
  realtime.publishRecordsChanged(companyId, collections);
  return result;
}

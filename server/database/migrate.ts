import { Migrator, sql } from 'kysely';
import type { Migration } from 'kysely';
import type { ServerDependencies } from '../context';
import { createDatabase } from './connection';
import { ACCOUNTS_SQL } from './migrations/0001-accounts';
import { BARNS_AND_DEVICES_SQL } from './migrations/0002-barnsAndDevices';
import { TELEMETRY_SQL } from './migrations/0003-telemetry';
import { COMMANDS_SQL } from './migrations/0004-commands';
import { GROUPS_SQL } from './migrations/0005-groups';
import { PROGRAMS_SQL } from './migrations/0006-programs';
import { ROLLUPS_SQL } from './migrations/0007-rollups';
import { ALARMS_SQL } from './migrations/0008-alarms';

function createMigration(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}

// A released migration is never edited: a change to the schema is a new entry.
const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts': createMigration(ACCOUNTS_SQL),
  '0002-barnsAndDevices': createMigration(BARNS_AND_DEVICES_SQL),
  '0003-telemetry': createMigration(TELEMETRY_SQL),
  '0004-commands': createMigration(COMMANDS_SQL),
  '0005-groups': createMigration(GROUPS_SQL),
  '0006-programs': createMigration(PROGRAMS_SQL),
  '0007-rollups': createMigration(ROLLUPS_SQL),
  '0008-alarms': createMigration(ALARMS_SQL),
};

/** Applies the missing migrations in one transaction. Throws for a database that a later release has migrated. */
export async function migrateDatabase({ config, logger }: ServerDependencies): Promise<void> {
  // A pool without a response timeout, because a migration of a large table can take any time.
  const database = createDatabase(config.DATABASE_URL, logger);
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  await database.destroy();
  if (error) throw error;
}

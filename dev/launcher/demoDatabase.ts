import { createDatabase, type Database } from '@fanstead/server/database/connection';
import { formatDatabaseUrl } from '@fanstead/server/testing/temporaryDatabase';
import { sql } from 'kysely';
import { pino } from 'pino';
import { UsageError, type ServiceStack } from './runCommand';

export const DEMO_DATABASE_NAME = 'fanstead_dev';

// The database gets its final name only when it is complete, so an interrupted first run is simply repeated.
const SEEDING_DATABASE_NAME = 'fanstead_dev_seeding';

function createDatabaseError(problem: string, error: unknown): UsageError {
  const { message, code } = error as NodeJS.ErrnoException;
  return new UsageError(
    `${problem} (${message || code}). Set DATABASE_URL to a running server and a user who may create databases: postgres://user:password@localhost:5432`,
  );
}

/** Connects to the maintenance database of the PostgreSQL server at `DATABASE_URL`. */
export async function connectToPostgres(services: ServiceStack): Promise<Database> {
  try {
    const postgres = createDatabase(formatDatabaseUrl('postgres'), pino({ level: 'silent' }));
    services.add({ stop: () => postgres.destroy() });
    await sql`SELECT 1`.execute(postgres);
    return postgres;
  } catch (error) {
    throw createDatabaseError('Cannot connect to PostgreSQL', error);
  }
}

export async function hasDemoDatabase(postgres: Database): Promise<boolean> {
  const { rows } = await sql`SELECT 1 FROM pg_database WHERE datname = ${DEMO_DATABASE_NAME}`.execute(postgres);
  return rows.length > 0;
}

/** Creates the demo database. An existing one is replaced only after `seedDatabase` has succeeded. */
export async function createDemoDatabase(
  postgres: Database,
  seedDatabase: (databaseUrl: string) => Promise<void>,
): Promise<void> {
  async function executeStatement(statement: string): Promise<void> {
    try {
      await sql.raw(statement).execute(postgres);
    } catch (error) {
      throw createDatabaseError(`${statement} failed`, error);
    }
  }

  await executeStatement(`DROP DATABASE IF EXISTS ${SEEDING_DATABASE_NAME} WITH (FORCE)`);
  await executeStatement(`CREATE DATABASE ${SEEDING_DATABASE_NAME}`);
  await seedDatabase(formatDatabaseUrl(SEEDING_DATABASE_NAME));
  await executeStatement(`DROP DATABASE IF EXISTS ${DEMO_DATABASE_NAME} WITH (FORCE)`);
  await executeStatement(`ALTER DATABASE ${SEEDING_DATABASE_NAME} RENAME TO ${DEMO_DATABASE_NAME}`);
}

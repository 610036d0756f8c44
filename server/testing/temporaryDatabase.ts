import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { pino } from 'pino';
import { createDatabase } from '../database/connection';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Returns the URL of `databaseName` on the PostgreSQL server at `DATABASE_URL` (default: localhost). */
export function formatDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost');
  url.pathname = databaseName;
  return url.href;
}

async function executeAdminStatement(statement: string): Promise<void> {
  const database = createDatabase(formatDatabaseUrl('postgres'), pino({ level: 'silent' }));
  try {
    await sql.raw(statement).execute(database);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`${statement} failed on the PostgreSQL server at DATABASE_URL: ${message || code}`, {
      cause: error,
    });
  } finally {
    await database.destroy();
  }
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `fanstead_test_${randomBytes(8).toString('hex')}`;
  await executeAdminStatement(`CREATE DATABASE ${name}`);
  return { url: formatDatabaseUrl(name), drop: () => executeAdminStatement(`DROP DATABASE ${name} WITH (FORCE)`) };
}

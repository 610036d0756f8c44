import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';
import { formatDatabaseUrl } from '../testing/temporaryDatabase';
import { createDatabase } from './connection';
import { isDatabaseUnavailable } from './errors';

it('fails a query as unavailable when its connection stays silent', async () => {
  const database = createDatabase(formatDatabaseUrl('postgres'), pino({ level: 'silent' }), 200);
  onTestFinished(() => database.destroy());

  await expect(sql`SELECT pg_sleep(5)`.execute(database)).rejects.toSatisfy(isDatabaseUnavailable);
});

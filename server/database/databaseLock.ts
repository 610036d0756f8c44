import { setTimeout as waitForTimeout } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';

const ADVISORY_LOCK_KEY = 0x46_41_4e_53; // "FANS"
const CHECK_INTERVAL_MS = 1_000;
const QUERY_TIMEOUT_MS = 5_000;

/** The advisory lock that allows one server process per database. It is not held during an outage. */
export interface DatabaseLock {
  isHeld(): boolean;
  release(): Promise<void>;
}

async function connectWithLock(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: QUERY_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  client.on('error', () => {}); // The next check fails and reports the loss.
  try {
    await client.connect();
    // PostgreSQL frees the lock of a server that became unreachable without closing its connection.
    await client.query("SET idle_session_timeout = '20s'");
    const result = await client.query('SELECT 1 WHERE pg_try_advisory_lock($1)', [ADVISORY_LOCK_KEY]);
    if (result.rowCount === 0) throw new Error('another Fanstead server is running on it');
    return client;
  } catch (error) {
    await client.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot use the database at DATABASE_URL: ${message || code}`, { cause: error });
  }
}

/** Acquires the lock or throws. After a loss it retries every second. */
export async function acquireDatabaseLock(
  databaseUrl: string,
  logger: Logger,
  { onLost, onReacquired }: { onLost(): void; onReacquired(): void },
): Promise<DatabaseLock> {
  let client: pg.Client | null = await connectWithLock(databaseUrl);
  const abortController = new AbortController();

  async function checkLock(): Promise<void> {
    if (client !== null) {
      await client.query('SELECT 1');
      return;
    }
    client = await connectWithLock(databaseUrl);
    onReacquired();
    logger.info('database lock reacquired');
  }

  async function monitorLock(): Promise<void> {
    const { signal } = abortController;
    while (await waitForTimeout(CHECK_INTERVAL_MS, true, { signal }).catch(() => false)) {
      await checkLock().catch((error: Error) => {
        logger.error(`database lock not held: ${error.message}`);
        if (client === null) return;
        void client.end();
        client = null;
        onLost();
      });
    }
  }

  const monitoring = monitorLock();
  return {
    isHeld: () => client !== null,
    async release() {
      abortController.abort();
      await monitoring;
      await client?.end();
    },
  };
}

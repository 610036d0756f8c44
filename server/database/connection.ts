import { Socket } from 'node:net';
import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { PreparingClient } from './preparedStatements';
import type { Tables } from './tables';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5_000;

/** The connection pool or a transaction. */
export type Database = Kysely<Tables>;

// Like psql, connect as the operating-system user when the URL names none. pg only reads $USER.
pg.defaults.user ??= userInfo().username;

/** Rows carry `timestamptz` as ISO 8601 strings and `bigint` (counts) as numbers, as the API records do. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { TIMESTAMPTZ, INT8 } = pg.types.builtins;
  const parseDate: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(TIMESTAMPTZ, (text: string) => parseDate(text).toISOString());
  types.setTypeParser(INT8, Number);
  return types;
}

/** pg's `query_timeout` would return the dead connection to the pool, so the socket itself times out. */
function createSocket(responseTimeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(responseTimeoutMs, () => socket.destroy());
}

/** With a `responseTimeoutMs`, a query fails when its connection stays silent for that long. */
export function createDatabase(databaseUrl: string, logger: Logger, responseTimeoutMs = 0): Database {
  const pool = new pg.Pool({
    Client: PreparingClient,
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    stream: () => createSocket(responseTimeoutMs),
    types: createTypeParsers(),
  });
  // An `error` event without a listener ends the process. The pool repeats the errors of its idle clients.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn(`database connection lost: ${error.message}`)),
  );
  pool.on('error', () => {});
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

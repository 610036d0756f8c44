// Each function inserts rows directly, so a test depends only on the routes that it calls.
import { randomUUID } from 'node:crypto';
import type { Protocol } from '@fanstead/domain/schemas/controller';
import type { Role } from '@fanstead/domain/schemas/common';
import { formatTimestamp } from '@fanstead/domain/time';
import type { Insertable, Selectable } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { signAccessToken } from '../features/auth/accessTokens';
import { hashSecret } from '../secrets';
import type { Clock } from '../time/clock';
import { createApiClient } from './apiClient';
import type { ApiClient } from './apiClient';

type Row<Name extends keyof Tables> = Selectable<Tables[Name]>;
type Overrides<Name extends keyof Tables> = Partial<Insertable<Tables[Name]>>;

/** A server in this process, or in another one, whose device cache is then inaccessible. */
export interface FixtureServer {
  database: Database;
  clock: Clock;
  httpUrl: string;
  context: Pick<ServerContext, 'config' | 'clock'> & Partial<Pick<ServerContext, 'deviceCache'>>;
}

export type TestBarn = Row<'barns'> & { floorId: string };
export type TestDevice = Row<'devices'>;
export type TestCredential = Row<'controllers'> & { password: string };

export interface TestMember extends Row<'users'> {
  companyId: string;
  sessionId: string;
  /** Sends `X-Company-Id` and a token that is valid at the clock's current time. */
  api: ApiClient;
  createAccessToken(): Promise<string>;
  createHeaders(): Promise<Record<string, string>>;
}

function getTimestamp(server: FixtureServer): string {
  return formatTimestamp(server.clock.getTimeMs());
}

export function createCompany(
  server: FixtureServer,
  overrides: Overrides<'companies'> = {},
): Promise<Row<'companies'>> {
  const values = { name: 'Test Farm', timezone: 'UTC', createdAt: getTimestamp(server), ...overrides };
  return server.database.insertInto('companies').values(values).returningAll().executeTakeFirstOrThrow();
}

/** Creates a signed-in user. Pass `passwordHash` for a test that signs in with a password. */
export async function createMember(
  server: FixtureServer,
  companyId: string,
  role: Role,
  overrides: Overrides<'users'> = {},
): Promise<TestMember> {
  const { database } = server;
  const createdAt = getTimestamp(server);
  const email = `${role}-${randomUUID()}@example.com`;
  const user = await database
    .insertInto('users')
    .values({ email, passwordHash: '', displayName: `Test ${role}`, language: 'en', createdAt, ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
  const sessionId = randomUUID();
  await database.insertInto('memberships').values({ companyId, userId: user.id, role }).execute();
  await database.insertInto('sessions').values({ id: sessionId, userId: user.id, lastUsedAt: createdAt }).execute();

  function createAccessToken(): Promise<string> {
    return signAccessToken(server.context, sessionId);
  }

  async function createHeaders(): Promise<Record<string, string>> {
    return { Authorization: `Bearer ${await createAccessToken()}`, 'X-Company-Id': companyId };
  }

  return {
    ...user,
    companyId,
    sessionId,
    api: createApiClient(server, createHeaders),
    createAccessToken,
    createHeaders,
  };
}

export async function createBarn(
  server: FixtureServer,
  companyId: string,
  overrides: Overrides<'barns'> = {},
): Promise<TestBarn> {
  const { database } = server;
  const floorId = randomUUID();
  const barn = await database
    .insertInto('barns')
    .values({ companyId, name: `Barn ${floorId.slice(0, 8)}`, species: 'cattle', ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
  await database.insertInto('floors').values({ id: floorId, companyId, barnId: barn.id, label: '1' }).execute();
  return { ...barn, floorId };
}

/** Creates a variable-speed fan unless `overrides` say otherwise. */
export async function createDevice(
  server: FixtureServer,
  barn: Pick<TestBarn, 'id' | 'companyId'>,
  overrides: Overrides<'devices'> = {},
): Promise<TestDevice> {
  const { id: barnId, companyId } = barn;
  const type = overrides.type ?? 'fan';
  const hardwareId = `${type}-${randomUUID().slice(0, 8)}`;
  const device = await server.database
    .insertInto('devices')
    .values({ companyId, barnId, type, name: hardwareId, hardwareId, createdAt: getTimestamp(server), ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
  server.context.deviceCache?.invalidateCompany(companyId);
  return device;
}

export async function createCredential(
  server: FixtureServer,
  companyId: string,
  protocol: Protocol = 'native',
): Promise<TestCredential> {
  const username = `${protocol}-${randomUUID().slice(0, 8)}`;
  const password = randomUUID();
  const passwordHash = hashSecret(password);
  const controller = await server.database
    .insertInto('controllers')
    .values({ companyId, name: username, protocol, username, passwordHash, createdAt: getTimestamp(server) })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...controller, password };
}

import type { Role } from '@fanstead/domain/schemas/common';
import { sql } from 'kysely';
import type { SendMailOptions } from 'nodemailer';
import { hashPassword } from '../features/auth/passwords';
import { createApiClient } from './apiClient';
import type { ApiClient } from './apiClient';
import { createCompany, createMember } from './fixtures';
import type { TestMember } from './fixtures';
import type { TestServer } from './testServer';

export const TEST_PASSWORD = 'test-password';
const testPasswordHash = hashPassword(TEST_PASSWORD);

/** Creates a company with one member, who can sign in with `TEST_PASSWORD`. */
export async function createAccount(
  server: TestServer,
  role: Role = 'admin',
  overrides: Parameters<typeof createMember>[3] = {},
): Promise<TestMember> {
  const company = await createCompany(server);
  return createMember(server, company.id, role, { passwordHash: await testPasswordHash, ...overrides });
}

export function createTokenClient(server: TestServer, accessToken: string): ApiClient {
  return createApiClient(server, async () => ({ Authorization: `Bearer ${accessToken}` }));
}

export const TRUSTED_PROXY_ENVIRONMENT = { TRUSTED_PROXIES: '127.0.0.1' };
let proxiedClientCount = 0;

/** Creates a client without a token whose `X-Forwarded-For` names a new address, so it has its own rate limits. */
export function createProxiedClient(server: TestServer): ApiClient {
  const ipAddress = `2001:db8:${++proxiedClientCount}::1`;
  return createApiClient(server, async () => ({ 'X-Forwarded-For': ipAddress }));
}

/** Waits for the outbox and returns the mails that `recipient` has received, oldest first. */
export async function getMails(server: TestServer, recipient: string): Promise<SendMailOptions[]> {
  await server.context.mailOutbox.deliverDueMails();
  return server.sentMails.filter(({ to }) => to === recipient);
}

/** Returns the code in the link of the latest mail to `recipient`. */
export async function getMailedCode(server: TestServer, recipient: string): Promise<string> {
  const mails = await getMails(server, recipient);
  return String(mails.at(-1)?.text).match(/\?code=([\w-]+)/)![1]!;
}

/** Returns the content of every table as text, as a database dump would contain it. */
export async function dumpDatabase({ database }: TestServer): Promise<string> {
  const tables = await database.introspection.getTables();
  const results = await Promise.all(tables.map(({ name }) => sql<object>`TABLE ${sql.table(name)}`.execute(database)));
  return results.flatMap(({ rows }) => rows.flatMap((row) => Object.values(row))).join('\n');
}

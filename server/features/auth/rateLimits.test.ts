import { MINUTE_MS } from '@fanstead/domain/time';
import { hash } from '@node-rs/argon2';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApiClient } from '../../testing/apiClient';
import {
  createAccount,
  createProxiedClient,
  TEST_PASSWORD,
  TRUSTED_PROXY_ENVIRONMENT,
} from '../../testing/testAccounts';
import { startTestServer } from '../../testing/testServer';

// The lowest argon2 cost keeps hundreds of failed sign-ins fast.
const passwordHash = await hash(TEST_PASSWORD, { memoryCost: 8, timeCost: 1 });
const UNKNOWN_CODE = 'AAAA-BBBB-CCCC-DDDD';

let server, client, account;

beforeAll(async () => {
  server = await startTestServer({ environment: TRUSTED_PROXY_ENVIRONMENT });
});
afterAll(() => server.close());
beforeEach(async () => {
  client = createProxiedClient(server);
  account = await createAccount(server, 'admin', { passwordHash });
});

function signIn(api, { email }, password = TEST_PASSWORD) {
  return api.post('/auth/login', { email, password });
}

function runConcurrently(count, runTask) {
  return Promise.all(Array.from({ length: count }, (_value, index) => runTask(index)));
}

function failSignIns(count, api, targetAccount) {
  return runConcurrently(count, () => signIn(api, targetAccount, 'wrong'));
}

function createForwardedClient(forwardedFor) {
  return createApiClient(server, async () => ({ 'X-Forwarded-For': forwardedFor }));
}

describe('sign-in rate limit', () => {
  it('verifies only 10 of 15 concurrent wrong passwords', async () => {
    const responses = await failSignIns(15, client, account);

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(5);
  });

  it('refuses the correct password for 15 min after 10 failures', async () => {
    const startMs = Date.now();
    vi.setSystemTime(startMs);
    onTestFinished(() => void vi.useRealTimers());
    await failSignIns(10, client, account);

    vi.setSystemTime(startMs + 14 * MINUTE_MS);
    expect((await signIn(client, account)).body).toMatchObject({ code: 'rateLimited', params: { retryAfterS: 60 } });
    vi.setSystemTime(startMs + 15 * MINUTE_MS);
    expect((await signIn(client, account)).status).toBe(200);
  });

  it('does not count successful sign-ins', async () => {
    await failSignIns(9, client, account);
    await signIn(client, account);

    expect((await signIn(client, account)).status).toBe(200);
  });

  it('does not let one address block the account for other addresses', async () => {
    await failSignIns(60, createProxiedClient(server), account);

    expect((await signIn(client, account)).status).toBe(200);
  });

  it("blocks every address but the account's last one after 50 failures from several addresses", async () => {
    await signIn(client, account);

    await runConcurrently(5, () => failSignIns(10, createProxiedClient(server), account));

    expect((await signIn(createProxiedClient(server), account)).status).toBe(429);
    expect((await signIn(client, account)).status).toBe(200);
  });

  it('blocks an address after 50 failures, except for the accounts that used it last', async () => {
    await signIn(client, account);

    await runConcurrently(5, async () =>
      failSignIns(10, client, await createAccount(server, 'admin', { passwordHash })),
    );

    expect((await signIn(client, { email: 'unknown@example.com' })).status).toBe(429);
    expect((await signIn(client, account)).status).toBe(200);
  });

  it('counts an IPv6 /64 prefix as one address', async () => {
    await failSignIns(10, createForwardedClient('2001:db8:ffff::1'), account);

    expect((await signIn(createForwardedClient('2001:db8:ffff::2'), account)).status).toBe(429);
  });

  it('uses only the X-Forwarded-For entry that the trusted proxy appended', async () => {
    await failSignIns(10, createForwardedClient('192.0.2.1, 198.51.100.7'), account);

    expect((await signIn(createForwardedClient('192.0.2.2, 198.51.100.7'), account)).status).toBe(429);
  });

  it('ignores X-Forwarded-For without TRUSTED_PROXIES', async () => {
    const directServer = await startTestServer();
    onTestFinished(() => directServer.close());
    const directAccount = await createAccount(directServer, 'admin', { passwordHash });

    await failSignIns(10, createProxiedClient(directServer), directAccount);

    expect((await signIn(createProxiedClient(directServer), directAccount)).status).toBe(429);
  });
});

describe('other rate limits', () => {
  it.each(['/auth/invitation/preview', '/auth/invitation/accept', '/auth/reset/confirm'])(
    'refuses %s after 20 wrong codes',
    async (path) => {
      const body = { code: UNKNOWN_CODE, password: 'new-password' };
      await runConcurrently(19, () => client.post(path, body));

      expect((await client.post(path, body)).status).toBe(400);
      expect((await client.post(path, body)).status).toBe(429);
    },
  );

  it('refuses a password change after 10 wrong current passwords', async () => {
    const body = { currentPassword: 'wrong', newPassword: 'new-password' };
    await runConcurrently(10, () => account.api.post('/profile/password', body));

    expect((await account.api.post('/profile/password', body)).status).toBe(429);
  });

  it('refuses the 21st reset request of an address', async () => {
    await runConcurrently(20, (index) => client.post('/auth/reset', { email: `unknown-${index}@example.com` }));

    expect((await client.post('/auth/reset', { email: account.email })).status).toBe(429);
  });

  it('refuses the 101st invitation request of a company', async () => {
    await runConcurrently(100, () => account.api.post('/invitations', { email: account.email, role: 'viewer' }));

    expect((await account.api.post('/invitations', { email: 'new@example.com', role: 'viewer' })).status).toBe(429);
  });
});

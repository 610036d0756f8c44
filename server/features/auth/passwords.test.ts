import { HOUR_MS, SECOND_MS } from '@fanstead/domain/time';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createAccount,
  createProxiedClient,
  dumpDatabase,
  getMailedCode,
  getMails,
  TEST_PASSWORD,
  TRUSTED_PROXY_ENVIRONMENT,
} from '../../testing/testAccounts';
import { startTestServer } from '../../testing/testServer';
import { connectTestSocket } from '../../testing/testSocket';

let server, publicApi, account;

beforeAll(async () => {
  server = await startTestServer({ environment: TRUSTED_PROXY_ENVIRONMENT });
});
afterAll(() => server.close());
beforeEach(async () => {
  publicApi = createProxiedClient(server);
  account = await createAccount(server);
});

function signIn(password) {
  return publicApi.post('/auth/login', { email: account.email, password });
}

async function requestResetCode() {
  await publicApi.post('/auth/reset', { email: account.email });
  return getMailedCode(server, account.email);
}

function confirmReset(code, password = 'new-password') {
  return publicApi.post('/auth/reset/confirm', { code, password });
}

function changePassword(currentPassword, newPassword = 'new-password') {
  return account.api.post('/profile/password', { currentPassword, newPassword });
}

describe('password reset', () => {
  it("mails a link under PUBLIC_URL and a code for typing, in the user's language", async () => {
    await account.api.patch('/profile', { language: 'tr' });

    await publicApi.post('/auth/reset', { email: account.email });

    const [mail] = await getMails(server, account.email);
    expect(mail.subject).toBe('Fanstead şifrenizi sıfırlayın');
    expect(mail.text).toMatch(/^https:\/\/fanstead\.example\.com\/reset\?code=\w{16}&lang=tr$/m);
    expect(mail.text).toMatch(/^\w{4}-\w{4}-\w{4}-\w{4}$/m);
  });

  it('answers an unknown address like a known one and sends no mail', async () => {
    const knownResponse = await publicApi.post('/auth/reset', { email: account.email });
    const unknownResponse = await publicApi.post('/auth/reset', { email: 'unknown@example.com' });

    expect([knownResponse.status, unknownResponse.status]).toEqual([204, 204]);
    expect(await getMails(server, 'unknown@example.com')).toEqual([]);
  });

  it('replaces the password and signs the user in', async () => {
    const response = await confirmReset(await requestResetCode());

    expect(response.body).toMatchObject({ accessToken: expect.any(String), user: { id: account.id } });
    expect((await signIn(TEST_PASSWORD)).status).toBe(401);
    expect((await signIn('new-password')).status).toBe(200);
  });

  it('revokes the earlier sessions and closes their sockets', async () => {
    const { socket } = await connectTestSocket(server, account);

    await confirmReset(await requestResetCode());

    expect((await account.api.get('/profile')).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('refuses a reused code', async () => {
    const code = await requestResetCode();
    await confirmReset(code);

    expect(await confirmReset(code, 'another-password')).toMatchObject({ status: 400, body: { code: 'invalidCode' } });
  });

  it('accepts one of two concurrent uses of a code', async () => {
    const code = await requestResetCode();

    const responses = await Promise.all([confirmReset(code), confirmReset(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('expires a code after 1 hour', async () => {
    const olderCode = await requestResetCode();
    await server.clock.jump(SECOND_MS);
    const newerCode = await requestResetCode();

    await server.clock.jump(HOUR_MS - SECOND_MS);

    expect(await confirmReset(olderCode)).toMatchObject({ status: 400, body: { code: 'invalidCode' } });
    expect((await confirmReset(newerCode)).status).toBe(200);
  });

  it('mails at most 5 codes per hour and keeps the first one valid', async () => {
    const firstCode = await requestResetCode();

    await Promise.all(Array.from({ length: 6 }, requestResetCode));

    expect(await getMails(server, account.email)).toHaveLength(5);
    expect((await confirmReset(firstCode)).status).toBe(200);
  });

  it('keeps the code valid after refusing a short password', async () => {
    const code = await requestResetCode();

    expect((await confirmReset(code, 'short')).body.params).toEqual({ field: 'password' });
    expect((await confirmReset(code)).status).toBe(200);
  });

  it('does not store the code', async () => {
    const code = await requestResetCode();

    expect(await dumpDatabase(server)).not.toContain(code);
  });
});

describe('password change', () => {
  it('replaces the password', async () => {
    await changePassword(TEST_PASSWORD);

    expect((await signIn(TEST_PASSWORD)).status).toBe(401);
    expect((await signIn('new-password')).status).toBe(200);
  });

  it('refuses a wrong current password', async () => {
    expect(await changePassword('wrong')).toMatchObject({ status: 400, body: { code: 'wrongPassword' } });
  });

  it("revokes every session except the caller's", async () => {
    const { refreshToken } = (await signIn(TEST_PASSWORD)).body;

    await changePassword(TEST_PASSWORD);

    expect((await publicApi.post('/auth/refresh', { refreshToken })).status).toBe(401);
    expect((await account.api.get('/profile')).status).toBe(200);
  });

  it('revokes the reset codes', async () => {
    const code = await requestResetCode();

    await changePassword(TEST_PASSWORD);

    expect((await confirmReset(code)).body.code).toBe('invalidCode');
  });

  it.each([
    [9, 400],
    [10, 204],
    [128, 204],
    [129, 400],
  ])('answers a new password of %i characters with status %i', async (length, status) => {
    expect((await changePassword(TEST_PASSWORD, 'p'.repeat(length))).status).toBe(status);
  });
});

import { DAY_MS, MINUTE_MS, SECOND_MS } from '@fanstead/domain/time';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createApiClient } from '../../testing/apiClient';
import { createAccount, createTokenClient, TEST_PASSWORD } from '../../testing/testAccounts';
import { startTestServer } from '../../testing/testServer';
import { connectTestSocket } from '../../testing/testSocket';
import { hashPassword } from './passwords';

let server, publicApi, account;

beforeAll(async () => {
  server = await startTestServer();
  publicApi = createApiClient(server);
});
afterAll(() => server.close());
beforeEach(async () => {
  account = await createAccount(server, 'operator');
});

async function signIn() {
  return (await publicApi.post('/auth/login', { email: account.email, password: TEST_PASSWORD })).body;
}

function refreshSession({ refreshToken }) {
  return publicApi.post('/auth/refresh', { refreshToken });
}

async function getProfileStatus({ accessToken }) {
  return (await createTokenClient(server, accessToken).get('/profile')).status;
}

function connectSocket({ accessToken }) {
  return connectTestSocket(server, { companyId: account.companyId, createAccessToken: async () => accessToken });
}

describe('sign-in', () => {
  it('answers with the tokens, the profile and the memberships', async () => {
    expect(await signIn()).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user: { id: account.id, email: account.email, displayName: 'Test operator', language: 'en', tempUnit: 'C' },
      memberships: [
        {
          companyId: account.companyId,
          companyName: 'Test Farm',
          timezone: 'UTC',
          role: 'operator',
          alarmMailEnabled: true,
          activeAlarmCount: 0,
        },
      ],
    });
  });

  it('answers a wrong password and an unknown address identically', async () => {
    const wrongPassword = await publicApi.post('/auth/login', { email: account.email, password: 'wrong' });
    const unknownAddress = await publicApi.post('/auth/login', { email: 'unknown@example.com', password: 'wrong' });

    expect(wrongPassword).toMatchObject({ status: 401, body: { code: 'invalidCredentials' } });
    expect(unknownAddress).toMatchObject({ status: 401, body: wrongPassword.body });
  });

  it('ignores whitespace and case in the address, including the Turkish capital İ', async () => {
    await createAccount(server, 'viewer', { email: 'irrigation@example.com' });

    const response = await publicApi.post('/auth/login', {
      email: ' İrrIgation@Example.com ',
      password: TEST_PASSWORD,
    });

    expect(response.status).toBe(200);
  });

  it('accepts a password in another Unicode normalization form', async () => {
    const { email } = await createAccount(server, 'viewer', { passwordHash: await hashPassword('L\u00FCfter-12345') });

    const response = await publicApi.post('/auth/login', { email, password: 'Lu\u0308fter-12345' });

    expect(response.status).toBe(200);
  });

  it('hashes passwords with argon2id', () => {
    expect(account.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  it('expires the access token after 15 min', async () => {
    const session = await signIn();

    await server.clock.jump(15 * MINUTE_MS - SECOND_MS);
    expect(await getProfileStatus(session)).toBe(200);
    await server.clock.jump(SECOND_MS);
    expect(await getProfileStatus(session)).toBe(401);
  });
});

describe('token refresh', () => {
  it('issues a valid access token and another refresh token', async () => {
    const session = await signIn();
    await server.clock.jump(15 * MINUTE_MS);

    const { body: renewedSession } = await refreshSession(session);

    expect(await getProfileStatus(renewedSession)).toBe(200);
    expect(renewedSession.refreshToken).not.toBe(session.refreshToken);
  });

  it('accepts the same token again a day after a lost response', async () => {
    const session = await signIn();
    await refreshSession(session);
    await server.clock.jump(DAY_MS);

    const retry = await refreshSession(session);

    expect(retry.status).toBe(200);
    expect((await refreshSession(retry.body)).status).toBe(200);
  });

  it('keeps a successor valid when a delayed duplicate of its request arrives', async () => {
    const session = await signIn();
    const { body: successor } = await refreshSession(session);

    await refreshSession(session);

    expect((await refreshSession(successor)).status).toBe(200);
  });

  it('refuses a token and its other successors once one successor was used', async () => {
    const session = await signIn();
    const { body: lostSuccessor } = await refreshSession(session);
    const { body: successor } = await refreshSession(session);

    await refreshSession(successor);

    expect(await refreshSession(session)).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
    expect((await refreshSession(lostSuccessor)).status).toBe(401);
  });

  it('expires a session 90 days after its last use', async () => {
    const session = await signIn();
    await server.clock.jump(89 * DAY_MS);
    const firstRenewal = await refreshSession(session);

    await server.clock.jump(90 * DAY_MS - SECOND_MS);
    const secondRenewal = await refreshSession(firstRenewal.body);
    expect(secondRenewal.status).toBe(200);
    await server.clock.jump(90 * DAY_MS);
    expect((await refreshSession(secondRenewal.body)).status).toBe(401);
  });

  it('does not store the refresh token', async () => {
    const { refreshToken } = await signIn();

    const rows = await server.database.selectFrom('refreshTokens').selectAll().execute();

    expect(JSON.stringify(rows)).not.toContain(refreshToken);
  });

  it('lets a socket reconnect after its token expired, but only with a refreshed token', async () => {
    const session = await signIn();
    const { socket } = await connectSocket(session);

    await server.clock.jump(15 * MINUTE_MS);

    await expect.poll(() => socket.connected).toBe(false);
    await expect(connectSocket(session)).rejects.toMatchObject({ data: { code: 'unauthenticated' } });
    const reconnection = await connectSocket((await refreshSession(session)).body);
    expect(reconnection.socket.connected).toBe(true);
  });
});

describe('sign-out', () => {
  it('revokes both tokens and closes the socket', async () => {
    const session = await signIn();
    const { socket } = await connectSocket(session);

    await publicApi.post('/auth/logout', { refreshToken: session.refreshToken });

    expect(await getProfileStatus(session)).toBe(401);
    expect((await refreshSession(session)).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('keeps the other sessions of the user', async () => {
    const [session, otherSession] = [await signIn(), await signIn()];

    await publicApi.post('/auth/logout', { refreshToken: session.refreshToken });

    expect(await getProfileStatus(otherSession)).toBe(200);
  });

  it('answers 204 for an unknown token', async () => {
    expect((await publicApi.post('/auth/logout', { refreshToken: 'unknown' })).status).toBe(204);
  });
});

describe('profile', () => {
  it('changes only the given fields', async () => {
    await account.api.patch('/profile', { displayName: '  Night   shift ', tempUnit: 'F' });

    expect((await account.api.get('/profile')).body).toEqual({
      id: account.id,
      email: account.email,
      displayName: 'Night shift',
      language: 'en',
      tempUnit: 'F',
    });
  });

  it('ignores fields that are not editable', async () => {
    const response = await account.api.patch('/profile', { language: 'ar', email: 'other@example.com' });

    expect(response.body).toMatchObject({ language: 'ar', email: account.email });
  });

  it.each([{}, { displayName: ' ' }, { language: 'fr' }, { tempUnit: 'K' }])('refuses the body %j', async (body) => {
    expect((await account.api.patch('/profile', body)).status).toBe(400);
  });
});

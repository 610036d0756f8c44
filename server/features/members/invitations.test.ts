import { randomUUID } from 'node:crypto';
import { DAY_MS, SECOND_MS } from '@fanstead/domain/time';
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

const INVALID_CODE_RESPONSE = { status: 400, body: { code: 'invalidCode' } };

let server, publicApi, admin, email;

beforeAll(async () => {
  server = await startTestServer({ environment: TRUSTED_PROXY_ENVIRONMENT });
});
afterAll(() => server.close());
beforeEach(async () => {
  publicApi = createProxiedClient(server);
  admin = await createAccount(server);
  email = `invited-${randomUUID()}@example.com`;
});

async function inviteUser(overrides = {}, inviter = admin) {
  const { body: invitation } = await inviter.api.post('/invitations', { email, role: 'operator', ...overrides });
  return { id: invitation.id, code: await getMailedCode(server, invitation.email) };
}

function previewInvitation(code) {
  return publicApi.post('/auth/invitation/preview', { code });
}

function acceptInvitation(code) {
  return publicApi.post('/auth/invitation/accept', { code, displayName: 'New user', password: 'new-password' });
}

describe('inviting', () => {
  it('lists the invitation without its code', async () => {
    const { id } = await inviteUser({ email: ` ${email.toUpperCase()} ` });

    expect((await admin.api.get('/invitations')).body).toEqual([
      { id, companyId: admin.companyId, email, role: 'operator', language: 'en', expiresAt: expect.any(String) },
    ]);
  });

  it('does not store the code', async () => {
    const { code } = await inviteUser();

    expect(await dumpDatabase(server)).not.toContain(code);
  });

  it.each([
    ['en', 'Invitation to Test Farm on Fanstead', 'ltr'],
    ['tr', 'Fanstead daveti: Test Farm', 'ltr'],
    ['ar', 'دعوة للانضمام إلى Test Farm على Fanstead', 'rtl'],
    ['ru', 'Приглашение в хозяйство «Test Farm» в Fanstead', 'ltr'],
    ['de', 'Einladung zum Betrieb „Test Farm“ in Fanstead', 'ltr'],
  ])('writes the mail in the requested language %s', async (language, subject, direction) => {
    await inviteUser({ language });

    expect(await getMails(server, email)).toMatchObject([
      { subject, html: expect.stringContaining(`<html lang="${language}" dir="${direction}">`) },
    ]);
  });

  it("defaults to the inviting admin's language", async () => {
    await admin.api.patch('/profile', { language: 'tr' });

    await inviteUser();

    expect(await getMails(server, email)).toMatchObject([{ subject: 'Fanstead daveti: Test Farm' }]);
  });

  it("uses an existing user's language without revealing it to the admin", async () => {
    await createAccount(server, 'viewer', { email, language: 'tr' });

    const response = await admin.api.post('/invitations', { email, role: 'viewer', language: 'de' });

    expect(response.body.language).toBe('de');
    expect(await getMails(server, email)).toMatchObject([{ subject: 'Fanstead daveti: Test Farm' }]);
  });

  it('refuses the address of a member', async () => {
    const response = await admin.api.post('/invitations', { email: admin.email, role: 'viewer' });

    expect(response).toMatchObject({ status: 409, body: { code: 'alreadyMember', params: { email: admin.email } } });
  });

  it('replaces an earlier invitation of the same address', async () => {
    const { code } = await inviteUser({ role: 'admin' });

    await inviteUser({ role: 'viewer' });

    expect(await acceptInvitation(code)).toMatchObject(INVALID_CODE_RESPONSE);
    expect((await admin.api.get('/invitations')).body).toMatchObject([{ role: 'viewer' }]);
  });

  it('resends an expired invitation with a new code', async () => {
    const { id, code } = await inviteUser();
    await server.clock.jump(8 * DAY_MS);

    await admin.api.post(`/invitations/${id}/resend`);

    expect(await acceptInvitation(code)).toMatchObject(INVALID_CODE_RESPONSE);
    expect((await acceptInvitation(await getMailedCode(server, email))).status).toBe(200);
  });

  it('revokes the code of a canceled invitation', async () => {
    const { id, code } = await inviteUser();

    await admin.api.delete(`/invitations/${id}`);

    expect(await acceptInvitation(code)).toMatchObject(INVALID_CODE_RESPONSE);
  });
});

describe('accepting', () => {
  it('previews the company and the role', async () => {
    const { code } = await inviteUser();

    const response = await previewInvitation(code);

    expect(response.body).toEqual({ email, companyName: 'Test Farm', role: 'operator', hasAccount: false });
  });

  it('creates and signs in a new user', async () => {
    const { code } = await inviteUser({ language: 'ru' });

    const response = await acceptInvitation(code);

    expect(response.body.session).toMatchObject({
      user: { email, displayName: 'New user', language: 'ru' },
      memberships: [{ companyId: admin.companyId, role: 'operator' }],
    });
    expect((await publicApi.post('/auth/login', { email, password: 'new-password' })).status).toBe(200);
  });

  it('requires a password from a new user and keeps the code valid', async () => {
    const { code } = await inviteUser();

    const response = await publicApi.post('/auth/invitation/accept', { code, displayName: 'New user' });

    expect(response).toMatchObject({ status: 400, body: { params: { field: 'password' } } });
    expect((await acceptInvitation(code)).status).toBe(200);
  });

  it('neither changes nor signs in an existing account', async () => {
    await createAccount(server, 'viewer', { email });
    const { code } = await inviteUser();

    const response = await acceptInvitation(code);

    expect(response.body).toEqual({ companyId: admin.companyId, email, session: null });
    const { body: session } = await publicApi.post('/auth/login', { email, password: TEST_PASSWORD });
    expect(session.user.displayName).toBe('Test viewer');
    expect(session.memberships).toHaveLength(2);
  });

  it('notifies the open apps of the admin and of an existing user', async () => {
    const userSocket = await connectTestSocket(server, await createAccount(server, 'viewer', { email }));
    const { code } = await inviteUser();
    const adminSocket = await connectTestSocket(server, admin);

    await acceptInvitation(code);

    expect(await adminSocket.getEvents('recordsChanged')).toEqual([{ collections: ['members', 'invitations'] }]);
    expect(await userSocket.getEvents('recordsChanged')).toEqual([{ collections: ['memberships'] }]);
  });

  it('refuses a reused code', async () => {
    const { code } = await inviteUser();
    await acceptInvitation(code);

    expect(await acceptInvitation(code)).toMatchObject(INVALID_CODE_RESPONSE);
  });

  it('accepts one of two concurrent uses of a code', async () => {
    const { code } = await inviteUser();

    const responses = await Promise.all([acceptInvitation(code), acceptInvitation(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('creates one user for the concurrently accepted invitations of two companies', async () => {
    const invitations = [await inviteUser(), await inviteUser({}, await createAccount(server))];

    await Promise.all(invitations.map(({ code }) => acceptInvitation(code)));

    const { body: session } = await publicApi.post('/auth/login', { email, password: 'new-password' });
    expect(session.memberships).toHaveLength(2);
  });

  it('expires a code after 7 days', async () => {
    const { code } = await inviteUser();

    await server.clock.jump(7 * DAY_MS - SECOND_MS);
    expect((await previewInvitation(code)).status).toBe(200);
    await server.clock.jump(SECOND_MS);
    expect(await acceptInvitation(code)).toMatchObject(INVALID_CODE_RESPONSE);
  });

  it('refuses an invitation code as a reset code', async () => {
    await createAccount(server, 'viewer', { email });
    const { code } = await inviteUser();

    const response = await publicApi.post('/auth/reset/confirm', { code, password: 'new-password' });

    expect(response).toMatchObject(INVALID_CODE_RESPONSE);
  });
});

describe('link page', () => {
  it.each(['invitation', 'reset'])('opens the app with the server address and shows the %s code', async (kind) => {
    const page = String((await publicApi.get(`/${kind}?code=ABCD2345EFGH6789&lang=de`)).body);

    expect(page).toContain(
      `href="fanstead://${kind}?code=ABCD2345EFGH6789&amp;server=https%3A%2F%2Ffanstead.example.com"`,
    );
    expect(page).toContain('Fanstead-App öffnen');
    expect(page).toContain('ABCD-2345-EFGH-6789');
  });

  it('reports a malformed code without repeating it', async () => {
    const response = await publicApi.get('/invitation?code=%3Cscript%3E&lang=%22');

    expect(response.status).toBe(400);
    expect(String(response.body)).toContain('This link is incomplete.');
    expect(String(response.body)).not.toMatch(/script/i);
  });

  it('opens the app without a code', async () => {
    expect(String((await publicApi.get('/open')).body)).toContain('href="fanstead://open"');
  });
});

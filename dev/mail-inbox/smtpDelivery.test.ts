// The server and its CLI, with the production mail transport, against an SMTP server on the loopback interface.
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { MINUTE_MS } from '@fanstead/domain/time';
import { createSmtpTransport } from '@fanstead/server/mail/smtpTransport';
import { createApiClient } from '@fanstead/server/testing/apiClient';
import { createTemporaryDatabase } from '@fanstead/server/testing/temporaryDatabase';
import { createAccount } from '@fanstead/server/testing/testAccounts';
import { startTestServer, TEST_ENVIRONMENT } from '@fanstead/server/testing/testServer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

let server, smtpServer, smtpUrl, admin, receivedMails, isSmtpAvailable;

function createSmtpError(responseCode, message) {
  return Object.assign(new Error(message), { responseCode });
}

beforeAll(async () => {
  smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) => callback(isSmtpAvailable ? null : createSmtpError(421, 'Unavailable')),
    onRcptTo: ({ address }, _session, callback) =>
      callback(address === 'unknown@example.com' ? createSmtpError(550, 'User unknown') : null),
    async onData(stream, _session, callback) {
      receivedMails.push(await simpleParser(stream));
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  smtpUrl = `smtp://127.0.0.1:${smtpServer.server.address().port}`;
  // The CLI sets expiry times by the system clock.
  server = await startTestServer({ startTime: new Date().toISOString(), mailTransport: createSmtpTransport(smtpUrl) });
});
afterAll(async () => {
  await server.close();
  await new Promise((resolve) => smtpServer.close(resolve));
});
beforeEach(async () => {
  receivedMails = [];
  isSmtpAvailable = true;
  admin = await createAccount(server);
});

async function inviteUser(email) {
  const response = await admin.api.post('/invitations', { email, role: 'viewer' });
  await server.context.mailOutbox.deliverDueMails();
  return response;
}

async function endOutage() {
  isSmtpAvailable = true;
  await server.clock.jump(MINUTE_MS);
}

function getRecipients() {
  return receivedMails.map(({ to }) => to.text);
}

describe('SMTP delivery', () => {
  it('starts without waiting for the retry job', async () => {
    await admin.api.post('/invitations', { email: 'new@example.com', role: 'viewer' });

    await expect.poll(getRecipients).toEqual(['new@example.com']);
  });

  it('accepts an invitation during an outage and delivers it afterwards', async () => {
    isSmtpAvailable = false;
    expect((await inviteUser('new@example.com')).status).toBe(201);
    expect(getRecipients()).toEqual([]);

    await endOutage();

    expect(getRecipients()).toEqual(['new@example.com']);
  });

  it('delivers no mail whose code was replaced or canceled during an outage', async () => {
    isSmtpAvailable = false;
    await inviteUser('repeated@example.com');
    await inviteUser('repeated@example.com');
    await admin.api.delete(`/invitations/${(await inviteUser('canceled@example.com')).body.id}`);

    await endOutage();

    expect(getRecipients()).toEqual(['repeated@example.com']);
  });

  it('drops the mail of a refused recipient and delivers the next one', async () => {
    await inviteUser('unknown@example.com');
    await inviteUser('new@example.com');

    expect(getRecipients()).toEqual(['new@example.com']);
    expect(await server.database.selectFrom('outboxMails').selectAll().execute()).toEqual([]);
  });

  it('keeps a company name with HTML and a line break as one line of text', async () => {
    await admin.api.patch('/company', { name: '<b>Farm</b>\r\nBcc: other@example.com' });

    await inviteUser('new@example.com');

    const [mail] = receivedMails;
    expect(mail.subject).toBe('Invitation to <b>Farm</b> Bcc: other@example.com on Fanstead');
    expect(mail.bcc).toBeUndefined();
    expect(mail.html).toContain('&lt;b&gt;Farm&lt;/b&gt; Bcc: other@example.com');
    expect(mail.html).not.toContain('<b>');
  });
});

describe('CLI', () => {
  const CREATE_ARGUMENTS = 'company create --name Riverside --timezone Europe/Istanbul --admin-email Owner@example.com';

  function runCli(argumentText, environment = {}) {
    const env = {
      ...process.env,
      ...TEST_ENVIRONMENT,
      DATABASE_URL: server.context.config.DATABASE_URL,
      SMTP_URL: smtpUrl,
      ...environment,
    };
    return promisify(execFile)(process.execPath, ['server/dist/cli.js', ...argumentText.split(' ')], { env });
  }

  function submitPrintedCode(path, stdout) {
    const [, code] = stdout.match(/^Code: (.+)$/m);
    return createApiClient(server).post(path, { code, displayName: 'Owner', password: 'new-password' });
  }

  it('creates a company and its first admin beside a running server', async () => {
    const { stdout } = await runCli(CREATE_ARGUMENTS);

    expect(receivedMails).toMatchObject([{ text: expect.stringContaining(stdout.match(/^Link: (.+)$/m)[1]) }]);
    expect((await submitPrintedCode('/auth/invitation/accept', stdout)).body.session).toMatchObject({
      user: { email: 'owner@example.com' },
      memberships: [{ companyName: 'Riverside', timezone: 'Europe/Istanbul', role: 'admin' }],
    });
  });

  it('migrates an empty database and prints the link during an SMTP outage', async () => {
    const emptyDatabase = await createTemporaryDatabase();
    onTestFinished(emptyDatabase.drop);
    isSmtpAvailable = false;

    const { stdout, stderr } = await runCli(CREATE_ARGUMENTS, { DATABASE_URL: emptyDatabase.url });

    expect(stdout).toMatch(/^Link: https:\/\/fanstead\.example\.com\/invitation\?code=\w{16}&lang=en$/m);
    expect(stderr).toContain('mail delivery failed and will be retried');
  });

  it('prints a valid password reset code', async () => {
    const { stdout } = await runCli(`user reset-password --email ${admin.email}`);

    expect((await submitPrintedCode('/auth/reset/confirm', stdout)).body.user.id).toBe(admin.id);
  });

  it('exits with status 1 and names an invalid option', async () => {
    await expect(runCli(`${CREATE_ARGUMENTS} --timezone Istanbul`)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining("'--timezone <zone>' argument 'Istanbul' is invalid"),
    });
  });
});

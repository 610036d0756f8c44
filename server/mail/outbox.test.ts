import { formatTimestamp, HOUR_MS, MINUTE_MS, SECOND_MS } from '@fanstead/domain/time';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { dumpDatabase } from '../testing/testAccounts';
import { startTestServer } from '../testing/testServer';
import { createMailOutbox } from './outbox';
import { calculateRetryDelayMs, isRecipientRefused } from './retryPolicy';

const sendMail = vi.fn();
let server;

beforeAll(async () => {
  server = await startTestServer({ mailTransport: { sendMail } });
});
afterAll(() => server.close());
beforeEach(async () => {
  sendMail.mockReset();
  await server.database.deleteFrom('outboxMails').execute();
});

function enqueueMail(recipient, { database = server.database, cancellationKey = undefined } = {}) {
  return server.context.mailOutbox.enqueueMail(database, {
    recipient,
    content: { language: 'en', subject: 'Confidential subject', blocks: [] },
    expiresAt: formatTimestamp(server.clock.getTimeMs() + HOUR_MS),
    cancellationKey,
  });
}

function deliverDueMails() {
  return server.context.mailOutbox.deliverDueMails();
}

function getAttemptedRecipients() {
  return sendMail.mock.calls.map(([{ to }]) => to);
}

function getStoredMails() {
  return server.database.selectFrom('outboxMails').selectAll().execute();
}

describe('mail outbox', () => {
  it('sends a mail once and deletes it', async () => {
    await enqueueMail('first@example.com');

    await Promise.all([deliverDueMails(), deliverDueMails()]);

    expect(getAttemptedRecipients()).toEqual(['first@example.com']);
    expect(await getStoredMails()).toEqual([]);
  });

  it('sends no mail of a transaction that was rolled back', async () => {
    const transaction = await server.database.startTransaction().execute();
    await enqueueMail('first@example.com', { database: transaction });
    await transaction.rollback().execute();

    await deliverDueMails();

    expect(getAttemptedRecipients()).toEqual([]);
  });

  it('waits 10 s and then 20 s between attempts', async () => {
    sendMail.mockRejectedValue(new Error('Connection timeout'));
    await enqueueMail('first@example.com');
    await deliverDueMails();

    await server.clock.advance(20 * SECOND_MS);
    expect(sendMail).toHaveBeenCalledTimes(2);
    await server.clock.advance(10 * SECOND_MS);
    expect(sendMail).toHaveBeenCalledTimes(3);
  });

  it('delivers a mail that the previous server process left', async () => {
    await enqueueMail('first@example.com');

    await server.restart(MINUTE_MS);
    await server.clock.advance(10 * SECOND_MS);

    expect(getAttemptedRecipients()).toEqual(['first@example.com']);
  });

  it('drops an expired mail', async () => {
    await enqueueMail('first@example.com');

    await server.clock.jump(HOUR_MS);

    expect(getAttemptedRecipients()).toEqual([]);
    expect(await getStoredMails()).toEqual([]);
  });

  it('cancels only the mails with the given key', async () => {
    await enqueueMail('first@example.com', { cancellationKey: 'first' });
    await enqueueMail('second@example.com', { cancellationKey: 'second' });

    await server.context.mailOutbox.cancelMails(server.database, 'first');
    await deliverDueMails();

    expect(getAttemptedRecipients()).toEqual(['second@example.com']);
  });

  it('hides a mail from a second process during its delivery', async () => {
    const secondOutbox = createMailOutbox(server.context);
    sendMail.mockImplementationOnce(() => secondOutbox.deliverDueMails());
    await enqueueMail('first@example.com');

    await deliverDueMails();

    expect(getAttemptedRecipients()).toEqual(['first@example.com']);
  });

  it('encrypts the content of a waiting mail', async () => {
    await enqueueMail('first@example.com');

    const dump = await dumpDatabase(server);

    expect(dump).toContain('first@example.com');
    expect(dump).not.toContain('Confidential subject');
  });

  it('drops a mail that was encrypted with another JWT_SECRET', async () => {
    await enqueueMail('first@example.com');
    const config = { ...server.context.config, JWT_SECRET: 'another-secret-with-at-least-32-characters' };

    await createMailOutbox({ ...server.context, config }).deliverDueMails();

    expect(server.logEntries.at(-1).msg).toBe('mail dropped: encrypted with another JWT_SECRET');
    expect(await getStoredMails()).toEqual([]);
  });
});

describe('retry policy', () => {
  it('doubles the delay up to 2 min', () => {
    expect([1, 2, 3, 4, 5, 5_000].map(calculateRetryDelayMs)).toEqual([
      10_000, 20_000, 40_000, 80_000, 120_000, 120_000,
    ]);
  });

  it.each([
    ['RCPT TO', '550 5.1.1 User unknown', true],
    ['RCPT TO', '553 Mailbox name not allowed', true],
    ['RCPT TO', '450 4.2.0 Greylisted', false],
    ['RCPT TO', '554 5.7.1 Relay access denied', false],
    ['MAIL FROM', '550 5.1.0 Sender rejected', false],
    ['AUTH PLAIN', '535 Authentication failed', false],
    ['CONN', undefined, false],
  ])('classifies the reply to %s "%s" as a refused recipient: %s', (command, response, expected) => {
    expect(isRecipientRefused(Object.assign(new Error(), { command, response }))).toBe(expected);
  });
});

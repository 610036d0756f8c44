import { once } from 'node:events';
import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { getListeningPort, LOOPBACK_HOST } from '../launcher/ports';
import { CONTENT_SECURITY_POLICY, renderInboxPage, type InboxMessage } from './inboxPage';

const MAX_MESSAGE_COUNT = 100;

interface MailInbox {
  smtpUrl: string;
  pageUrl: string;
  stop(): Promise<void>;
}

/** Starts an SMTP server that keeps the latest messages in memory, and a page that lists them. */
export async function startMailInbox(smtpPort: number, pagePort: number): Promise<MailInbox> {
  const messages: InboxMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        messages.unshift({ recipients, subject, receivedAt: new Date(), text, html: html || null });
        messages.splice(MAX_MESSAGE_COUNT);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`Mail inbox: ${error.message}`));

  const pageServer = createServer((_request, response) => {
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.setHeader('Content-Security-Policy', CONTENT_SECURITY_POLICY);
    response.end(renderInboxPage(messages));
  });

  await once(smtpServer.listen(smtpPort, LOOPBACK_HOST), 'listening');
  await once(pageServer.listen(pagePort, LOOPBACK_HOST), 'listening');

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${getListeningPort(smtpServer.server)}`,
    pageUrl: `http://${LOOPBACK_HOST}:${getListeningPort(pageServer)}`,
    async stop() {
      pageServer.close().closeAllConnections();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}

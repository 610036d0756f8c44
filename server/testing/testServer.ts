import type { SendMailOptions } from 'nodemailer';
import { pino } from 'pino';
import { parseConfig } from '../config';
import type { MailTransport, ServerContext } from '../context';
import { createServer } from '../createServer';
import { createDatabase } from '../database/connection';
import type { Database } from '../database/connection';
import { createManualClock } from './manualClock';
import type { ManualClock } from './manualClock';
import { createTemporaryDatabase } from './temporaryDatabase';

/** Every variable but `DATABASE_URL` that a server on free loopback ports needs. */
export const TEST_ENVIRONMENT = {
  JWT_SECRET: 'test-secret-with-at-least-32-characters',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'Fanstead <fanstead@example.com>',
  PUBLIC_URL: 'https://fanstead.example.com',
  HOST: '127.0.0.1',
  HTTP_PORT: '0',
  MQTT_PORT: '0',
};

export interface TestServerOptions {
  /** Default: Monday 2027-07-05T10:00:00Z. */
  startTime?: string;
  /** With `DATABASE_URL`, the server uses that database and the caller drops it. */
  environment?: Record<string, string>;
  /** Default: a transport that appends to `sentMails`. */
  mailTransport?: MailTransport;
}

export interface TestServer {
  readonly context: ServerContext;
  database: Database;
  clock: ManualClock;
  httpUrl: string;
  mqttUrl: string;
  sentMails: SendMailOptions[];
  /** The parsed log lines of level `warn` and above. */
  logEntries: Record<string, unknown>[];
  /** Stops the server, skips `downtimeMs`, and starts it on the same database and ports. */
  restart(downtimeMs?: number): Promise<void>;
  close(): Promise<void>;
}

/** Starts the real server on a temporary database and free ports, with a clock that only the test moves. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const temporaryDatabase = options.environment?.DATABASE_URL ? null : await createTemporaryDatabase();
  const sentMails: SendMailOptions[] = [];
  const logEntries: Record<string, unknown>[] = [];
  const logger = pino({ level: 'warn' }, { write: (line) => logEntries.push(JSON.parse(line)) });
  const config = parseConfig({ ...TEST_ENVIRONMENT, DATABASE_URL: temporaryDatabase?.url, ...options.environment });
  const database = createDatabase(config.DATABASE_URL, logger);
  const clock = createManualClock(Date.parse(options.startTime ?? '2027-07-05T10:00:00Z'));
  const mailTransport = options.mailTransport ?? { sendMail: async (mail) => sentMails.push(mail) };
  const dependencies = { config, database, clock, logger, mailTransport };

  async function releaseDatabase(): Promise<void> {
    await database.destroy();
    await temporaryDatabase?.drop();
  }

  let server = await createServer(dependencies).catch(async (error) => {
    await releaseDatabase();
    throw error;
  });
  const { httpPort, mqttPort } = server;
  return {
    get context() {
      return server.context;
    },
    database,
    clock,
    httpUrl: `http://127.0.0.1:${httpPort}`,
    mqttUrl: `mqtt://127.0.0.1:${mqttPort}`,
    sentMails,
    logEntries,
    async restart(downtimeMs = 0) {
      await server.close();
      await clock.jump(downtimeMs);
      server = await createServer({ ...dependencies, config: { ...config, HTTP_PORT: httpPort, MQTT_PORT: mqttPort } });
    },
    close: () => server.close().finally(releaseDatabase),
  };
}

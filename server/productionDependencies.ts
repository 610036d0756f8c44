import { pino } from 'pino';
import type { DestinationStream } from 'pino';
import type { Config } from './config';
import type { ServerDependencies } from './context';
import { createDatabase } from './database/connection';
import { createSmtpTransport } from './mail/smtpTransport';
import { systemClock } from './time/clock';

// A connection that is dropped without a TCP reset would otherwise block ingest or a job indefinitely.
const DATABASE_RESPONSE_TIMEOUT_MS = 120_000;

/** `logDestination` defaults to the standard output. */
export function createProductionDependencies(config: Config, logDestination?: DestinationStream): ServerDependencies {
  const logger = pino({ level: config.LOG_LEVEL }, logDestination);
  return {
    config,
    database: createDatabase(config.DATABASE_URL, logger, DATABASE_RESPONSE_TIMEOUT_MS),
    mailTransport: createSmtpTransport(config.SMTP_URL),
    clock: systemClock,
    logger,
  };
}

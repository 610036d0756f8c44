import { pino } from 'pino';
import type { DestinationStream } from 'pino';
import type { Config } from './config';
import type { ServerDependencies } from './context';
import { createDatabase } from './database/connection';
import { createSmtpTransport } from './mail/smtpTransport';
import { systemClock } from './time/clock';

/** `logDestination` defaults to the standard output. */
export function createProductionDependencies(config: Config, logDestination?: DestinationStream): ServerDependencies {
  const logger = pino({ level: config.LOG_LEVEL }, logDestination);
  return {
    config,
    database: createDatabase(config.DATABASE_URL, logger),
    mailTransport: createSmtpTransport(config.SMTP_URL),
    clock: systemClock,
    logger,
  };
}

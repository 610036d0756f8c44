import { pino } from 'pino';
import type { Config } from './config';
import type { ServerDependencies } from './context';
import { createDatabase } from './database/connection';
import { createSmtpTransport } from './mail/smtpTransport';
import { systemClock } from './time/clock';

export function createProductionDependencies(config: Config): ServerDependencies {
  const logger = pino({ level: config.LOG_LEVEL });
  return {
    config,
    database: createDatabase(config.DATABASE_URL, logger),
    mailTransport: createSmtpTransport(config.SMTP_URL),
    clock: systemClock,
    logger,
  };
}

import type { SendMailOptions } from 'nodemailer';
import type { Logger } from 'pino';
import type { Config } from './config';
import type { Database } from './database/connection';
import type { DatabaseLock } from './database/databaseLock';
import type { Dispatcher } from './features/commands/dispatcher';
import type { DeviceCache } from './features/devices/deviceCache';
import type { MailOutbox } from './mail/outbox';
import type { ControllerConnections } from './mqtt/controllerConnections';
import type { Realtime } from './realtime/realtime';
import type { Clock } from './time/clock';
import type { GracePeriod } from './time/gracePeriod';

export interface MailTransport {
  sendMail(message: SendMailOptions): Promise<unknown>;
}

/** What an entry point hands to `createServer`. */
export interface ServerDependencies {
  config: Config;
  database: Database;
  mailTransport: MailTransport;
  clock: Clock;
  logger: Logger;
}

/** What routes, services and jobs work with. */
export interface ServerContext extends ServerDependencies {
  databaseLock: DatabaseLock;
  gracePeriod: GracePeriod;
  realtime: Realtime;
  mailOutbox: MailOutbox;
  deviceCache: DeviceCache;
  controllerConnections: ControllerConnections;
  dispatcher: Dispatcher;
}

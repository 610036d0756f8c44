import { randomBytes } from 'node:crypto';
import { parseConfig } from '@fanstead/server/config';
import type { ServerContext, ServerDependencies } from '@fanstead/server/context';
import { createServer } from '@fanstead/server/createServer';
import { createProductionDependencies } from '@fanstead/server/productionDependencies';
import { LOOPBACK_HOST } from './ports';
import type { ServiceStack } from './runCommand';

/** The server's environment variables. Without the optional ones it listens on free loopback ports. */
export interface DevEnvironment {
  DATABASE_URL: string;
  SMTP_URL: string;
  PUBLIC_URL?: string;
  HOST?: string;
  HTTP_PORT?: string;
  MQTT_PORT?: string;
}

export interface DevServer {
  context: ServerContext;
  httpUrl: string;
  mqttUrl: string;
}

/** Starts the real server in this process. */
export async function startDevServer(
  services: ServiceStack,
  environment: DevEnvironment,
  standIns: Partial<ServerDependencies> = {},
): Promise<DevServer> {
  const config = parseConfig({
    // A restart invalidates only the access tokens, which the app renews with its refresh token.
    JWT_SECRET: randomBytes(32).toString('hex'),
    MAIL_FROM: 'Fanstead <server@fanstead.test>',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    PUBLIC_URL: 'https://fanstead.test',
    HOST: LOOPBACK_HOST,
    HTTP_PORT: '0',
    MQTT_PORT: '0',
    ...environment,
  });
  const dependencies = { ...createProductionDependencies(config), ...standIns };
  services.add({ stop: () => dependencies.database.destroy() });
  const { context, httpPort, mqttPort, close } = await createServer(dependencies);
  services.add({ stop: close });
  return { context, httpUrl: `http://${LOOPBACK_HOST}:${httpPort}`, mqttUrl: `mqtt://${LOOPBACK_HOST}:${mqttPort}` };
}

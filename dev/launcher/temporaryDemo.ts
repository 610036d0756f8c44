import { createTemporaryDatabase } from '@fanstead/server/testing/temporaryDatabase';
import { systemClock, type Clock } from '@fanstead/server/time/clock';
import { startDemoControllers } from '../demo/demoControllers';
import { seedDemo } from '../demo/seedDemo';
import { startMailInbox } from '../mail-inbox/mailInbox';
import { startDevServer, type DevServer } from './devServer';
import { startExpo } from './expoProcess';
import { findFreePort } from './ports';
import { UsageError, type ServiceStack } from './runCommand';

/** Starts the demo farms, without history, on a temporary database and free ports. */
export async function startTemporaryDemo(services: ServiceStack, clock: Clock = systemClock): Promise<DevServer> {
  const database = await createTemporaryDatabase().catch((error: Error) => {
    throw new UsageError(error.message);
  });
  services.add({ stop: database.drop });
  const inbox = services.add(await startMailInbox(0, 0));
  const environment = { DATABASE_URL: database.url, SMTP_URL: inbox.smtpUrl };
  await seedDemo(environment);
  const server = await startDevServer(services, environment, { clock });
  await startDemoControllers(services, server.mqttUrl);
  return server;
}

/** Starts the preview on a free port and resolves to its URL. */
export async function startTemporaryPreview(services: ServiceStack, serverUrl: string): Promise<string> {
  const port = await findFreePort();
  await startExpo(services, { project: 'preview', port, serverUrl });
  return `http://localhost:${port}`;
}

import type { ServerContext } from '@fanstead/server/context';
import { formatDatabaseUrl } from '@fanstead/server/testing/temporaryDatabase';
import { startDemoControllers } from '../demo/demoControllers';
import { fillHistory } from '../demo/fillHistory';
import { seedDemo } from '../demo/seedDemo';
import { startMailInbox } from '../mail-inbox/mailInbox';
import { getLanHost } from './parts';
import { connectToPostgres, createDemoDatabase, DEMO_DATABASE_NAME, hasDemoDatabase } from './demoDatabase';
import { startDevServer } from './devServer';
import { requireFreePort } from './ports';
import type { ServiceStack } from './runCommand';
import type { SummaryRow } from './summary';

/** Runs in the background. The next start completes a history that was interrupted. */
function startHistoryFill(services: ServiceStack, context: ServerContext): void {
  const abortController = new AbortController();
  const completion = fillHistory(context, abortController.signal).catch(console.error);
  services.add({
    stop() {
      abortController.abort();
      return completion;
    },
  });
}

/** Starts the mail inbox, the server on the demo database and the simulator. Resolves to their addresses. */
export async function startBackend(services: ServiceStack, shouldReset: boolean): Promise<SummaryRow[]> {
  const postgres = await connectToPostgres(services);
  const httpPort = await requireFreePort('HTTP_PORT');
  const mqttPort = await requireFreePort('MQTT_PORT');
  const inbox = services.add(
    await startMailInbox(await requireFreePort('SMTP_PORT'), await requireFreePort('INBOX_PORT')),
  );

  if (shouldReset || !(await hasDemoDatabase(postgres))) {
    console.log(`Creating the database ${DEMO_DATABASE_NAME} with the demo farms`);
    await createDemoDatabase(postgres, (databaseUrl) =>
      seedDemo({ DATABASE_URL: databaseUrl, SMTP_URL: inbox.smtpUrl }),
    );
  }

  const publicUrl = `http://${getLanHost()}:${httpPort}`;
  const server = await startDevServer(services, {
    DATABASE_URL: formatDatabaseUrl(DEMO_DATABASE_NAME),
    SMTP_URL: inbox.smtpUrl,
    PUBLIC_URL: publicUrl,
    HOST: '0.0.0.0',
    HTTP_PORT: `${httpPort}`,
    MQTT_PORT: `${mqttPort}`,
  });
  await startDemoControllers(services, server.mqttUrl);
  startHistoryFill(services, server.context);
  return [
    ['Server', publicUrl],
    ['MQTT', `mqtt://${getLanHost()}:${mqttPort}`],
    ['Mail inbox', inbox.pageUrl],
  ];
}

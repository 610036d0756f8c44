import type { AddressInfo } from 'node:net';
import type { ServerContext, ServerDependencies } from './context';
import { acquireDatabaseLock } from './database/databaseLock';
import { migrateDatabase } from './database/migrate';
import { expireAllPendingCommands } from './features/commands/commandExpiryJob';
import { createDispatcher } from './features/commands/dispatcher';
import { registerHealthRoutes } from './features/health/routes';
import { createFeatureJobs } from './features/jobs';
import { registerFeatureRoutes } from './features/routes';
import { createDeviceCache } from './features/devices/deviceCache';
import { createIngest } from './features/telemetry/ingest';
import { createHttpServer } from './http/httpServer';
import { createMailOutbox } from './mail/outbox';
import { createBroker } from './mqtt/broker';
import { createControllerConnections } from './mqtt/controllerConnections';
import { createMqttListener } from './mqtt/mqttListener';
import { createRealtime } from './realtime/realtime';
import { createGracePeriod } from './time/gracePeriod';
import { startPeriodicJob } from './time/periodicJob';

export interface RunningServer {
  context: ServerContext;
  httpPort: number;
  mqttPort: number;
  /** Finishes the requests, batches and jobs in progress. The caller still owns its dependencies. */
  close(): Promise<void>;
}

type ShutdownStep = () => unknown;

async function createContext(dependencies: ServerDependencies): Promise<ServerContext> {
  const { config, database, clock, logger } = dependencies;
  const gracePeriod = createGracePeriod(clock);
  const realtime = createRealtime(dependencies);
  const deviceCache = createDeviceCache(database);
  const databaseLock = await acquireDatabaseLock(config.DATABASE_URL, logger, {
    // An app with an open socket would otherwise keep showing its last values as live.
    onLost: realtime.closeConnections,
    onReacquired() {
      // The database may have been restored, or used by another server, in the meantime.
      deviceCache.invalidateAll();
      gracePeriod.restart();
    },
  });
  const mailOutbox = createMailOutbox(dependencies);
  const controllerConnections = createControllerConnections({ clock, logger, realtime });
  const services = {
    ...dependencies,
    gracePeriod,
    databaseLock,
    realtime,
    mailOutbox,
    deviceCache,
    controllerConnections,
  };
  return { ...services, dispatcher: createDispatcher(services) };
}

async function startMqtt(context: ServerContext, shutdownSteps: ShutdownStep[]): Promise<number> {
  const ingest = createIngest(context);
  const broker = await createBroker(context, ingest);
  shutdownSteps.push(ingest.waitUntilIdle, broker.close);
  const listener = createMqttListener(context.config, broker);
  shutdownSteps.push(listener.close);
  return listener.listen();
}

async function startJobsAndHttp(context: ServerContext, shutdownSteps: ShutdownStep[]): Promise<number> {
  const jobs = createFeatureJobs(context).map((job) => startPeriodicJob(context, job));
  shutdownSteps.push(() => Promise.all(jobs.map((job) => job.stop())), context.mailOutbox.close);
  const app = await createHttpServer(context);
  registerHealthRoutes(app, context, jobs);
  await registerFeatureRoutes(app, context);
  context.realtime.attach(app.server);
  shutdownSteps.push(() => app.close(), context.realtime.closeConnections);
  await app.listen({ host: context.config.HOST, port: context.config.HTTP_PORT });
  return (app.server.address() as AddressInfo).port;
}

/** Migrates the database, then starts MQTT, the periodic jobs, HTTP and Socket.IO. They stop in reverse order. */
export async function createServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const context = await createContext(dependencies);
  const shutdownSteps: ShutdownStep[] = [context.databaseLock.release, context.dispatcher.close];

  async function closeServer(): Promise<void> {
    for (const runStep of shutdownSteps.splice(0).reverse()) await runStep();
  }

  try {
    await migrateDatabase(context);
    await expireAllPendingCommands(context);
    const mqttPort = await startMqtt(context, shutdownSteps);
    // Port 0 selects a free port, and the controller settings must show the bound one.
    context.config = { ...context.config, MQTT_PORT: mqttPort };
    context.gracePeriod.restart();
    const httpPort = await startJobsAndHttp(context, shutdownSteps);
    return { context, httpPort, mqttPort, close: closeServer };
  } catch (error) {
    await closeServer();
    throw error;
  }
}

import { once } from 'node:events';
import { parseConfig } from './config';
import { createServer } from './createServer';
import { createProductionDependencies } from './productionDependencies';

const SHUTDOWN_TIMEOUT_MS = 15_000;

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

async function main(): Promise<void> {
  const dependencies = createProductionDependencies(parseConfig(process.env));
  const server = await createServer(dependencies);
  const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  dependencies.logger.info({ httpPort: server.httpPort, mqttPort: server.mqttPort }, 'server started');

  await stopSignal;
  setTimeout(() => exitWithError(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`), SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
  await dependencies.database.destroy();
  dependencies.logger.info('server stopped');
}

main().catch((error: Error) => exitWithError(error.message));

import { program } from 'commander';
import { readFileSync } from 'node:fs';
import { pino } from 'pino';
import { checkDevices } from './check/checkDevices';
import { findProblem, formatCheckTable } from './check/formatCheckTable';
import { systemClock } from './clock';
import { parseConfig, type GatewayConfig } from './config/parseConfig';
import { getErrorMessage } from './getErrorMessage';
import { startGateway } from './startGateway';

function loadConfig(filePath: string): GatewayConfig {
  return parseConfig(readFileSync(filePath, 'utf8'), filePath);
}

function runGateway(filePath: string): void {
  const logger = pino({ base: null, timestamp: pino.stdTimeFunctions.isoTime });
  const gateway = startGateway(loadConfig(filePath), systemClock, logger);
  logger.info({ filePath }, 'The gateway started');
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, gateway.stop);
}

async function runCheck(filePath: string): Promise<void> {
  const results = await checkDevices(loadConfig(filePath).buses, systemClock);
  console.log(formatCheckTable(results));
  if (results.some(({ report }) => findProblem(report) !== null)) process.exitCode = 1;
}

program.name('gateway').description('Connects Modbus fans, valves and sensors to a Fanstead server');
program
  .command('run', { isDefault: true })
  .description('report the devices to the server and apply its commands')
  .argument('[file]', 'configuration file', 'gateway.yaml')
  .action(runGateway);
program
  .command('check')
  .description('read every device once and print a table')
  .argument('[file]', 'configuration file', 'gateway.yaml')
  .action(runCheck);

await program.parseAsync().catch((error: unknown) => program.error(getErrorMessage(error)));

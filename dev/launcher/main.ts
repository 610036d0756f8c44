import { program } from 'commander';
import { PARTS_ARGUMENT, runParts } from './parts';

const { reset } = program
  .name('npm run dev --')
  .addArgument(PARTS_ARGUMENT)
  .option('--reset', 'replace the demo database with a new one', false)
  .parse()
  .opts<{ reset: boolean }>();

runParts(program.processedArgs[0], async (services) => {
  // Imported on demand: the other parts do not depend on the server's code.
  const { startBackend } = await import('./backend');
  return startBackend(services, reset);
});

import { program } from 'commander';
import { PARTS_ARGUMENT, runParts } from './parts';

const { reset } = program
  .name('npm run dev --')
  .addArgument(PARTS_ARGUMENT)
  .option('--reset', 'replace the demo database with a new one', false)
  .parse()
  .opts<{ reset: boolean }>();

runParts(program.processedArgs[0], async (services) => {
  // The server's modules take seconds to load, during which Metro already starts.
  const { startBackend } = await import('./backend');
  return startBackend(services, reset);
});

import { systemClock } from '@fanstead/server/time/clock';
import { program } from 'commander';
import { getLanHost, PARTS_ARGUMENT, runParts } from '../launcher/parts';
import { requireFreePort } from '../launcher/ports';
import { startFakeApi } from './fakeApi';

program.name('npm run dev:fake --').addArgument(PARTS_ARGUMENT).parse();

runParts(program.processedArgs[0], async (services) => {
  const port = await requireFreePort('HTTP_PORT');
  services.add(await startFakeApi('0.0.0.0', port, systemClock));
  return [['Fake API', `http://${getLanHost()}:${port}`]];
});

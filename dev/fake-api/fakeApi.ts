import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { CONTROL_INTERVAL_MS } from '@fanstead/domain/programs/evaluateProgram';
import type { Clock } from '@fanstead/server/time/clock';
import { DEMO_COMPANIES } from '../demo/demoCompanies';
import { getListeningPort, LOOPBACK_HOST } from '../launcher/ports';
import { STEP_INTERVAL_MS } from '../simulator/barnSimulation';
import { createExpressApp } from './expressApp';
import type { FakeAccounts } from './fakeAccounts';
import { updateAlarms } from './fakeAlarms';
import type { FakeCompany } from './fakeCompany';
import { advanceDevices } from './fakeDevices';
import { listActivePrograms, runControlCycle } from './fakePrograms';
import { attachSocketServer, createEventPublisher } from './fakeSocket';
import { seedFakeCompany } from './seedFakeCompany';

interface FakeApi {
  httpUrl: string;
  stop(): Promise<void>;
}

function startEventScript(company: FakeCompany): NodeJS.Timeout[] {
  return [
    setInterval(() => advanceDevices(company), STEP_INTERVAL_MS),
    setInterval(() => updateAlarms(company), STEP_INTERVAL_MS),
    setInterval(
      () => listActivePrograms(company).map((program) => runControlCycle(company, program)),
      CONTROL_INTERVAL_MS,
    ),
  ];
}

/** Serves the demo farms from memory. */
export async function startFakeApi(host: string, port: number, clock: Clock): Promise<FakeApi> {
  const accounts: FakeAccounts = { companies: [], usersByToken: new Map() };
  const httpServer = createServer(createExpressApp(accounts, clock));
  const io = attachSocketServer(httpServer, accounts);
  for (const demoCompany of DEMO_COMPANIES) {
    const id = randomUUID();
    accounts.companies.push(
      await seedFakeCompany(demoCompany, { id, clock, publishEvent: createEventPublisher(io, id) }),
    );
  }
  await once(httpServer.listen(port, host), 'listening');
  const timers = accounts.companies.flatMap(startEventScript);
  return {
    httpUrl: `http://${LOOPBACK_HOST}:${getListeningPort(httpServer)}`,
    async stop() {
      timers.forEach(clearInterval);
      httpServer.closeAllConnections();
      await io.close();
    },
  };
}

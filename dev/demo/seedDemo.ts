import type { Device } from '@fanstead/domain/schemas/device';
import { formatTimestamp, HOUR_MS } from '@fanstead/domain/time';
import { requestBody } from '@fanstead/server/testing/apiClient';
import { systemClock, type Clock } from '@fanstead/server/time/clock';
import { startDevServer, type DevEnvironment, type DevServer } from '../launcher/devServer';
import { createServiceStack, type ServiceStack } from '../launcher/runCommand';
import { waitUntil } from '../launcher/waitUntil';
import type { BarnModel } from '../simulator/barnModel';
import { hasFailure } from '../simulator/deviceModel';
import { startSimulatedController } from '../simulator/simulatedController';
import { createCompanyApi, signInAs } from './demoApi';
import { DEMO_COMPANIES } from './demoCompanies';
import { getControllerCredentials } from './demoControllers';
import { createLiveModel } from './demoModel';
import type { DemoCompany } from './demoTypes';
import { insertCompany, insertUsers } from './seedAccounts';
import { seedAutomation, seedBarn } from './seedBarn';
import { seedPastAlarms } from './seedPastAlarms';

// The demo is set up in the past, so the offline fan's only report is already old at the first start.
const setupClock: Clock = { ...systemClock, getTimeMs: () => Date.now() - 2 * HOUR_MS };

function connectOfflineFans(barn: BarnModel): BarnModel {
  const devices = barn.devices.map((device) => (hasFailure(device, 'offline') ? { ...device, failure: null } : device));
  return { ...barn, devices };
}

async function seedCompany(services: ServiceStack, server: DevServer, company: DemoCompany): Promise<void> {
  const admin = company.members.find(({ role }) => role === 'admin');
  if (admin === undefined) throw new Error(`The demo company ${company.name} has no admin`);
  const companyId = await insertCompany(server.context.database, company, formatTimestamp(setupClock.getTimeMs()));
  const api = createCompanyApi(server.httpUrl, await signInAs(server.httpUrl, admin.login), companyId);

  for (const barn of company.barns) {
    const seededBarn = await seedBarn(api, barn);
    const model = connectOfflineFans(createLiveModel(barn, setupClock.getTimeMs()));
    services.add(await startSimulatedController(server.mqttUrl, getControllerCredentials(barn), model));
    await seedAutomation(api, barn, seededBarn);
  }
  await waitUntil('the commands of the activated programs', async () => {
    const devices = await requestBody<Device[]>(api, 'GET', '/devices');
    return devices.every(({ pendingCommand }) => pendingCommand === null);
  });
}

/** Migrates the empty database at `DATABASE_URL` and creates the demo through a server of its own. */
export async function seedDemo(environment: DevEnvironment): Promise<void> {
  const services = createServiceStack();
  try {
    const server = await startDevServer(services, environment, { clock: setupClock });
    await insertUsers(server.context.database, formatTimestamp(setupClock.getTimeMs()));
    for (const company of DEMO_COMPANIES) await seedCompany(services, server, company);
    await seedPastAlarms(server.context.database, setupClock.getTimeMs());
  } finally {
    await services.stop();
  }
}

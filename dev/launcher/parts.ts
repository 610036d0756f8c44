import { networkInterfaces } from 'node:os';
import { Argument } from 'commander';
import { startExpo } from './expoProcess';
import { getConfiguredPort, LOOPBACK_HOST, requireFreePort } from './ports';
import { runCommand, waitForever, type ServiceStack } from './runCommand';
import { printSummary, type SummaryRow } from './summary';

const PART_NAMES = ['server', 'expo', 'preview'] as const;
type PartName = (typeof PART_NAMES)[number];

export const PARTS_ARGUMENT = new Argument('[parts...]', 'what to start')
  .choices(PART_NAMES)
  .default(PART_NAMES, 'all');

/** Returns the address at which a phone on the same network reaches this computer. */
export function getLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.LAN_HOST || (lanAddress?.address ?? LOOPBACK_HOST);
}

const APP_SERVERS = [
  { project: 'preview', label: 'Browser preview', scheme: 'http', host: 'localhost', portVariable: 'PREVIEW_PORT' },
  { project: 'expo', label: 'Phone (Expo Go)', scheme: 'exp', host: getLanHost(), portVariable: 'EXPO_PORT' },
] as const;

async function startAppServer(services: ServiceStack, appServer: (typeof APP_SERVERS)[number]): Promise<SummaryRow> {
  const { project, label, scheme, host, portVariable } = appServer;
  const port = getConfiguredPort(portVariable);
  const serverUrl = `http://${host}:${getConfiguredPort('HTTP_PORT')}`;
  await startExpo(services, { project, port, serverUrl, onOutputLine: console.log });
  return [label, `${scheme}://${host}:${port}`];
}

/** Starts `parts`, prints their addresses and runs until Ctrl-C. `startServer` resolves to its own addresses. */
export function runParts(parts: PartName[], startServer: (services: ServiceStack) => Promise<SummaryRow[]>): void {
  runCommand(async (services) => {
    const appServers = APP_SERVERS.filter(({ project }) => parts.includes(project));
    for (const { portVariable } of appServers) await requireFreePort(portVariable);
    const [serverAddresses, ...appAddresses] = await Promise.all([
      parts.includes('server') ? startServer(services) : [],
      ...appServers.map((appServer) => startAppServer(services, appServer)),
    ]);
    printSummary([...appAddresses, ...serverAddresses]);
    await waitForever();
  });
}

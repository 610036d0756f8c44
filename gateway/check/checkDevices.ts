import type { Report } from '@fanstead/domain/schemas/nativeProtocol';
import type { Clock } from '../clock';
import { formatBusName } from '../config/configSchema';
import type { BusConfig } from '../config/resolveBuses';
import { createDevice } from '../devices/createDevice';
import { getErrorMessage } from '../getErrorMessage';
import { createBus } from '../modbus/bus';
import { openConnection } from '../modbus/connection';

export interface CheckResult {
  busName: string;
  unitId: number;
  hardwareId: string;
  /** Has only `error` when the device could not be read. */
  report: Report;
}

async function checkBus({ entry, devices }: BusConfig, clock: Clock): Promise<CheckResult[]> {
  const bus = createBus(() => openConnection(entry));
  const results = await Promise.all(
    devices.map(async ({ hardwareId, unitId, registerMap }) => {
      const report = await bus
        .runTransaction(unitId, 'poll', createDevice(registerMap, clock).readReport)
        .catch((error: unknown) => ({ error: getErrorMessage(error) }));
      return { busName: formatBusName(entry), unitId, hardwareId, report };
    }),
  );
  await bus.close();
  return results;
}

/** Reads every device once. It writes nothing and does not contact the server. */
export async function checkDevices(buses: BusConfig[], clock: Clock): Promise<CheckResult[]> {
  return (await Promise.all(buses.map((bus) => checkBus(bus, clock)))).flat();
}

import type { Logger } from 'pino';
import type { Clock } from '../clock';
import type { Device } from '../devices/device';
import type { Bus } from '../modbus/bus';
import type { ServerLink } from '../mqtt/serverLink';
import type { HistoryBuffer } from '../storage/historyBuffer';
import type { ManualStops } from '../storage/manualStops';

/** One device, and the parts of the gateway that all devices share. */
export interface DeviceContext {
  hardwareId: string;
  unitId: number;
  device: Device;
  bus: Bus;
  link: ServerLink;
  history: HistoryBuffer;
  manualStops: ManualStops;
  fallbackSpeedPct: number;
  clock: Clock;
  logger: Logger;
}

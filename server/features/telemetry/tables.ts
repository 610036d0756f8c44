import type { DiscoveredValues } from '@fanstead/domain/devices/discoveredValues';
import type { ReportedState } from '@fanstead/domain/devices/reportedState';
import type { Reading } from '@fanstead/domain/schemas/reading';
import type { JSONColumnType } from 'kysely';

export interface TelemetryTables {
  deviceStates: { deviceId: string; companyId: string; reported: JSONColumnType<ReportedState> };
  /** A fan's rows have only `rpm` and `powerW`, a sensor's only `tempC` and `humidityPct`. */
  readings: Reading & { companyId: string; barnId: string };
  /** Hardware ids that match no device, or a device of another controller. */
  discoveredDevices: {
    companyId: string;
    controllerId: string;
    hardwareId: string;
    lastValues: JSONColumnType<DiscoveredValues>;
    lastSeenAt: string;
  };
}

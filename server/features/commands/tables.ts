import type { DeviceControl } from '@fanstead/domain/devices/deviceSnapshot';
import type { Command } from '@fanstead/domain/schemas/command';
import type { GeneratedAlways, JSONColumnType } from 'kysely';

export interface CommandTables {
  commands: Command & { companyId: string; sequenceNumber: GeneratedAlways<number> };
  deviceControls: { deviceId: string; companyId: string; control: JSONColumnType<DeviceControl> };
}

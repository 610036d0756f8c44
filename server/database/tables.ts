import type { AlarmTables } from '../features/alarms/tables';
import type { AccountTables } from '../features/auth/tables';
import type { BarnTables } from '../features/barns/tables';
import type { CommandTables } from '../features/commands/tables';
import type { DeviceTables } from '../features/devices/tables';
import type { GroupTables } from '../features/groups/tables';
import type { ProgramTables } from '../features/programs/tables';
import type { RollupTables } from '../features/rollups/tables';
import type { TelemetryTables } from '../features/telemetry/tables';
import type { MailTables } from '../mail/tables';

export type Tables = AccountTables &
  MailTables &
  BarnTables &
  DeviceTables &
  TelemetryTables &
  CommandTables &
  GroupTables &
  ProgramTables &
  RollupTables &
  AlarmTables;

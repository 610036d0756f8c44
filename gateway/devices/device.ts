import type { Report } from '@fanstead/domain/schemas/nativeProtocol';
import type { ModbusUnit } from '../modbus/connection';

interface Readable {
  /** Reads every value of the device and writes nothing. */
  readReport(unit: ModbusUnit): Promise<Report>;
}

interface Output extends Readable {
  /** Reads only the values that confirm a command. */
  readOutput(unit: ModbusUnit): Promise<Report>;
  /** `value` is a fan's speed in percent or a valve's run time in minutes. 0 stops either. */
  writeOutput(unit: ModbusUnit, value: number): Promise<void>;
}

export interface Sensor extends Readable {
  type: 'sensor';
}

export interface Fan extends Output {
  type: 'fan';
}

export interface Valve extends Output {
  type: 'sprinkler';
  /** Re-arms the timer during a run, and closes a valve that is open outside of one. */
  superviseRun(unit: ModbusUnit): Promise<void>;
  isSupervisionDue(): boolean;
}

export type Device = Sensor | Fan | Valve;

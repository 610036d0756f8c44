import ModbusRTU from 'modbus-serial';
import { setTimeout } from 'node:timers/promises';
import type { BusEntry } from '../config/configSchema';

const CONNECT_TIMEOUT_MS = 2000;
const WRITE_SINGLE_COIL = 5;

export const COIL_ON = 0xff00;
export const COIL_OFF = 0x0000;

/** The requests to one unit id. Await each one: concurrent requests receive each other's responses. */
export interface ModbusUnit {
  readRegisters(table: 'holding' | 'input', address: number, count: number): Promise<number[]>;
  writeRegister(address: number, value: number): Promise<void>;
  readCoil(address: number): Promise<boolean>;
  /** `value` is COIL_ON, COIL_OFF, or the duration for a relay board's timer. */
  writeCoil(address: number, value: number): Promise<void>;
}

export interface ModbusConnection {
  isOpen(): boolean;
  selectUnit(unitId: number): ModbusUnit;
  close(): Promise<void>;
}

/** Returns the code of a device's exception response, or null for any other error. */
export function getExceptionCode(error: unknown): number | null {
  return error instanceof Error && 'modbusCode' in error ? Number(error.modbusCode) : null;
}

/** RTU frames are separated by 3.5 characters of 11 bits, and by at least 1.75 ms. */
function calculateFrameGapMs(baudRate: number): number {
  return Math.ceil(Math.max((3.5 * 11 * 1000) / baudRate, 1.75));
}

export async function openConnection(bus: BusEntry): Promise<ModbusConnection> {
  const client = new ModbusRTU();
  client.setTimeout(bus.timeoutMs);
  // Without a listener a port error ends the process. The pending request times out and reports the failure.
  client.on('error', () => undefined);

  function closeClient(): Promise<void> {
    // `close` waits for a TCP peer that may be gone, and `destroy` leaves a serial port open.
    return new Promise((resolve) => client[bus.protocol === 'tcp' ? 'destroy' : 'close'](() => resolve()));
  }

  async function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
    if (bus.protocol === 'rtu') await setTimeout(calculateFrameGapMs(bus.baudRate));
    return request();
  }

  const unit: ModbusUnit = {
    async readRegisters(table, address, count) {
      const method = table === 'input' ? 'readInputRegisters' : 'readHoldingRegisters';
      return (await sendRequest(() => client[method](address, count))).data;
    },
    async writeRegister(address, value) {
      await sendRequest(() => client.writeRegister(address, value));
    },
    async readCoil(address) {
      return (await sendRequest(() => client.readCoils(address, 1))).data[0] === true;
    },
    async writeCoil(address, value) {
      // The library's own `writeCoil` takes only a boolean.
      const bytes = [address >> 8, address & 0xff, value >> 8, value & 0xff];
      await sendRequest(() => client.customFunction(WRITE_SINGLE_COIL, bytes));
    },
  };

  try {
    if (bus.protocol === 'tcp') {
      await client.connectTCP(bus.host, { port: bus.port, timeout: CONNECT_TIMEOUT_MS });
    } else {
      await client.connectRTUBuffered(bus.path, { baudRate: bus.baudRate, parity: bus.parity, stopBits: bus.stopBits });
    }
  } catch (error) {
    await closeClient();
    throw error;
  }

  return {
    isOpen: () => client.isOpen,
    selectUnit(unitId) {
      client.setID(unitId);
      return unit;
    },
    close: closeClient,
  };
}

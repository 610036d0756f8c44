import { startTcpListener } from './tcpListener';

const HEADER_LENGTH = 7;
const ILLEGAL_DATA_ADDRESS = 2;

export interface EmulatedUnit {
  holding: Record<number, number>;
  input: Record<number, number>;
  /** Every accepted write, as `[address, value]`. */
  writes: [number, number][];
  /** The unit does not respond to this many further requests. */
  ignoredRequestCount: number;
  requestCount: number;
  readCoil?(address: number): boolean;
  writeCoil?(address: number, value: number): void;
  onRegisterWrite?(address: number, value: number): void;
}

export function createUnit(overrides: Partial<EmulatedUnit>): EmulatedUnit {
  return { holding: {}, input: {}, writes: [], ignoredRequestCount: 0, requestCount: 0, ...overrides };
}

function readRegisters(table: Record<number, number>, address: number, count: number): number[] | null {
  const words = Array.from({ length: count }, (_, index) => table[address + index]);
  if (!words.every((word) => word !== undefined)) return null;
  return [count * 2, ...words.flatMap((word) => [word >> 8, word & 0xff])];
}

/** Returns the response's bytes after the function code, or null for an address that the unit does not have. */
function executeRequest(unit: EmulatedUnit, request: Buffer): number[] | null {
  const [functionCode, ...data] = request;
  const address = request.readUInt16BE(1);
  const value = request.readUInt16BE(3);
  if (functionCode === 1 && unit.readCoil) return [1, Number(unit.readCoil(address))];
  if (functionCode === 3) return readRegisters(unit.holding, address, value);
  if (functionCode === 4) return readRegisters(unit.input, address, value);
  if (functionCode === 5 && unit.writeCoil) {
    unit.writeCoil(address, value);
  } else if (functionCode === 6 && address in unit.holding) {
    unit.holding[address] = value;
    unit.onRegisterWrite?.(address, value);
  } else {
    return null;
  }
  unit.writes.push([address, value]);
  return data;
}

/** A Modbus TCP server. The one in modbus-serial cannot pass on the duration of a timed coil write. */
export function startModbusEmulator(unitsById: Record<number, EmulatedUnit>) {
  return startTcpListener((socket) => {
    socket.on('data', (frame) => {
      const unit = unitsById[frame.readUInt8(HEADER_LENGTH - 1)];
      if (unit === undefined) return;
      unit.requestCount++;
      if (unit.ignoredRequestCount > 0) {
        unit.ignoredRequestCount--;
        return;
      }
      const request = frame.subarray(HEADER_LENGTH);
      const data = executeRequest(unit, request);
      const body = data ? [request.readUInt8(0), ...data] : [request.readUInt8(0) | 0x80, ILLEGAL_DATA_ADDRESS];
      const response = Buffer.from([...frame.subarray(0, HEADER_LENGTH), ...body]);
      response.writeUInt16BE(body.length + 1, 4);
      socket.write(response);
    });
  });
}

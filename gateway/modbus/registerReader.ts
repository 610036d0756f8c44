import type { MeasurementRegister, Register } from '../profiles/profileSchema';
import { getExceptionCode, type ModbusUnit } from './connection';

const FORMATS = {
  uint16: { wordCount: 1, method: 'readUInt16BE' },
  int16: { wordCount: 1, method: 'readInt16BE' },
  uint32: { wordCount: 2, method: 'readUInt32BE' },
  int32: { wordCount: 2, method: 'readInt32BE' },
  float32: { wordCount: 2, method: 'readFloatBE' },
} as const;

export interface RegisterReader {
  readValue(register: Register): Promise<number>;
  readMeasurement(register: MeasurementRegister): Promise<number>;
  /** Returns null when the profile lacks the register, or this model of the device refuses to read it. */
  readOptionalMeasurement(register: MeasurementRegister | undefined): Promise<number | null>;
}

function decodeWords(words: number[], { format, wordOrder, mask }: Register): number {
  const orderedWords = wordOrder === 'lowFirst' ? words.toReversed() : words;
  const value = Buffer.from(orderedWords.flatMap((word) => [word >> 8, word & 0xff]))[FORMATS[format].method]();
  return mask === undefined ? value : value & mask;
}

/** The reader requests each register once, so the values that share a status word cost one request. */
export function createRegisterReader(unit: ModbusUnit): RegisterReader {
  const wordsByRequest = new Map<string, number[]>();

  async function readValue(register: Register): Promise<number> {
    const { wordCount } = FORMATS[register.format];
    const requestKey = `${register.table} ${register.address} ${wordCount}`;
    const words =
      wordsByRequest.get(requestKey) ?? (await unit.readRegisters(register.table, register.address, wordCount));
    wordsByRequest.set(requestKey, words);
    return decodeWords(words, register);
  }

  async function readMeasurement(register: MeasurementRegister): Promise<number> {
    const value = (await readValue(register)) * register.scale;
    const factor = register.multiplyBy ? await readValue(register.multiplyBy) : 1;
    return Math.round(value * factor * 100) / 100;
  }

  async function readOptionalMeasurement(register: MeasurementRegister | undefined): Promise<number | null> {
    try {
      return register ? await readMeasurement(register) : null;
    } catch (error) {
      if (getExceptionCode(error) !== null) return null;
      throw error;
    }
  }

  return { readValue, readMeasurement, readOptionalMeasurement };
}

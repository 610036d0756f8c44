import { calculateSum } from '@fanstead/domain/numbers';
import { tempUnitSchema } from '@fanstead/domain/schemas/common';
import type { TempUnit } from '@fanstead/domain/schemas/common';
import type { Report } from '@fanstead/domain/schemas/nativeProtocol';
import { convertToCelsius } from '@fanstead/domain/units';
import { z } from 'zod';
import { parsePayloadValue } from '../parseJsonPayload';
import type { Fields } from './messages';
import { formatOutputName } from './outputs';
import type { Output } from './outputs';

/** The processor, a relay's overheating thermistor, the power meter, and a copy of another sensor. */
const NON_AIR_SENSOR_KEYS = ['ESP32', 'ANALOG', 'ENERGY', 'Global'];

const probeSchema = z.object({
  Id: z.string().optional(),
  Temperature: z.number().nullable(),
  Humidity: z.number().nullish(),
});

const sensorsSchema = z.object({
  TempUnit: tempUnitSchema.default('C'),
  ENERGY: z.object({ Power: z.union([z.number(), z.array(z.number())]).nullish() }).optional(),
});

/** `name` is unique within the module. */
interface NamedReport {
  name: string;
  report: Report;
}

/** The number in `DS18B20-2` shifts when another probe is added or fails, so the serial number replaces it. */
function formatProbeName(key: string, serialNumber: string | undefined): string {
  const name = serialNumber === undefined ? key : `${key.replace(/[-_].*/, '')}-${serialNumber}`;
  return name.replace(/[^A-Za-z0-9]/g, '-');
}

function decodeProbes(fields: Fields, tempUnit: TempUnit): NamedReport[] {
  return Object.entries(fields).flatMap(([key, value]) => {
    const { data: probe } = probeSchema.safeParse(value);
    if (probe === undefined || NON_AIR_SENSOR_KEYS.includes(key)) return [];
    const tempC = probe.Temperature === null ? null : convertToCelsius(probe.Temperature, tempUnit);
    return { name: formatProbeName(key, probe.Id), report: { type: 'sensor', tempC, humidityPct: probe.Humidity } };
  });
}

/** A meter has one value for each output or for each phase. One that belongs to no single output is its own device. */
function decodePower(valuesW: number[], outputs: Output[]): NamedReport[] {
  const totalW = calculateSum(valuesW);
  const outputValuesW = outputs.length === 1 ? [totalW] : valuesW;
  if (outputValuesW.length !== outputs.length) {
    return [{ name: 'meter', report: { type: 'fan', speedControl: false, powerW: totalW } }];
  }
  return outputs.map((output, valueIndex) => ({
    name: formatOutputName(output.index),
    report: { powerW: outputValuesW[valueIndex] },
  }));
}

export function decodeSensors(fields: Fields, outputs: Output[]): NamedReport[] {
  const { TempUnit: tempUnit, ENERGY: energy } = parsePayloadValue(sensorsSchema, fields);
  const powerW = energy?.Power ?? null;
  return [...decodeProbes(fields, tempUnit), ...(powerW === null ? [] : decodePower([powerW].flat(), outputs))];
}

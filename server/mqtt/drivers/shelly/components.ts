import type { Report } from '@fanstead/domain/schemas/nativeProtocol';
import { z } from 'zod';
import { parsePayloadValue } from '../parseJsonPayload';

const COMPONENT_KEY_PATTERN = /^(switch|light|temperature|humidity|pm1|em1|em):(\d{1,3})$/;
const FIRST_ADD_ON_ID = 100;

// The `temperature` inside a switch or light is that of its electronics, so it is not read.
const statusSchema = z.object({
  output: z.boolean().nullish(),
  brightness: z.number().nullish(),
  apower: z.number().nullish(),
  act_power: z.number().nullish(),
  total_act_power: z.number().nullish(),
  tC: z.number().nullish(),
  rh: z.number().nullish(),
  errors: z.array(z.string()).nullish(),
});

/** One device of a module. A `humidity` component is part of the `temperature` component with the same id. */
export interface Component {
  type: string;
  id: number;
  status: z.infer<typeof statusSchema>;
}

/** Returns the components in a full status or a notification, by hardware id. */
export function parseComponents(moduleId: string, fields: Record<string, unknown>): Map<string, Component> {
  const components = new Map<string, Component>();
  for (const [key, value] of Object.entries(fields)) {
    const [, keyType, id] = COMPONENT_KEY_PATTERN.exec(key) ?? [];
    if (keyType === undefined) continue;
    const type = keyType === 'humidity' ? 'temperature' : keyType;
    const hardwareId = `${moduleId}-${type}-${id}`;
    const status = { ...components.get(hardwareId)?.status, ...parsePayloadValue(statusSchema, value, [key]) };
    components.set(hardwareId, { type, id: Number(id), status });
  }
  return components;
}

/** Returns null for a component that is not a device. A relay has no type: the admin chooses it. */
export function createReport({ type, id, status }: Component): Report | null {
  const { output: on, apower: powerW } = status;
  const fault = status.errors?.join(', ') || null;
  switch (type) {
    case 'switch':
      return { speedControl: false, on, powerW, fault };
    case 'light':
      // A dimmer keeps its brightness while it is off.
      return { type: 'fan', speedControl: true, on, speedPct: on ? status.brightness : 0, powerW, fault };
    case 'temperature': {
      // A built-in sensor without humidity, as in an energy meter, measures the module itself.
      const isAirSensor = id >= FIRST_ADD_ON_ID || status.rh !== undefined;
      return isAirSensor ? { type: 'sensor', tempC: status.tC, humidityPct: status.rh } : null;
    }
    default:
      return { type: 'fan', speedControl: false, powerW: powerW ?? status.act_power ?? status.total_act_power, fault };
  }
}
